import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACE } from '../../theme'
import { Type } from './Type'

/** A part of a screen under its own heading. */
export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Type variant="heading" role="heading" aria-level={2}>
        {title}
      </Type>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ group: { gap: SPACE.md } })
