import type { Work } from '../../work'
import type { PageFacts } from '../facts'
import { RAW_TEXT } from './kinds'
import { PageReader } from './reader'
import { endOfComment, endOfRawText } from './skip'
import { type Joint, readPlainTag, readTag, type Tag } from './tags'

const SLICE = 8 * 1024
const MAX_REMEMBERED = 50_000
/** A `<` before anything else is text. */
const MARKUP = /<[a-zA-Z!?/]/g
const WORD_END = /[\s&<]/g

/** Reads a page in one pass, as a browser that runs no script would. */
export function* scanHtml(text: string): Work<PageFacts> {
  const scanner = new Scanner(text)
  while (scanner.advance()) yield
  return scanner.reader.finish()
}

class Scanner {
  readonly reader = new PageReader()
  private position = 0
  /** Where the run of text at `position` ends. It is searched for once, however many slices the run takes. */
  private textEnd = 0
  /** Four tags in five repeat an earlier one to the letter, so each is parsed once and then found by its source. */
  private readonly remembered = new Map<string, Tag>()
  private readonly joints = new Map<string, Joint | null>()

  constructor(private readonly html: string) {}

  /** Reads one slice of the page, and says whether any is left. */
  advance(): boolean {
    const { html, reader } = this
    const { length } = html
    const stop = Math.min(length, this.position + SLICE)
    let at = this.position
    while (at < stop) {
      if (at >= this.textEnd) {
        const open = html.indexOf('<', at)
        this.textEnd = open < 0 ? length : open
      }
      const { textEnd } = this
      const end = textEnd - at > SLICE ? Math.min(textEnd, this.next(WORD_END, at + SLICE)) : textEnd
      if (end > at) reader.text(html.slice(at, end))
      at = end === textEnd && end < length ? this.readMarkup(end) : end
    }
    this.position = at
    return at < length
  }

  /** Reads what starts at a `<`, and returns where it ends. */
  private readMarkup(at: number): number {
    const { html, reader, remembered } = this
    const source = html.slice(at, html.indexOf('>', at) + 1)
    let tag = remembered.get(source) ?? null
    if (tag === null) {
      tag = readPlainTag(source, at, this.joints) ?? readTag(html, at)
      if (tag === null) return this.readNonTag(at)
      if (tag.length === source.length && remembered.size < MAX_REMEMBERED) remembered.set(source, tag)
    }

    const end = at + tag.length
    if (end > html.length) return end
    if (tag.isEnd) {
      reader.tree.close(tag)
      return end
    }
    const element = reader.startTag(tag)
    if (!(tag.kind & RAW_TEXT) || element === null || element.foreign) return end
    const close = endOfRawText(html, end, tag.name)
    reader.rawText(element, html.slice(end, close))
    return close + (readTag(html, close)?.length ?? 0)
  }

  private readNonTag(at: number): number {
    this.textEnd = this.next(MARKUP, at)
    return this.textEnd > at ? at : endOfComment(this.html, at, this.reader.tree.current.foreign)
  }

  private next(pattern: RegExp, from: number): number {
    pattern.lastIndex = from
    return pattern.exec(this.html)?.index ?? this.html.length
  }
}
