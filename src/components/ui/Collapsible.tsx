import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { MOTION } from '../../theme'
import { Icon } from './Icon'
import { RuledRow } from './RuledRow'

interface Props {
  label: string
  leading?: ReactNode
  header: ReactNode
  startsOpen: boolean
  children: ReactNode
}

export function Collapsible({ label, leading, header, startsOpen, children }: Props): ReactElement {
  const [open, setOpen] = useState(startsOpen)
  const [toggled, setToggled] = useState(false)
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(open ? '180deg' : '0deg', { duration: MOTION.normal }) }],
  }))
  return (
    <View>
      <RuledRow
        label={label}
        aria-expanded={open}
        onPress={() => {
          setOpen(!open)
          setToggled(true)
        }}
        leading={leading}
        trailing={
          <Animated.View style={turn}>
            <Icon name="chevron-down" size={18} color="secondary" />
          </Animated.View>
        }
      >
        {header}
      </RuledRow>
      {open && (
        <Animated.View entering={toggled ? FadeIn.duration(MOTION.normal) : undefined}>{children}</Animated.View>
      )}
    </View>
  )
}
