import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACE } from '../../theme'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { Type } from './Type'

interface Props {
  icon: IconName
  title: string
  text: string
  children?: ReactNode
}

/** Stands where there is nothing to show, and says what to do next. */
export function Placeholder({ icon, title, text, children }: Props): ReactElement {
  return (
    <View style={styles.placeholder}>
      <IconTile name={icon} size={56} />
      <Type variant="heading" role="heading" center>
        {title}
      </Type>
      <Type variant="small" color="secondary" center style={styles.text}>
        {text}
      </Type>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', gap: SPACE.md, paddingVertical: 2 * SPACE.screen },
  text: { marginBottom: SPACE.sm },
})
