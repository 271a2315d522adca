import { labelToName } from '@exodus/bytes/encoding-lite.js'

import { registersServiceWorker } from '../code'
import type { PageFacts } from '../facts'
import { attribute, collapse, keyword, keywords, type Tag } from './tags'

const ROBOTS = /^(?:robots|googlebot|bingbot)$/
const ICON = /^(?:icon|apple-touch-icon(?:-precomposed)?)$/
const RUNNABLE = /^(?:|module|(?:text|application)\/(?:x-)?(?:java|ecma)script|text\/(?:javascript1\.[0-5]|jscript))$/

/** The encoding that a `Content-Type` value names. */
export function charsetLabel(contentType: string): string | undefined {
  return /charset\s*=\s*["']?([^\s"';,]+)/i.exec(contentType)?.[1]
}

export function readMeta(page: PageFacts, tag: Tag): void {
  const name = keyword(tag, 'name')
  const property = keyword(tag, 'property')
  const header = keyword(tag, 'http-equiv')
  const content = (): string => collapse(attribute(tag, 'content') ?? '')

  if (name === 'description') page.description ||= content()
  else if (name === 'viewport') page.viewports.push(content())
  else if (ROBOTS.test(name)) page.robotsTags.push({ name, content: content() })

  // The protocol asks for `property`, and the sites that show previews accept `name` too.
  for (const key of keywords(`${property} ${name}`)) {
    if (key === 'og:title') page.openGraph.title ||= content() !== ''
    else if (key === 'og:description') page.openGraph.description ||= content() !== ''
    else if (/^og:image(?::url|:secure_url)?$/.test(key)) page.openGraph.image ||= content() !== ''
  }

  if (header === 'content-security-policy') page.hasMetaCsp ||= content() !== ''
  const label = tag.attributes.charset ?? (header === 'content-type' ? charsetLabel(content()) : undefined)
  if (label !== undefined && labelToName(label)) page.hasMetaCharset = true
}

export function readLink(page: PageFacts, tag: Tag): void {
  const href = attribute(tag, 'href')?.trim()
  if (!href) return
  const relations = keywords(tag.attributes.rel ?? '')
  if (relations.includes('canonical')) page.canonicals.push(href)
  if (relations.includes('manifest')) page.manifest ??= href
  if (relations.some((relation) => ICON.test(relation))) page.icons.push(href)
  if (relations.includes('stylesheet')) {
    const switchedOff = relations.includes('alternate') || tag.attributes.disabled !== undefined
    page.styles.push({ href, media: switchedOff ? 'not all' : mediaOf(tag) })
  }
}

export function readStyle(page: PageFacts, tag: Tag, css: string): void {
  const type = keyword(tag, 'type')
  if (type === '' || type === 'text/css') page.styles.push({ css, media: mediaOf(tag) })
}

/** `media="print" onload="this.media='all'"` loads a sheet without blocking: it is meant for every screen. */
function mediaOf(tag: Tag): string | null {
  return tag.attributes.onload?.includes('media') ? null : attribute(tag, 'media')
}

export function readScript(page: PageFacts, tag: Tag, code: string): void {
  const type = keyword(tag, 'type')
  if (type.startsWith('application/ld+json')) page.jsonLd.push(code)
  const src = attribute(tag, 'src')?.trim()
  if (src) page.scripts.push(src)
  else if (RUNNABLE.test(type)) page.registersServiceWorker ||= registersServiceWorker(code)
}
