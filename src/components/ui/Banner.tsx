import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACE, usePalette } from '../../theme'
import { Icon, type IconName } from './Icon'
import { Type } from './Type'

interface Props {
  tone?: 'orange' | 'red'
  icon?: IconName
  title?: string
  text: string
  /** Buttons for the next step. */
  children?: ReactNode
}

export function Banner({ tone = 'orange', icon = 'alert-circle-outline', title, text, children }: Props): ReactElement {
  const palette = usePalette()
  return (
    <View style={[styles.banner, { backgroundColor: palette[`${tone}Tint`], borderColor: palette.border }]}>
      <View role="alert" aria-live="polite" style={styles.message}>
        <Icon name={icon} color={tone} />
        <View style={styles.texts}>
          {title ? <Type variant="strong">{title}</Type> : null}
          <Type variant="small">{text}</Type>
        </View>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { gap: SPACE.md, padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS.md },
  message: { flexDirection: 'row', gap: SPACE.sm },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
})
