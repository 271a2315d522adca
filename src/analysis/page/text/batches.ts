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

const MAX_PIECES = 100_000

/**
 * Makes a function that cuts a text at its spaces and gives what `read` finds in each piece. Most pieces recur, and on
 * Hermes a split and a lookup cost far less than a pattern's match, so each distinct piece is read once.
 */
export function byPieces<T>(read: (piece: string) => T): (text: string) => T[] {
  const known = new Map<string, T>()
  return (text) => {
    const pieces = text.split(' ')
    const found: T[] = []
    for (let at = 0, count = 0; at < pieces.length; at++) {
      const piece = pieces[at]!
      if (piece === '') continue
      let value = known.get(piece)
      if (value === undefined) {
        value = read(piece)
        if (known.size < MAX_PIECES) known.set(piece, value)
      }
      found[count++] = value
    }
    return found
  }
}
