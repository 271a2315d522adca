import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { compareChecks } from '../../analysis/compare'
import { bandOf } from '../../analysis/score'
import { Delta } from '../../components/Delta'
import { MissingAnalysis } from '../../components/MissingAnalysis'
import { Collapsible, NavySurface, Page, Type } from '../../components/ui'
import { useAnalysis } from '../../hooks/useAnalysis'
import { formatDate } from '../../i18n/formats'
import { readableUrl } from '../../i18n/readableUrl'
import type { StackProps } from '../../navigation/routes'
import { RADIUS, SPACE, usePalette } from '../../theme'
import { ChangeRow } from './ChangeRow'

const GROUPS = ['improved', 'worsened', 'unchanged'] as const

function Side({ caption, score, startedAt }: { caption: string; score: number; startedAt: string }): ReactElement {
  const { i18n } = useTranslation()
  return (
    <View accessible style={styles.side}>
      <Type variant="caption" color="secondary" center>
        {caption}
      </Type>
      <Type variant="score" color={bandOf(score)}>
        {score}
      </Type>
      <Type variant="label" color="secondary" center maxScale={1.2}>
        {`${formatDate(startedAt, i18n.language, 'day')}\n${formatDate(startedAt, i18n.language, 'time')}`}
      </Type>
    </View>
  )
}

function Change({ delta }: { delta: number }): ReactElement {
  const { t } = useTranslation()
  return (
    <View accessible style={[styles.change, { borderColor: usePalette().rule }]}>
      <Type color="secondary">{t('compare.delta')}</Type>
      <Delta value={delta} variant="title" />
    </View>
  )
}

export function CompareScreen({ route }: StackProps<'Compare'>): ReactElement {
  const { t } = useTranslation()
  const older = useAnalysis(route.params.olderId)
  const newer = useAnalysis(route.params.newerId)
  if (!older || !newer || older.score === null || newer.score === null) {
    return <MissingAnalysis title={t('compare.title')} loading={older === undefined || newer === undefined} />
  }

  const comparison = compareChecks(older.checks, newer.checks)
  return (
    <Page title={t('compare.title')}>
      <NavySurface style={styles.card}>
        <Type variant="strong" role="heading" center numberOfLines={2}>
          {readableUrl(newer.requestedUrl)}
        </Type>
        <View style={styles.sides}>
          <Side caption={t('compare.older')} score={older.score} startedAt={older.startedAt} />
          <Side caption={t('compare.newer')} score={newer.score} startedAt={newer.startedAt} />
        </View>
        <Change delta={newer.score - older.score} />
      </NavySurface>
      {comparison.improved.length + comparison.worsened.length === 0 && (
        <Type color="secondary">{t('compare.noChange')}</Type>
      )}
      <View>
        {GROUPS.filter((group) => comparison[group].length > 0).map((group) => {
          const title = `${t(`compare.${group}`)} (${comparison[group].length})`
          return (
            <Collapsible
              key={group}
              label={title}
              startsOpen={group !== 'unchanged'}
              header={<Type variant="heading">{title}</Type>}
            >
              {comparison[group].map((change) => (
                <ChangeRow key={change.after.checkKey} analysisId={newer.id} change={change} />
              ))}
            </Collapsible>
          )
        })}
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, padding: SPACE.screen, borderRadius: RADIUS.card },
  sides: { flexDirection: 'row', gap: SPACE.lg },
  side: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.md,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
  },
})
