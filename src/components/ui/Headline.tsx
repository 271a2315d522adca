import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACE } from '../../theme'
import { Type } from './Type'

/** A screen's small accent caption over its display heading. */
export function Headline({ caption, title, text }: { caption: string; title: string; text?: string }): ReactElement {
  return (
    <View style={styles.headline}>
      <Type variant="caption" color="accent">
        {caption}
      </Type>
      <Type variant="title" role="heading">
        {title}
      </Type>
      {text ? (
        <Type variant="small" color="secondary">
          {text}
        </Type>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({ headline: { gap: SPACE.xs } })
