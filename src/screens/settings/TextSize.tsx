import Slider from '@react-native-community/slider'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Group, Type } from '../../components/ui'
import { TEXT_SCALE } from '../../storage/records'
import { useSettingsStore } from '../../stores/settingsStore'
import { SIZE, SPACE, usePalette, useTextScale } from '../../theme'

export function TextSize(): ReactElement {
  const { t, i18n } = useTranslation()
  const palette = usePalette()
  const update = useSettingsStore((state) => state.update)
  const saved = Math.round(100 * useTextScale())
  // The size applies on release: applied while dragging, it would move the slider from under the thumb.
  const [dragged, setDragged] = useState<number | null>(null)
  const percent = new Intl.NumberFormat(i18n.language, { style: 'percent' }).format((dragged ?? saved) / 100)
  const apply = (value: number): void => update({ textScale: Math.round(value) / 100 })
  return (
    <Group title={t('settings.textSize')}>
      <View style={styles.row}>
        <Slider
          accessibilityLabel={t('settings.textSize')}
          aria-valuemin={100 * TEXT_SCALE.min}
          aria-valuemax={100 * TEXT_SCALE.max}
          aria-valuenow={saved}
          aria-valuetext={percent}
          minimumValue={100 * TEXT_SCALE.min}
          maximumValue={100 * TEXT_SCALE.max}
          step={5}
          value={saved}
          tapToSeek
          onSlidingStart={setDragged}
          onValueChange={(value) => (dragged === null ? apply(value) : setDragged(value))}
          onSlidingComplete={(value) => {
            setDragged(null)
            apply(value)
          }}
          minimumTrackTintColor={palette.main}
          maximumTrackTintColor={palette.border}
          thumbTintColor={palette.main}
          style={styles.slider}
        />
        <Type variant="number" style={styles.value}>
          {percent}
        </Type>
      </View>
    </Group>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  slider: { flex: 1, height: SIZE.touch },
  value: { minWidth: 72, textAlign: 'right' },
})
