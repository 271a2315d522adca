import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, ConfirmDialog, Field, Frame, Headline, Placeholder } from '../../components/ui'
import { useContentPadding } from '../../hooks/useContentPadding'
import { useHistoryStore } from '../../stores/historyStore'
import { deleteRuns } from '../../stores/lifecycle'
import type { TargetGroup } from '../../stores/targetGroups'
import { SPACE } from '../../theme'
import { searchTargets } from './historyModel'
import { TargetRow } from './TargetRow'

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const targets = useHistoryStore((state) => state.targets)
  const [query, setQuery] = useState('')
  const [doomed, setDoomed] = useState<TargetGroup | null>(null)
  const shown = useMemo(() => searchTargets([...targets.values()], query), [targets, query])
  if (targets.size === 0 && query !== '') setQuery('')

  const header = (
    <View style={styles.header}>
      <Headline caption={t('history.caption')} title={t('tabs.History')} />
      {targets.size > 0 && (
        <Field
          label={t('history.search')}
          hideLabel
          icon="search-outline"
          placeholder={t('history.search')}
          enterKeyHint="search"
          clearButtonMode="while-editing"
          value={query}
          onChangeText={setQuery}
        />
      )}
    </View>
  )
  const empty =
    targets.size > 0 ? (
      <Placeholder icon="search-outline" title={t('history.noMatchTitle')} text={t('history.noMatch')} />
    ) : (
      <Placeholder icon="time-outline" title={t('history.emptyTitle')} text={t('history.empty')}>
        <Button label={t('history.emptyAction')} onPress={() => navigation.navigate('Tabs', { screen: 'Analyze' })} />
      </Placeholder>
    )

  return (
    <Frame>
      <FlashList
        data={shown}
        keyExtractor={(group) => group.target.normalizedUrl}
        renderItem={({ item }) => <TargetRow group={item} onDelete={setDoomed} />}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentPadding()}
      />
      {doomed && (
        <ConfirmDialog
          title={t('history.deleteTitle')}
          text={t('history.deleteText', { name: doomed.target.displayName })}
          onConfirm={() => deleteRuns(doomed.runs.map((run) => run.id))}
          onClose={() => setDoomed(null)}
        />
      )}
    </Frame>
  )
}

const styles = StyleSheet.create({ header: { gap: SPACE.lg, paddingBottom: SPACE.sm } })
