import { useNavigation } from '@react-navigation/native'
import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Delta } from '../../components/Delta'
import { ScoreBadge } from '../../components/ScoreBadge'
import { Icon, IconButton, RuledRow, Type } from '../../components/ui'
import { formatDelta } from '../../i18n/formats'
import type { TargetGroup } from '../../stores/targetGroups'
import { SPACE, usePalette } from '../../theme'
import { latestChange } from './historyModel'

interface Props {
  group: TargetGroup
  onDelete(group: TargetGroup): void
}

export function TargetRow({ group, onDelete }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const palette = usePalette()
  const swipe = useRef<SwipeableMethods>(null)
  // In a browser, the click that ends a drag would also open the row.
  const dragged = useRef(false)
  const { displayName: name, normalizedUrl } = group.target
  const latest = group.scored[0]
  const change = latestChange(group)
  const runs = t('history.runs', { count: group.runs.length })
  const spoken = [
    name,
    latest?.title,
    runs,
    change !== null && formatDelta(change),
    latest ? t('score.label', { score: latest.score }) : t('score.none'),
  ]

  return (
    <Swipeable
      ref={swipe}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: palette.canvas }}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableOpen={() => {
        swipe.current?.close()
        onDelete(group)
      }}
      renderRightActions={() => (
        <View style={[styles.behind, { backgroundColor: palette.red }]}>
          <Icon name="trash-outline" color="onStatus" />
        </View>
      )}
    >
      <RuledRow
        label={spoken.filter(Boolean).join(', ')}
        onPressIn={() => (dragged.current = false)}
        onPress={() => dragged.current || navigation.navigate('Timeline', { normalizedUrl })}
        leading={<ScoreBadge score={latest?.score ?? null} />}
        trailing={null}
        action={
          <IconButton
            kind="bare"
            icon="trash-outline"
            label={t('history.deleteNamed', { name })}
            onPress={() => onDelete(group)}
          />
        }
      >
        <Type variant="strong" numberOfLines={2}>
          {name}
        </Type>
        {latest?.title ? (
          <Type variant="small" color="secondary" numberOfLines={1}>
            {latest.title}
          </Type>
        ) : null}
        <View style={styles.facts}>
          <Type variant="label" color="secondary">
            {runs}
          </Type>
          {change !== null && <Delta value={change} variant="label" />}
        </View>
      </RuledRow>
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  behind: { width: 80, alignItems: 'center', justifyContent: 'center' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
})
