import { splitSelectors } from './sheet'

/** One compound of a selector, linked to the compound on its left. */
export interface Selector {
  /** What the element must have: `div`, `.class`, `#id`. */
  keys: string[]
  attributes: { name: string; operator: string; value: string }[]
  /** It must match one selector of each `:is()` list, and none of a `:not()` list. */
  lists: { negated: boolean; selectors: Selector[] }[]
  /** It depends on siblings or on something else that we don't keep. */
  unsure: boolean
  outer: Selector | null
  outerIsParent: boolean
  /** Of the whole selector up to here. */
  specificity: number
}

const MAX_SELECTOR = 1000
const ID = 1 << 14
const CLASS = 1 << 7
const NAME = String.raw`(?:[\w\u0080-\uffff-]|\\[\da-fA-F]{1,6}\s?|\\[^])+`
const BRACKETS = String.raw`\((?:[^()]|\((?:[^()]|\([^()]*\))*\))*\)`
const PART = new RegExp(String.raw`\s*[>+~]\s*|\s+|::?[\w-]+(?:${BRACKETS})?|\[[^\]]*\]|[.#]?${NAME}|[^]`, 'g')
const LEADING_KEY = /^\s*([.#][\w-]+)(?:[\s.#:>[]|$)/
const ATTRIBUTE = /^\[\s*([\w-]+)\s*(?:([~|^$*]?=)\s*["']?(.*?)["']?(?:\s+[is])?\s*)?\]$/
/** A pseudo-element, or a state that a page isn't in when it has just loaded. */
const NOT_AT_REST = /^:(?::|-|before|after|first-l|hover|focus|active|visited|target|host|fullscreen|popover-open)/

/** Reads one selector. Returns null if it styles no element at rest, or needs a key that the page doesn't have. */
export function parseSelector(text: string, onPage: ReadonlySet<string>): Selector | null {
  if (text.length > MAX_SELECTOR) return null
  // Most of a framework's selectors fall at their first class, before any parsing.
  const leading = LEADING_KEY.exec(text)
  if (leading !== null && !onPage.has(leading[1]!)) return null
  let selector = compound(null, false)
  for (const part of text.trim().match(PART) ?? ['']) {
    const first = part.trim()[0]
    if (first === undefined || first === '>') selector = compound(selector, first === '>')
    else if (first === '+' || first === '~') {
      // A sibling has the same ancestors. Whether it stands in the right place, we can't tell.
      const { outer, outerIsParent, specificity } = selector
      selector = { ...compound(outer, outerIsParent), specificity, unsure: true }
    } else if (!addPart(selector, part, onPage)) return null
  }
  return selector
}

function compound(outer: Selector | null, outerIsParent: boolean): Selector {
  return {
    keys: [],
    attributes: [],
    lists: [],
    unsure: false,
    outer,
    outerIsParent,
    specificity: outer?.specificity ?? 0,
  }
}

function addPart(selector: Selector, part: string, onPage: ReadonlySet<string>): boolean {
  const first = part[0]
  if (first === '*') return true
  if (first === ':') return addPseudoClass(selector, part, onPage)
  if (first === '[') {
    const [, name, operator = '', value = ''] = ATTRIBUTE.exec(part) ?? []
    if (name === undefined) return false
    selector.attributes.push({ name: name.toLowerCase(), operator, value: value.toLowerCase() })
    selector.specificity += CLASS
    return onPage.has(`[${name.toLowerCase()}`)
  }
  const key = first === '.' || first === '#' ? unescape(part) : part.toLowerCase()
  selector.keys.push(key)
  selector.specificity += first === '#' ? ID : first === '.' ? CLASS : 1
  return onPage.has(key)
}

function addPseudoClass(selector: Selector, part: string, onPage: ReadonlySet<string>): boolean {
  const [, name = '', argument] = /^(:[^(]*)(?:\(([^]*)\))?$/.exec(part) ?? []
  const pseudo = name.toLowerCase()
  if (NOT_AT_REST.test(pseudo)) return false
  if (argument !== undefined && /^:(?:is|where|not)$/.test(pseudo)) {
    const selectors = splitSelectors(argument).flatMap((inner) => parseSelector(inner, onPage) ?? [])
    selector.lists.push({ negated: pseudo === ':not', selectors })
    if (pseudo !== ':where') selector.specificity += Math.max(CLASS, ...selectors.map((inner) => inner.specificity))
    return pseudo === ':not' || selectors.length > 0
  }
  selector.specificity += CLASS
  if (pseudo === ':root') selector.keys.push('html')
  else if (pseudo === ':link' || pseudo === ':any-link') selector.keys.push('a')
  else selector.unsure = true
  return true
}

function unescape(name: string): string {
  if (!name.includes('\\')) return name
  return name.replace(/\\(?:([\da-fA-F]{1,6})\s?|([^]))/g, (_, hex?: string, literal?: string) =>
    hex === undefined ? literal! : String.fromCodePoint(Math.min(parseInt(hex, 16), 0x10ffff)),
  )
}
