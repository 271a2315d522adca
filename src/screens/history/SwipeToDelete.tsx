import { useState, type ReactElement, type ReactNode } from 'react'
import { Animated, Platform, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Icon } from '../../components/ui'
import { MOTION, usePalette } from '../../theme'

const REACH = 96
const THRESHOLD = 64
const SLOP = 12

interface Props {
  onDrag(): void
  onSwipe(): void
  children: ReactNode
}

/** Slides left to show a bin, and springs back. The library's Swipeable is too slow to mount a screenful of. */
export function SwipeToDelete({ onDrag, onSwipe, children }: Props): ReactElement {
  const palette = usePalette()
  const [shift] = useState(() => new Animated.Value(0))
  const [sliding, setSliding] = useState(false)
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => {
      setSliding(true)
      onDrag()
    })
    .onUpdate(({ translationX }) => shift.setValue(Math.max(-REACH, Math.min(0, translationX))))
    .onEnd(({ translationX }, completed) => {
      const back = { toValue: 0, duration: MOTION.normal, useNativeDriver: Platform.OS !== 'web' }
      Animated.timing(shift, back).start(() => setSliding(false))
      if (completed && translationX <= -THRESHOLD) onSwipe()
    })

  return (
    <View style={styles.clip}>
      {sliding && (
        <View style={[styles.bin, { backgroundColor: palette.red }]}>
          <Icon name="trash-outline" color="onStatus" />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{ backgroundColor: palette.canvas, transform: [{ translateX: shift }] }}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  bin: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: REACH,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
