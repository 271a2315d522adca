import { decodeHTMLAttribute } from 'entities/decode'

import { type Attributes, ownContext } from './context'
import { kindOf, LEAVES_FOREIGN } from './kinds'
import type { OpenSlot, PageElement } from './tree'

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
  /** Kept by the tree: the newest element made from this tag, and the place of the open element with its name. */
  newest: PageElement | null
  slot: OpenSlot | null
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
    attributes[name] ??= storedValue(name, match[2] ?? match[3] ?? match[4] ?? '')
  }

  const bracket = html.indexOf('>', position)
  const tag = makeTag(start[2]!.toLowerCase(), attributes, at)
  tag.length = (bracket < 0 ? html.length : bracket) + 1 - at
  tag.isEnd = start[1] === '/'
  tag.selfClosing = bracket > position && html[bracket - 1] === '/'
  return tag
}

/** What stands between two double-quoted values of a plain start tag: `<a href=`, or ` class=`. */
export interface Joint {
  tagName: string
  attributeName: string
}

const JOINT = /^(?:<([a-zA-Z][a-zA-Z\d-]*))?[\t\n\f\r ]+([a-zA-Z][\w:-]*)=$/
const MAX_JOINTS = 2000

/**
 * A faster `readTag` for a start tag whose attributes are all written `name="value"`, as most are. It cuts the tag at
 * its quotes and looks the joints up. Returns null for any other source.
 */
export function readPlainTag(source: string, at: number, joints: Map<string, Joint | null>): Tag | null {
  const parts = source.split('"', 2 * MAX_ATTRIBUTES)
  const last = parts.length - 1
  const ending = parts[last]
  if (last === 0 || last % 2 === 1 || (ending !== '>' && ending !== '/>' && ending !== ' />')) return null

  const attributes: Attributes = Object.create(null)
  const hasEntities = source.includes('&')
  let name = ''
  for (let index = 0; index < last; index += 2) {
    let joint = joints.get(parts[index]!)
    if (joint === undefined) joint = learnJoint(parts[index]!, joints)
    if (joint === null || (joint.tagName === '') === (index === 0)) return null
    if (index === 0) name = joint.tagName
    const value = parts[index + 1]!
    attributes[joint.attributeName] ??= hasEntities ? storedValue(joint.attributeName, value) : value
  }
  const tag = makeTag(name, attributes, at)
  tag.length = source.length
  tag.selfClosing = ending !== '>'
  return tag
}

function learnJoint(text: string, joints: Map<string, Joint | null>): Joint | null {
  const match = JOINT.exec(text)
  const joint = match && { tagName: match[1]?.toLowerCase() ?? '', attributeName: match[2]!.toLowerCase() }
  if (joints.size < MAX_JOINTS) joints.set(text, joint)
  return joint
}

function storedValue(name: string, value: string): string {
  return value.includes('&') && DECODED_AT_ONCE.test(name) ? decodeHTMLAttribute(value) : value
}

export function makeTag(name: string, attributes: Attributes, at: number): Tag {
  // Outside an `<svg>`, `<image>` is an old spelling of `<img>`.
  if (name === 'image') return { ...makeTag('img', attributes, at), kind: kindOf('img', '') & ~LEAVES_FOREIGN }
  const role = attributes.role === undefined ? '' : (keywords(attributes.role)[0] ?? '')
  const context = ownContext(name, role, attributes)
  return {
    at,
    length: 0,
    name,
    kind: kindOf(name, role),
    isEnd: false,
    selfClosing: false,
    attributes,
    role,
    context,
    newest: null,
    slot: null,
  }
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
