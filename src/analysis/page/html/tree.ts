import { contextInside, INERT } from './context'
import {
  BLOCK,
  CLOSES_PARAGRAPH,
  CLOSES_PEER,
  FORMATTING,
  FRAME,
  HEADING,
  ITEM_WRAPPER,
  LEAVES_FOREIGN,
  RAW_TEXT,
  SCOPE,
  SPECIAL,
  TABLE_PART,
  VOID,
} from './kinds'
import { makeTag, type Tag } from './tags'

/** Stands for every element with the same start tag under the same ancestors, so a long table is a few objects. */
export interface PageElement {
  /** Its place in the page's list of elements; -1 once that list is full. */
  index: number
  tag: Tag
  parent: PageElement | null
  depth: number
  context: number
  /** An SVG or MathML element. */
  foreign: boolean
  /** Characters of text directly inside it. */
  ownText: number
  /** The nearest ancestor of the same name, which is the open one again when this one closes. */
  namesake: PageElement | undefined
  /** The element that was made from the same tag before this one. */
  older: PageElement | null
  /** The depths of the nearest element, itself included, that stops each kind of search for an element to close. */
  scopeDepth: number
  specialDepth: number
  itemDepth: number
}

/** Holds the innermost open element of one name. All headings share a slot, as any of their end tags closes any. */
export interface OpenSlot {
  open: PageElement | undefined
}

/** The most elements, and the most headings, images, controls or styles, that are kept of one page. */
export const MAX_ELEMENTS = 50_000
/** How many of a tag's elements are searched for one under the same parent. */
const MAX_REUSE = 12
const MAX_DEPTH = 2048
const MAX_MISNESTED = 16
const HOLDS_HTML = /^(?:foreignobject|desc|title|mi|mo|mn|ms|mtext)$/
const ROW_GROUP = /^t(?:body|head|foot)$/

/** The stack of open elements, kept by the HTML standard's rules in constant time per tag. */
export class Tree {
  readonly elements: PageElement[] = []
  current: PageElement
  /** A block has opened or closed since this was last cleared. */
  atBoundary = false
  private readonly slots = new Map<string, OpenSlot>()
  private readonly paragraph = this.slotOf('p')
  private readonly impliedBody = makeTag('tbody', {}, -1)
  private readonly impliedRow = makeTag('tr', {}, -2)

  constructor() {
    this.current = this.create(makeTag('html', Object.create(null), -3), null)
    this.current = this.create(makeTag('body', Object.create(null), -4), this.current)
  }

  get inForeignContent(): boolean {
    return this.current.foreign && !HOLDS_HTML.test(this.current.tag.name)
  }

  /** Takes a start tag. Returns its element, or null where a browser makes none. */
  open(tag: Tag): PageElement | null {
    const { kind } = tag
    if (this.current.foreign && this.inForeignContent) {
      if (!(kind & LEAVES_FOREIGN)) return this.insert(tag, !tag.selfClosing)
      while (this.inForeignContent) this.pop()
    }
    if (kind & FRAME) return this.mergeIntoRoot(tag)
    if (kind & TABLE_PART && !this.prepareTable(tag.name)) return null
    if (tag.name === 'form' && this.slotOf('form').open) return null
    if (kind & CLOSES_PEER) this.closePeer(tag.name)
    if (kind & CLOSES_PARAGRAPH) this.closeParagraph()
    if (kind & HEADING && this.current.tag.kind & HEADING) this.pop()
    return this.insert(tag, !(kind & (VOID | RAW_TEXT)) && !(tag.selfClosing && isForeignRoot(tag.name)))
  }

  /** Takes an end tag. */
  close(tag: Tag): void {
    const { name, kind } = tag
    const { current } = this
    if (current.tag.name === name && current.depth > 1) return this.pop()
    if (name === 'p' || name === 'br') {
      while (this.inForeignContent) this.pop()
      this.atBoundary = true
      return this.closeParagraph()
    }
    const element = (tag.slot ??= this.slotFor(tag)).open
    if (element === undefined) return
    if (name === 'template' || (element.foreign && current.foreign)) return this.popThrough(element)
    if (kind & TABLE_PART || name === 'table') {
      if (element.depth >= Math.max(this.depthOf('table'), this.depthOf('template'))) this.popThrough(element)
    } else if (kind & FORMATTING || name === 'form') {
      if (element.depth >= current.scopeDepth) this.closeMisnested(element)
    } else if (element.depth >= (kind & SPECIAL ? current.scopeDepth : current.specialDepth)) {
      if (name !== 'li' || element.depth > Math.max(this.depthOf('ul'), this.depthOf('ol'))) this.popThrough(element)
    }
  }

  private insert(tag: Tag, staysOpen: boolean): PageElement {
    if (this.current.depth >= MAX_DEPTH) this.pop()
    const parent = this.current
    let element = tag.newest
    for (let tries = 1; element !== null && element.parent !== parent; tries++) {
      element = tries < MAX_REUSE ? element.older : null
    }
    element ??= this.create(tag, parent)
    if (tag.kind & BLOCK) this.atBoundary = true
    if (staysOpen) {
      this.current = element
      tag.slot!.open = element
    }
    return element
  }

  private create(tag: Tag, parent: PageElement | null): PageElement {
    const { name, kind } = tag
    const depth = parent === null ? 0 : parent.depth + 1
    const foreign = isForeignRoot(name) || (parent !== null && parent.foreign && this.inForeignContent)
    const walled = foreign ? HOLDS_HTML.test(name) : (kind & SCOPE) !== 0
    const special = walled || (!foreign && (kind & SPECIAL) !== 0)
    const element: PageElement = {
      index: this.elements.length < MAX_ELEMENTS ? this.elements.length : -1,
      tag,
      parent,
      depth,
      context: contextInside(parent === null ? 0 : parent.context, name, tag.context),
      foreign,
      ownText: 0,
      namesake: (tag.slot ??= this.slotFor(tag)).open,
      older: tag.newest,
      scopeDepth: walled ? depth : parent!.scopeDepth,
      specialDepth: special ? depth : parent!.specialDepth,
      itemDepth: special && !(kind & ITEM_WRAPPER) ? depth : parent!.itemDepth,
    }
    if (element.index >= 0) this.elements[element.index] = tag.newest = element
    return element
  }

  private pop(): void {
    const { tag, namesake, parent } = this.current
    if (tag.kind & BLOCK) this.atBoundary = true
    tag.slot!.open = namesake
    this.current = parent!
  }

  private popThrough(element: PageElement): void {
    while (this.current.depth >= element.depth) this.pop()
  }

  private slotFor({ name, kind }: Tag): OpenSlot {
    return this.slotOf(kind & HEADING ? 'h1' : name)
  }

  private slotOf(name: string): OpenSlot {
    let slot = this.slots.get(name)
    if (slot === undefined) {
      slot = { open: undefined }
      if (this.slots.size < MAX_ELEMENTS) this.slots.set(name, slot)
    }
    return slot
  }

  private depthOf(name: string): number {
    return this.slotOf(name).open?.depth ?? -1
  }

  /** Closes the innermost element of a name, if it lies at or below a depth. */
  private closeWithin(name: string, depth: number): void {
    const element = this.slotOf(name).open
    if (element !== undefined && element.depth >= depth) this.popThrough(element)
  }

  /** Every `<html>` and `<body>` tag adds its attributes to the one element of that name. */
  private mergeIntoRoot(tag: Tag): PageElement | null {
    const root = tag.name === 'html' ? this.elements[0] : tag.name === 'body' ? this.elements[1] : undefined
    if (root === undefined || this.current.context & INERT) return null
    root.tag.role ||= tag.role
    for (const name in tag.attributes) root.tag.attributes[name] ??= tag.attributes[name]
    return root
  }

  private closeParagraph(): void {
    const paragraph = this.paragraph.open
    if (paragraph === undefined || paragraph.depth < this.current.scopeDepth) return
    if (paragraph.depth > this.depthOf('button')) this.popThrough(paragraph)
  }

  private closePeer(name: string): void {
    const { scopeDepth, itemDepth, tag } = this.current
    switch (name) {
      case 'a': {
        const link = this.slotOf('a').open
        if (link !== undefined && link.depth >= scopeDepth) this.closeMisnested(link)
        return
      }
      case 'li':
        return this.closeWithin('li', itemDepth)
      case 'dd':
      case 'dt':
        return this.closeWithin(this.depthOf('dd') > this.depthOf('dt') ? 'dd' : 'dt', itemDepth)
      case 'button':
      case 'table':
        return this.closeWithin(name, scopeDepth)
      case 'input':
      case 'select':
      case 'textarea':
        return this.closeWithin('select', scopeDepth)
      case 'option':
      case 'optgroup':
        return this.closeWithin(name, this.current.specialDepth)
      case 'rp':
      case 'rt':
        if (tag.name === 'rp' || tag.name === 'rt') this.pop()
    }
  }

  /** Closes what a row or cell ends, and opens what it implies. Outside a table there is no place for it. */
  private prepareTable(name: string): boolean {
    const table = this.depthOf('table')
    if (table <= this.depthOf('template')) return false
    const isCell = name === 'td' || name === 'th'
    const levels = isCell ? 2 : name === 'tr' ? 1 : 0
    while (this.current.depth > table + levels) this.pop()
    if (this.current.depth === table + 2 && this.current.tag.name !== 'tr') this.pop()
    if (this.current.depth === table + 1 && !ROW_GROUP.test(this.current.tag.name)) this.pop()
    if (levels > 0 && this.current.depth === table) this.insert(this.impliedBody, true)
    if (isCell && this.current.depth === table + 1) this.insert(this.impliedRow, true)
    return true
  }

  /** Closes an element and leaves the blocks inside it open, as in `<b><p>one</b>two</p>`. */
  private closeMisnested(element: PageElement): void {
    const blocks: Tag[] = []
    if (this.current.depth - element.depth <= MAX_MISNESTED) {
      for (let inner = this.current; inner !== element; inner = inner.parent!) {
        if (inner.specialDepth === inner.depth) blocks.unshift(inner.tag)
      }
    }
    const { atBoundary } = this
    this.popThrough(element)
    for (const tag of blocks) this.insert(tag, true)
    if (blocks.length > 0) this.atBoundary = atBoundary
  }
}

function isForeignRoot(name: string): boolean {
  return name === 'svg' || name === 'math'
}
