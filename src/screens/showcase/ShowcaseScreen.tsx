import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { OfflineBanner } from '../../components/OfflineBanner'
import { RunProgress } from '../../components/RunProgress'
import { ScoreBadge } from '../../components/ScoreBadge'
import { Headline, NavySurface, Page, RuledRow, Type } from '../../components/ui'
import sites from '../../data/showcase.json'
import { useRunner } from '../../hooks/useRunner'
import { readableUrl } from '../../i18n/readableUrl'
import { useTargetOf } from '../../stores/historyStore'
import { useRunStore } from '../../stores/runStore'
import { RADIUS, SPACE } from '../../theme'

interface RowProps {
  site: (typeof sites)[number]
  disabled: boolean
  onPress(): void
}

function SiteRow({ site, ...touch }: RowProps): ReactElement {
  const { t } = useTranslation()
  const score = useTargetOf(site.url)?.scored[0]?.score ?? null
  const spoken = score === null ? t('showcase.notRun') : t('score.label', { score })
  return (
    <RuledRow
      label={`${site.name}, ${readableUrl(site.url)}, ${spoken}`}
      leading={<ScoreBadge score={score} />}
      {...touch}
    >
      <Type variant="strong">{site.name}</Type>
      <Type variant="small" color="secondary" numberOfLines={1}>
        {readableUrl(site.url)}
      </Type>
    </RuledRow>
  )
}

export function ShowcaseScreen(): ReactElement {
  const { t } = useTranslation()
  const { running, canRun, run } = useRunner()
  const runningUrl = useRunStore((state) => state.active?.url)
  const progress = (
    <NavySurface key="progress" style={styles.card}>
      <RunProgress />
    </NavySurface>
  )
  return (
    <Page>
      <Headline caption={t('showcase.caption')} title={t('tabs.Showcase')} text={t('showcase.text')} />
      <OfflineBanner />
      <View>
        {running && !sites.some((site) => site.url === runningUrl) && progress}
        {sites.map((site) =>
          site.url === runningUrl ? (
            progress
          ) : (
            <SiteRow key={site.id} site={site} disabled={!canRun} onPress={() => run(site.url, 'showcase')} />
          ),
        )}
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACE.sm, padding: SPACE.screen, borderRadius: RADIUS.card },
})
