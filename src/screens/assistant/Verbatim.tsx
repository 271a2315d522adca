import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Type } from '../../components/ui'
import { RADIUS, SPACE, usePalette } from '../../theme'

/** A text to be read to the letter. It wraps, so that no part of it is out of sight. */
export function Verbatim({ text }: { text: string }): ReactElement {
  const { raised, border } = usePalette()
  return (
    <View style={[styles.box, { backgroundColor: raised, borderColor: border }]}>
      <Type testID="verbatim" variant="code" selectable>
        {text}
      </Type>
    </View>
  )
}

const styles = StyleSheet.create({ box: { padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS.sm } })
