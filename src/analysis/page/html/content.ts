import type { HeadingFact, PageText } from '../facts'
import { AROUND_MAIN_TEXT, HIDDEN, IN_BUTTON, IN_HEADING, IN_LINK } from './context'
import { collapse } from './tags'
import { MAX_ELEMENTS, type PageElement } from './tree'

const OUTSIDE_MAIN_TEXT = AROUND_MAIN_TEXT | HIDDEN
const MAX_HEADING = 2000

/** Gathers the main text in blocks, and the headings with what follows each. */
export class Content {
  readonly text: PageText = { blocks: [], prose: [], holders: [] }
  readonly headings: HeadingFact[] = []
  private block = ''
  /** The block without its links' text, once it has a link. */
  private prose: string | null = null
  private holder: PageElement | null = null
  private heading: HeadingFact | null = null
  private headingIsLink = true
  /** Headings that no text has followed yet, from the highest rank down. */
  private waiting: HeadingFact[] = []

  openHeading({ tag, context }: PageElement): void {
    this.endHeading()
    const inMainText = !(context & OUTSIDE_MAIN_TEXT)
    this.heading = { level: Number(tag.name[1]), text: '', inMainText, hasContent: false }
    this.headingIsLink = true
    if (this.headings.length < MAX_ELEMENTS) this.headings.push(this.heading)
  }

  addText(text: string, element: PageElement): void {
    const { context } = element
    if (context & IN_HEADING) this.addToHeading(text, context)
    if (context & OUTSIDE_MAIN_TEXT) return
    if (!(context & IN_HEADING) && (this.heading !== null || this.waiting.length > 0)) this.satisfyHeadings()
    if (context & IN_LINK) this.prose = `${this.prose ?? this.block}|`
    else if (this.prose !== null) this.prose += text
    this.block += text
    if (this.holder === null || element.depth < this.holder.depth) this.holder = element
  }

  addSpace(): void {
    if (this.heading !== null) this.addToHeading(' ', IN_LINK)
    if (this.block === '') return
    this.block += ' '
    if (this.prose !== null) this.prose += ' '
  }

  /** Adds to the heading alone, as an image's `alt` does. An accordion's button leads on just as a link does. */
  addToHeading(text: string, context: number): void {
    if (this.heading === null) return
    if (this.heading.text.length < MAX_HEADING) this.heading.text += text.slice(0, MAX_HEADING)
    if (!(context & (IN_LINK | IN_BUTTON))) this.headingIsLink = false
  }

  endBlock(): void {
    if (this.heading !== null) this.addToHeading(' ', IN_LINK)
    if (this.block === '') return
    const { blocks, prose, holders } = this.text
    const withoutLinks = this.prose ?? this.block
    blocks.push(this.block)
    if (withoutLinks !== '|') {
      prose.push(withoutLinks)
      // An element that the page's list had no room for is not kept alive here: the last holder stands in for it.
      const last = holders[holders.length - 1]
      holders.push(this.holder!.index < 0 && last?.context === this.holder!.context ? last : this.holder!)
    }
    this.holder = null
    this.block = ''
    this.prose = null
  }

  end(): void {
    this.endBlock()
    this.endHeading()
  }

  private endHeading(): void {
    const { heading } = this
    if (heading === null) return
    this.heading = null
    heading.text = collapse(heading.text)
    if (heading.text.trim() === '') heading.inMainText = false
    else heading.hasContent = this.headingIsLink
    if (heading.inMainText) this.waiting = [...this.waiting.filter(({ level }) => level < heading.level), heading]
  }

  private satisfyHeadings(): void {
    this.endHeading()
    for (const heading of this.waiting) heading.hasContent = true
    this.waiting = []
  }
}
