import { Fragment, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display'
import { Type } from '../../../components/ui'
import { BOLD_FALLBACK, FONTS, SPACE, useTextScale, usePalette } from '../../../theme'
import { CodeBox } from '../CodeBox'
import { CodeSpan, Cursor, Line, ReplyLink } from './inline'
import { plainText } from './nodesModel'
import { Table, TableCell, TableRow } from './Table'

function ListItem({ number, children }: { number: number | null; children: ReactNode }): ReactElement {
  const minWidth = (number === null ? 10 : 18) * useTextScale()
  return (
    <View style={styles.item}>
      <Type color="secondary" aria-hidden={number === null} style={[styles.strong, { minWidth }]}>
        {number === null ? '•' : `${number}.`}
      </Type>
      <View style={styles.itemContent}>{children}</View>
    </View>
  )
}

function Ruled({ quote, children }: { quote?: boolean; children?: ReactNode }): ReactElement {
  return <View style={[quote ? styles.quote : styles.rule, { borderColor: usePalette().border }]}>{children}</View>
}

const contents: RenderFunction = (node, children) => <Fragment key={node.index}>{children}</Fragment>

const marked: RenderFunction = (node, children) => (
  <Type key={node.index} variant="inherit" style={styles[node.type as 'strong' | 'em' | 's']}>
    {children}
  </Type>
)

const code: RenderFunction = (node: ASTNode & { sourceInfo?: string }) => (
  <CodeBox key={node.index} label={node.sourceInfo?.trim().split(/\s/)[0]} code={node.content.replace(/\n$/, '')} />
)

const cell: RenderFunction = (node, children) => (
  <TableCell key={node.index} column={node.index} heading={node.type === 'th'}>
    {children}
  </TableCell>
)

/** How each node is drawn. Keys are positions, since the library's own change on every parse. */
export const RULES: RenderRules = {
  text: (node) => node.content,
  softbreak: () => '\n',
  hardbreak: () => '\n',
  // An image is never loaded: its address could tell a stranger that the reply was read.
  image: (node) => plainText(node),
  strong: marked,
  em: marked,
  s: marked,
  code_inline: (node) => <CodeSpan key={node.index} code={node.content} />,
  cursor: (node) => <Cursor key={node.index} />,
  link: (node, children) => (
    <ReplyLink key={node.index} node={node}>
      {children}
    </ReplyLink>
  ),
  inline: (node, children, [parent]) => (
    <Line key={node.index} node={node} parent={parent}>
      {children}
    </Line>
  ),

  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, contents])),
  paragraph: contents,
  bullet_list: contents,
  ordered_list: contents,
  list_item: (node, children, [list]) => (
    <ListItem
      key={node.index}
      number={list?.type === 'ordered_list' ? (list.attributes.start ?? 1) + node.index : null}
    >
      {children}
    </ListItem>
  ),
  blockquote: (node, children) => (
    <Ruled key={node.index} quote>
      {children}
    </Ruled>
  ),
  hr: (node) => <Ruled key={node.index} />,
  fence: code,
  code_block: code,

  table: (node, children) => (
    <Table key={node.index} node={node}>
      {children}
    </Table>
  ),
  thead: contents,
  tbody: contents,
  tr: (node, children, [section]) => (
    <TableRow key={node.index} heading={section?.type === 'thead'}>
      {children}
    </TableRow>
  ),
  th: cell,
  td: cell,
}

const styles = StyleSheet.create({
  strong: { fontFamily: FONTS.bold, ...BOLD_FALLBACK },
  em: { fontStyle: 'italic' },
  s: { textDecorationLine: 'line-through' },
  item: { flexDirection: 'row', gap: SPACE.sm },
  itemContent: { flex: 1, gap: SPACE.sm },
  quote: { gap: SPACE.sm, paddingLeft: SPACE.md, borderLeftWidth: 3 },
  rule: { marginVertical: SPACE.xs, borderTopWidth: 1 },
})
