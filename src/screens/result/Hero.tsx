import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, NavySurface, Type } from '../../components/ui'
import { formatDate } from '../../i18n/formats'
import { readableUrl } from '../../i18n/readableUrl'
import type { Analysis } from '../../storage/records'
import { RADIUS, SPACE } from '../../theme'
import { Gauge } from './Gauge'
import { secondsOf } from './resultModel'

export function Hero({ analysis }: { analysis: Analysis }): ReactElement {
  const { t, i18n } = useTranslation()
  const { score, status, title, finalUrl, startedAt, durationMs } = analysis
  const duration = durationMs > 0 && t('result.duration', { seconds: secondsOf(durationMs) })
  return (
    <NavySurface style={styles.hero}>
      {score !== null ? (
        <Gauge score={score} />
      ) : status === 'failed' ? (
        <Icon name="alert-circle-outline" size={64} color="red" />
      ) : (
        <Icon name="stop-circle-outline" size={64} color="secondary" />
      )}
      <View style={styles.texts}>
        <Type variant="heading" role="heading" center numberOfLines={3}>
          {score === null ? t(`runStates.${status}`) : title || t('result.untitled')}
        </Type>
        <Type variant="small" color="secondary" center selectable numberOfLines={3}>
          {finalUrl.startsWith('https:') ? `https://${readableUrl(finalUrl)}` : readableUrl(finalUrl)}
        </Type>
        <Type variant="label" color="secondary" center>
          {[formatDate(startedAt, i18n.language), duration].filter(Boolean).join(' · ')}
        </Type>
      </View>
    </NavySurface>
  )
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.screen,
    paddingBottom: RADIUS.sheet + SPACE.screen,
  },
  texts: { alignSelf: 'stretch', gap: SPACE.xs },
})
