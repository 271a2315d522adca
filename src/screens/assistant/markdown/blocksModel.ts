import MarkdownIt, { type Token } from 'markdown-it'
import cjkFriendly from 'markdown-it-cjk-friendly'

/**
 * HTML stays text and quotes stay straight. Without underlined headings and link definitions, no block changes the
 * meaning of one before it, so each can be parsed alone.
 */
export const markdown = new MarkdownIt({ html: false, typographer: false, linkify: true })
  .use(cjkFriendly)
  .disable(['lheading', 'reference'])

// Only an address with its scheme is a link: `robots.txt` and `main.py` are file names.
markdown.linkify.set({ fuzzyLink: false, fuzzyEmail: false })
// `linkTarget` vets each link as it is drawn, and a refused one reads as its label instead of raw Markdown.
markdown.validateLink = () => true

/** A top-level paragraph, heading, table, quote or code block, or one item of a top-level list. */
export interface Block {
  source: string
  /** Where it begins in the reply. */
  start: number
  /** The number of an item in a numbered list. */
  ordinal?: number
}

export interface Blocks {
  text: string
  blocks: Block[]
}

export const NO_BLOCKS: Blocks = { text: '', blocks: [] }

/** The last block is growing, and may yet turn out to be part of the one before it. */
const OPEN_BLOCKS = 2

function blocksFrom(text: string, from: Omit<Block, 'source'>): Block[] {
  const tail = text.slice(from.start)
  const lineStarts = [0, ...Array.from(tail.matchAll(/\n/g), ({ index }) => index + 1)]
  const tokens: Token[] = []
  markdown.block.parse(tail, markdown, {}, tokens)

  const heads: Omit<Block, 'source'>[] = []
  let next: number | undefined
  for (const token of tokens) {
    if (token.level === 0 && token.type.endsWith('_list_open')) {
      const first = (heads.length === 0 ? from.ordinal : undefined) ?? Number(token.attrGet('start') ?? 1)
      next = token.type === 'ordered_list_open' ? first : undefined
    } else if (token.map && token.level === (token.type === 'list_item_open' ? 1 : 0)) {
      const start = from.start + (lineStarts[token.map[0]] ?? 0)
      heads.push(token.level === 1 && next !== undefined ? { start, ordinal: next++ } : { start })
    }
  }
  return heads.map((head, index) => ({ ...head, source: text.slice(head.start, heads[index + 1]?.start) }))
}

/** Cuts a reply into blocks. Given the cut of a shorter version, it reads only the end. */
export function splitBlocks(reply: string, before: Blocks = NO_BLOCKS): Blocks {
  const text = reply.replace(/\r\n?/g, '\n')
  const kept = text.startsWith(before.text) ? before.blocks.slice(0, -OPEN_BLOCKS) : []
  const from = (kept.length > 0 && before.blocks[kept.length]) || { start: 0 }
  return { text, blocks: [...kept, ...blocksFrom(text, from)] }
}

const FENCE = /^[\s>]*(?:```|~~~)/gm
const CODE_SPAN = /`[^`]*`/g

function isOdd(text: string, mark: RegExp): boolean {
  return (text.match(mark)?.length ?? 0) % 2 === 1
}

/** Closes or hides the marks that a block has only begun, so that a reply under way shows no raw Markdown. */
export function closeMarks(source: string): string {
  if (isOdd(source, FENCE)) return source.replace(/\n\s*`{1,2}$/, '')
  const lineStart = source.lastIndexOf('\n') + 1
  const head = source.slice(0, lineStart)
  let line = source.slice(lineStart)
  if (/^\s*\|/.test(source) && !/\n[\s|:-]+\n/.test(source)) return ''
  if (/^\s*(?:`+|#+)$/.test(line)) return head

  if (isOdd(line, /`/g)) line = line.endsWith('`') ? line.slice(0, -1) : `${line}\``
  else line = line.replace(/!?\[([^[\]`]*)(?:\](?:\([^)]*)?)?$/, '$1')

  const bare = line.replace(/[\s*]+$/, '')
  if (isOdd(bare.replace(CODE_SPAN, ''), /\*\*/g)) return `${head}${bare}**`
  return head + line.replace(/(^|\s)\*{1,2}$/, '$1')
}
