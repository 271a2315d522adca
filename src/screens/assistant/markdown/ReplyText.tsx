import { memo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AstRenderer, tokensToAST } from 'react-native-markdown-display'
import { SPACE } from '../../../theme'
import { closeMarks, markdown, splitBlocks } from './blocksModel'
import { addCursor } from './nodesModel'
import { RULES } from './rules'

const renderer = new AstRenderer(RULES, {})

// A parser's first run costs several times a later one, so it is made while nobody waits.
globalThis.requestIdleCallback?.(() => markdown.parse('# a\n\n1. **[b](c)** `d`\n\n|e|\n|-|\n\n> f\n\n```\ng', {}))

interface BlockProps {
  source: string
  ordinal?: number
  cursor: boolean
}

const ReplyBlock = memo(function ReplyBlock({ source, ordinal, cursor }: BlockProps) {
  const nodes = tokensToAST(markdown.parse(source, {}))
  if (nodes[0] && ordinal !== undefined) nodes[0].attributes.start = ordinal
  if (cursor) addCursor(nodes)
  return nodes.map((node) => renderer.renderNode(node, []))
})

interface Props {
  text: string
  /** `cut` is a reply that was stopped or failed, and so may end inside a mark. */
  progress: 'streaming' | 'cut' | 'complete'
}

/** A reply's Markdown. As it grows, only its last block is parsed and drawn again. */
export function ReplyText({ text, progress }: Props): ReactElement {
  const [seen, setSeen] = useState(() => ({ text, split: splitBlocks(text) }))
  if (seen.text !== text) setSeen({ text, split: splitBlocks(text, seen.split) })
  const { blocks } = seen.split
  return (
    <View style={styles.blocks}>
      {blocks.map(({ source, start, ordinal }, index) => {
        const open = progress !== 'complete' && index === blocks.length - 1
        return (
          <ReplyBlock
            key={start}
            source={open ? closeMarks(source) : source}
            ordinal={ordinal}
            cursor={open && progress === 'streaming'}
          />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({ blocks: { gap: SPACE.md } })
