import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { readableUrl } from '../i18n/readableUrl'
import { cancelRun, useRunStore } from '../stores/runStore'
import { MOTION, RADIUS, SPACE, usePalette } from '../theme'
import { Button, Type } from './ui'

/** The analysis under way, with Cancel. */
export function RunProgress(): ReactElement | null {
  const { t } = useTranslation()
  const palette = usePalette()
  const active = useRunStore((state) => state.active)
  const percent = Math.max(4, Math.round(100 * (active?.fraction ?? 0)))
  const fill = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, { duration: MOTION.normal }) }))
  if (!active) return null
  return (
    <View style={styles.progress}>
      <View style={styles.texts}>
        <Type variant="caption" color="accent">
          {t('run.analyzing')}
        </Type>
        <Type variant="strong" numberOfLines={1}>
          {readableUrl(active.url)}
        </Type>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('run.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: palette.border }]}
      >
        <Animated.View style={[styles.track, { backgroundColor: palette.accent }, fill]} />
      </View>
      <Type variant="small" color="secondary" aria-live="polite">
        {t(`sections.${active.section}`)}
      </Type>
      <Button kind="outline" compact label={t('common.cancel')} onPress={() => void cancelRun()} />
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.md },
  texts: { gap: SPACE.xs },
  track: { height: 8, borderRadius: RADIUS.round },
})
