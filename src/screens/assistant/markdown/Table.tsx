import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import type { ASTNode } from 'react-native-markdown-display'
import { MAX_SYSTEM_SCALE } from '../../../components/ui'
import { RADIUS, SPACE, usePalette, useTextScale } from '../../../theme'
import { columnWidths, plainText } from './nodesModel'

const WidthsContext = createContext<number[]>([])

/** Fills the width when its columns fit, and scrolls sideways when they don't. */
export function Table({ node, children }: { node: ASTNode; children: ReactNode }): ReactElement {
  const { border, raised } = usePalette()
  const scale = useTextScale() * Math.min(useWindowDimensions().fontScale, MAX_SYSTEM_SCALE)
  const widths = useMemo(() => {
    const rows = node.children.flatMap((section) => section.children)
    return columnWidths(
      rows.map((row) => row.children.map((cell) => plainText(cell))),
      scale,
    )
  }, [node, scale])
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={[styles.frame, { borderColor: border, backgroundColor: raised }]}
      contentContainerStyle={styles.grow}
    >
      <View role="table" style={[styles.grow, { width: widths.reduce((sum, width) => sum + width, 0) }]}>
        <WidthsContext value={widths}>{children}</WidthsContext>
      </View>
    </ScrollView>
  )
}

interface PartProps {
  heading: boolean
  children: ReactNode
}

export function TableRow({ heading, children }: PartProps): ReactElement {
  const { rule, sheet } = usePalette()
  return (
    <View
      role="row"
      style={[styles.row, heading ? { backgroundColor: sheet } : { borderTopWidth: 1, borderColor: rule }]}
    >
      {children}
    </View>
  )
}

export function TableCell({ column, heading, children }: PartProps & { column: number }): ReactElement {
  const width = useContext(WidthsContext)[column]
  return (
    <View role={heading ? 'columnheader' : 'cell'} style={[styles.cell, { width, flexGrow: width }]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, borderWidth: 1, borderRadius: RADIUS.sm },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  cell: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
})
