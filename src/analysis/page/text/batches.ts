import type { Work } from '../../work'

const BATCH = 4096
const MAX_WORD = 256

/** Hands over blocks joined into texts of a few thousand characters, and pauses after each. */
export function* inBatches(blocks: string[], separator: string, read: (text: string) => void): Work<void> {
  for (let from = 0; from < blocks.length;) {
    let to = from
    for (let size = 0; to < blocks.length && size < BATCH; to++) size += blocks[to]!.length + 1
    const text = blocks.slice(from, to).join(separator) + separator
    from = to
    for (let at = 0; at < text.length;) {
      const limit = at + 2 * BATCH
      const end = limit + Math.max(0, text.slice(limit, limit + MAX_WORD).search(/[\s。、]/))
      read(text.slice(at, end))
      at = end
      yield
    }
  }
}
