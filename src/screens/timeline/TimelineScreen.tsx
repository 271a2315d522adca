import { useIsFocused } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RunRow } from '../../components/RunRow'
import { Frame, Group, IconButton, Type } from '../../components/ui'
import { useContentPadding } from '../../hooks/useContentPadding'
import { formatDate } from '../../i18n/formats'
import type { StackProps } from '../../navigation/routes'
import type { RunSummary } from '../../storage/records'
import { useHistoryStore } from '../../stores/historyStore'
import { isScored } from '../../stores/targetGroups'
import { SPACE } from '../../theme'
import { ScoreChart } from './ScoreChart'
import { inOrder } from './timelineModel'

export function TimelineScreen({ route, navigation }: StackProps<'Timeline'>): ReactElement {
  const { t, i18n } = useTranslation()
  const padding = useContentPadding()
  const focused = useIsFocused()
  const group = useHistoryStore((state) => state.targets.get(route.params.normalizedUrl))
  const [pickedId, setPickedId] = useState<string | null>(null)

  // Deleting the last run takes the Target with it.
  useEffect(() => {
    if (focused && !group) navigation.goBack()
  }, [focused, group, navigation])
  if (!group) return <Frame title={t('timeline.title')}>{null}</Frame>

  const comparable = group.scored.length > 1
  const picked = group.scored.find((run) => run.id === pickedId)
  const picker = (run: RunSummary): ReactElement | undefined => {
    if (!comparable || !isScored(run)) return undefined
    return (
      <IconButton
        role="checkbox"
        aria-checked={run === picked}
        kind="bare"
        icon={run === picked ? 'checkbox' : 'square-outline'}
        label={t('timeline.pickNamed', { date: formatDate(run.startedAt, i18n.language) })}
        onPress={() => {
          setPickedId(picked ? null : run.id)
          if (picked && picked !== run) navigation.navigate('Compare', inOrder(picked, run))
        }}
      />
    )
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.name}>
        <Type variant="caption" color="accent">
          {t('history.runs', { count: group.runs.length })}
        </Type>
        <Type variant="heading" role="heading" numberOfLines={3}>
          {group.target.displayName}
        </Type>
      </View>
      {group.scored.length > 0 && <ScoreChart scored={group.scored} />}
      <Group title={t('timeline.runs')}>
        {comparable && (
          <Type variant="small" color="secondary">
            {t('timeline.pickHint')}
          </Type>
        )}
      </Group>
    </View>
  )

  return (
    <Frame title={t('timeline.title')}>
      <FlashList
        data={group.runs}
        extraData={pickedId}
        keyExtractor={(run) => run.id}
        renderItem={({ item }) => <RunRow run={item} action={picker(item)} />}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
      />
    </Frame>
  )
}

const styles = StyleSheet.create({ header: { gap: SPACE.section, paddingBottom: SPACE.sm }, name: { gap: SPACE.xs } })
