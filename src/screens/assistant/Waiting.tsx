import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import { Type } from '../../components/ui'
import { MOTION, SPACE, usePalette } from '../../theme'

/** Stands for a reply until its first words arrive. */
export function Waiting(): ReactElement {
  const { t } = useTranslation()
  const { accent } = usePalette()
  const opacity = useSharedValue(0.25)
  useEffect(() => opacity.set(withRepeat(withTiming(1, { duration: MOTION.gauge }), -1, true)), [opacity])
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return (
    <View style={styles.waiting}>
      <Animated.View style={[styles.cursor, { backgroundColor: accent }, pulse]} />
      <Type color="secondary" style={styles.text}>
        {t('assistant.reply.waiting')}
      </Type>
    </View>
  )
}

const styles = StyleSheet.create({
  waiting: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  cursor: { width: 7, height: 16, borderRadius: 2 },
  text: { flex: 1 },
})
