import { decodeHTML } from 'entities/decode'

import type { PageFacts } from '../facts'
import { Content } from './content'
import { IN_BUTTON, IN_HEADING, IN_LABEL, IN_SECTION, IN_TEMPLATE, INERT, UNREAD } from './context'
import { Controls } from './controls'
import { readImage, sourceUrl } from './images'
import { FIELD, HEADING } from './kinds'
import { readLink, readMeta, readScript, readStyle } from './metadata'
import { attribute, collapse, type Tag } from './tags'
import { MAX_ELEMENTS, type PageElement, Tree } from './tree'

/** Turns a page's tags and text, in order, into its facts. */
export class PageReader {
  readonly tree = new Tree()
  private readonly content = new Content()
  private readonly controls = new Controls()
  /** What the open `<picture>` has chosen so far. */
  private pictureUrl = ''
  private readonly page: PageFacts = {
    titles: [],
    description: null,
    canonicals: [],
    baseHref: null,
    lang: null,
    openGraph: { title: false, description: false, image: false },
    robotsTags: [],
    viewports: [],
    viewport: null,
    hasMetaCsp: false,
    hasMetaCharset: false,
    icons: [],
    manifest: null,
    styles: [],
    scripts: [],
    registersServiceWorker: false,
    jsonLd: [],
    hasMicrodata: false,
    links: [],
    images: [],
    headings: this.content.headings,
    landmarks: { main: false, nav: false, header: false, footer: false },
    controls: { total: 0, unlabeled: [] },
    labelledIds: [],
    text: this.content.text,
    elements: this.tree.elements,
  }

  startTag(tag: Tag): PageElement | null {
    const element = this.tree.open(tag)
    if (element === null) return null
    const { context } = element
    if (context & (IN_BUTTON | IN_LABEL) && !(context & IN_TEMPLATE) && !(tag.kind & FIELD))
      this.readControlPart(element)
    if (!(context & INERT)) this.readElement(element)
    return element
  }

  text(source: string): void {
    const { tree, content } = this
    if (tree.atBoundary && source.trim() === '') return
    const element = tree.current
    const { context } = element
    const text = source.includes('&') ? decodeHTML(source) : source
    const length = text.trim().length
    if (length > 0 && context & (IN_BUTTON | IN_LABEL) && !(context & (IN_TEMPLATE | UNREAD))) {
      if (!element.foreign || element.tag.name !== 'style') this.controls.addText(context)
    }
    if (context & (INERT | UNREAD)) return
    if (length === 0) {
      if (!tree.atBoundary) content.addSpace()
      return
    }
    if (tree.atBoundary) content.endBlock()
    tree.atBoundary = false
    element.ownText += length
    content.addText(text, element)
  }

  rawText({ tag, context }: PageElement, text: string): void {
    if (context & INERT) return
    if (tag.name === 'script') readScript(this.page, tag, text)
    else if (tag.name === 'style' && this.page.styles.length < MAX_ELEMENTS) readStyle(this.page, tag, text)
    else if (tag.name === 'title') this.page.titles.push(collapse(decodeHTML(text)))
  }

  finish(): PageFacts {
    const { page } = this
    this.content.end()
    page.lang = attribute(page.elements[0]!.tag, 'lang')?.trim() ?? null
    page.viewport = page.viewports[page.viewports.length - 1] ?? null
    page.labelledIds = this.controls.labelledIds()
    page.controls = this.controls.result(page)
    return page
  }

  private readControlPart(element: PageElement): void {
    const { tag, context } = element
    if (!(context & INERT)) {
      if (tag.name === 'label') this.controls.openLabel(tag)
      if (tag.context & IN_BUTTON) this.controls.openControl(element)
    }
    this.controls.addChild(element)
  }

  private readElement(element: PageElement): void {
    const { page } = this
    const { tag } = element
    const { attributes } = tag
    if (tag.role !== '') this.readLandmark(tag.role)
    if (attributes.itemtype !== undefined || attributes.typeof !== undefined) page.hasMicrodata = true
    if (tag.kind & FIELD) this.controls.openControl(element)
    if (tag.kind & HEADING) this.content.openHeading(element)

    switch (tag.name) {
      // Most tags are one of these, and Hermes tries the cases in turn.
      case 'div':
      case 'span':
      case 'td':
      case 'li':
        return
      case 'a':
      case 'area':
        if (attributes.href !== undefined) page.links.push(attribute(tag, 'href')!.trim())
        return
      case 'img':
        return this.readImg(element)
      case 'meta':
        return readMeta(page, tag)
      case 'link':
        return readLink(page, tag)
      case 'base':
        page.baseHref ??= attribute(tag, 'href')?.trim() ?? null
        return
      case 'picture':
        this.pictureUrl = ''
        return
      case 'source':
        if (element.parent!.tag.name === 'picture') this.pictureUrl ||= sourceUrl(tag)
        return
      case 'main':
        return this.readLandmark('main')
      case 'nav':
        return this.readLandmark('navigation')
      case 'header':
      case 'footer':
        if (!(element.context & IN_SECTION)) this.readLandmark(tag.name === 'header' ? 'banner' : 'contentinfo')
    }
  }

  private readImg(element: PageElement): void {
    if (this.page.images.length >= MAX_ELEMENTS) return
    const image = readImage(element, element.parent!.tag.name === 'picture' ? this.pictureUrl : '')
    this.page.images.push(image)
    if (image.alt && element.context & IN_HEADING) this.content.addToHeading(` ${image.alt} `, element.context)
  }

  private readLandmark(role: string): void {
    const { landmarks } = this.page
    if (role === 'main') landmarks.main = true
    else if (role === 'navigation') landmarks.nav = true
    else if (role === 'banner') landmarks.header = true
    else if (role === 'contentinfo') landmarks.footer = true
  }
}
