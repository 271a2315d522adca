import type { Message } from '../../assistant/conversation'

export interface Position {
  offset: number
  content: number
  viewport: number
}

/** Scrolling up by more than rounding leaves the end; scrolling down to within a line or two rejoins it. */
const LEAVES = 4
const REJOINS = 48

/** Whether the list goes on following its end. Only the reader's own move away stops it: growth never does. */
export function followsAfter(following: boolean, before: Position, now: Position): boolean {
  const gap = now.content - now.viewport - now.offset
  if (gap <= LEAVES) return true
  if (now.offset > before.offset) return following || gap <= REJOINS
  const pushed = now.content < before.content || now.viewport > before.viewport
  return now.offset < before.offset && !pushed ? false : following
}

/** Earlier messages are added well before the reader gets to the top. */
export function nearsTop({ offset, viewport }: Position): boolean {
  return offset < 1.5 * viewport
}

/** About a screen. A message counts as its text and its frame. */
const PAGE_LETTERS = 800
const FRAME_LETTERS = 150

/** Where the page of messages that ends before `end` begins. A long chat is drawn a page at a time, from its end. */
export function pageStart(messages: Pick<Message, 'content'>[], end: number): number {
  let start = end
  for (let letters = 0; start > 0 && letters < PAGE_LETTERS;) {
    start -= 1
    letters += (messages[start]?.content.length ?? 0) + FRAME_LETTERS
  }
  return start
}
