import type { Sample } from '../evidence'
import type { Measured } from '../report'

const MAX_OFFENDERS = 5
const OFFENDER_LENGTH = 200
const TEXT_LENGTH = 400

/** An end tag, an attribute or a comment. A lone `<dialog>` in a title is only text. */
const MARKUP = /<\/[a-z]|<[a-z][^<>]*=|<!/i

/** A text of the page as it may be stored and sent: bounded, with no markup and no content of a `data:` URL. */
export function plainText(text: string, limit = TEXT_LENGTH): string {
  let plain = text.slice(0, 2 * limit)
  if (MARKUP.test(plain)) plain = plain.replace(/(?:\s*<[a-z/!][^>]*(?:>|$))+\s*/gi, ' ').trim()
  plain = plain.replace(/(^data:[\w/+.-]*|\bdata:[a-z]+\/[\w+.-]+)[;,][^]*/i, '$1')
  return plain.length > limit ? `${plain.slice(0, limit - 1).replace(/[\ud800-\udbff]$/, '')}…` : plain
}

/** Makes every text of a check's values safe to store, and keeps the first few of each list. */
export function bounded(measured: Measured): Measured {
  const safe: Measured = {}
  for (const [name, value] of Object.entries(measured)) {
    if (Array.isArray(value)) {
      safe[name] = value.slice(0, MAX_OFFENDERS).map((item) => plainText(item, OFFENDER_LENGTH))
    } else safe[name] = typeof value === 'string' ? plainText(value) : value
  }
  return safe
}

/** Names each offender once, so that one icon that a page repeats doesn't fill the list. */
export function listing(items: string[]): Measured {
  const offenders = [...new Set(items)]
  return offenders.length > 0 ? { offenders, offenderCount: offenders.length } : {}
}

/** "n of m", where only some of the resources were checked. */
export function coverage({ found, read }: Sample<unknown>): Measured {
  return read.length < found ? { checked: read.length, found } : {}
}
