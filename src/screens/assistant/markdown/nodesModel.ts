import type { ASTNode } from 'react-native-markdown-display'

/** The words of a node, without its marks. `describe` may add to a link's words. */
export function plainText(node: ASTNode, describe?: (href: string) => string): string {
  if (node.type.endsWith('break')) return '\n'
  if (node.children.length === 0) return node.content
  const text = node.children.map((child) => plainText(child, describe)).join('')
  return node.type === 'link' && describe ? text + describe(node.attributes.href) : text
}

export function hasLink(node: ASTNode): boolean {
  return node.type === 'link' || node.children.some(hasLink)
}

/** Puts a `cursor` node after the last text. */
export function addCursor(nodes: ASTNode[]): void {
  const last = nodes.at(-1)
  if (!last) return
  if (last.type !== 'inline' && last.type !== 'fence') return addCursor(last.children)
  last.children.push({ ...last, type: 'cursor', content: '', index: last.children.length, children: [] })
}

const LETTER_WIDTH = 8
const CELL_PADDING = 24
const FEWEST_LETTERS = 4
/** A longer cell wraps, and a longer word breaks. */
const MOST_LETTERS = 14
const LONGEST_WORD = 24

function lettersNeeded(cell: string): number {
  const word = Math.max(0, ...(cell.match(/[!-\u2e7f]+/g) ?? []).map(({ length }) => length))
  const whole = cell.replace(/[\u2e80-\uffff]/g, '--').length
  return Math.max(Math.min(word, LONGEST_WORD), Math.min(whole, MOST_LETTERS))
}

/** The least width of each column at a text scale. A table that is wider than the screen scrolls. */
export function columnWidths(rows: string[][], scale: number): number[] {
  return (rows[0] ?? []).map((_, column) => {
    const letters = Math.max(FEWEST_LETTERS, ...rows.map((row) => lettersNeeded(row[column] ?? '')))
    return Math.ceil(letters * LETTER_WIDTH * scale) + CELL_PADDING
  })
}
