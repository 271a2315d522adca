import { decodeHTMLAttribute } from 'entities/decode'

import { type Attributes, ownContext } from './context'
import { kindOf, LEAVES_FOREIGN } from './kinds'

/** A start or end tag. Tags that are written alike share one object. */
export interface Tag {
  /** Where it first stands in the page, which tells it from every other tag. */
  at: number
  /** Its length in the page, brackets included. */
  length: number
  name: string
  kind: number
  isEnd: boolean
  selfClosing: boolean
  /** By lower-case name. Only ids, keywords and `style` are decoded here; `attribute` decodes any. */
  attributes: Attributes
  /** The first ARIA role in lower case, or `''`. */
  role: string
  context: number
}

const MAX_ATTRIBUTES = 256
/** Other attributes can hold megabytes of escaped data that no check reads. */
const DECODED_AT_ONCE = /^(?:class|id|for|style|rel|role|type|name|property|aria-labelledby)$/
const NAME = /<(\/?)([a-zA-Z][^\t\n\f\r />]*)/y
const ATTRIBUTE =
  /[\t\n\f\r /]*([^\t\n\f\r />][^\t\n\f\r />=]*)(?:[\t\n\f\r ]*=[\t\n\f\r ]*(?:"([^"]*)"?|'([^']*)'?|([^\t\n\f\r >]*)))?/y

/** Reads the tag at a `<`, or returns null if none starts there. One that is never closed runs past the text's end. */
export function readTag(html: string, at: number): Tag | null {
  NAME.lastIndex = at
  const start = NAME.exec(html)
  if (start === null) return null

  const attributes: Attributes = Object.create(null)
  let position = NAME.lastIndex
  for (let count = 0; html[position] !== '>'; count++) {
    ATTRIBUTE.lastIndex = position
    const match = ATTRIBUTE.exec(html)
    if (match === null) break
    position = ATTRIBUTE.lastIndex
    if (count >= MAX_ATTRIBUTES) continue
    const name = match[1]!.toLowerCase()
    const value = match[2] ?? match[3] ?? match[4] ?? ''
    attributes[name] ??= value.includes('&') && DECODED_AT_ONCE.test(name) ? decodeHTMLAttribute(value) : value
  }

  const bracket = html.indexOf('>', position)
  const name = start[2]!.toLowerCase()
  const tag = makeTag(name === 'image' ? 'img' : name, attributes, at)
  // Outside an `<svg>`, `<image>` is an old spelling of `<img>`.
  if (name === 'image') tag.kind &= ~LEAVES_FOREIGN
  tag.length = (bracket < 0 ? html.length : bracket) + 1 - at
  tag.isEnd = start[1] === '/'
  tag.selfClosing = bracket > position && html[bracket - 1] === '/'
  return tag
}

export function makeTag(name: string, attributes: Attributes, at: number): Tag {
  const role = attributes.role === undefined ? '' : (keywords(attributes.role)[0] ?? '')
  const context = ownContext(name, role, attributes)
  return { at, length: 0, name, kind: kindOf(name, role), isEnd: false, selfClosing: false, attributes, role, context }
}

export function attribute(tag: Tag, name: string): string | null {
  let value = tag.attributes[name]
  if (value === undefined) return null
  if (value.includes('\r')) value = value.replace(/\r\n?/g, '\n')
  return value.includes('&') && !DECODED_AT_ONCE.test(name) ? decodeHTMLAttribute(value) : value
}

/** An attribute that holds one keyword, in lower case; `''` if it is missing. */
export function keyword(tag: Tag, name: string): string {
  return tag.attributes[name]?.trim().toLowerCase() ?? ''
}

export function keywords(value: string): string[] {
  return tokens(value.toLowerCase())
}

export function tokens(value: string | undefined): string[] {
  return value?.match(/[^\t\n\f\r ]+/g) ?? []
}

/** Whether an attribute holds more than whitespace. */
export function isFilled(tag: Tag, name: string): boolean {
  return tag.attributes[name] !== undefined && attribute(tag, name)!.trim() !== ''
}

export function collapse(text: string): string {
  return tokens(text).join(' ')
}

/** A short selector that lets a reader find the element, such as `input#email`. */
export function describe(tag: Tag): string {
  const { id, name } = tag.attributes
  if (id) return `${tag.name}#${id}`
  if (name) return `${tag.name}[name=${name}]`
  return [tag.name, ...tokens(tag.attributes.class).slice(0, 2)].join('.')
}
