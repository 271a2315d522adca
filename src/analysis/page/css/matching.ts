import type { Work } from '../../work'
import { type Tag, tokens } from '../html/tags'
import type { PageElement } from '../html/tree'
import { all, type Answer, any, not } from './media'
import type { Selector } from './selectors'

const MAX_CLASSES = 200

/** Matches selectors against a page's elements, and counts its steps so that the caller can pause or give up. */
export class Matcher {
  /** Every name, `.class`, `#id` and `[attribute` on the page. */
  readonly onPage = new Set<string>()
  /** The name, classes and id of each element, by its index. */
  readonly keys: string[][] = []
  steps = 0
  /** Past this many steps nothing matches. */
  limit = Infinity;

  *learn(elements: PageElement[]): Work<void> {
    const lists = new Map<string, string[]>()
    const attributeNames: Record<string, true> = Object.create(null)
    const seen = new Map<Tag, string[]>()
    for (let at = 0; at < elements.length; at++) {
      const { tag } = elements[at]!
      let keys = seen.get(tag)
      if (keys === undefined) {
        // Links that differ only in their address share one list, and with it one list of candidate rules.
        const { attributes } = tag
        const likeness = attributes.id === undefined ? `${tag.name} ${attributes.class ?? ''}` : `${tag.at}`
        keys = lists.get(likeness)
        if (keys === undefined) lists.set(likeness, (keys = this.keysOf(tag)))
        for (const name in attributes) attributeNames[name] = true
        seen.set(tag, keys)
      }
      this.keys.push(keys)
      if (at % 256 === 255) yield
    }
    for (const name in attributeNames) this.onPage.add(`[${name}`)
  }

  matches(selector: Selector, element: PageElement): Answer {
    const own = this.matchesCompound(selector, element)
    if (own === false || selector.outer === null) return own
    const outer = this.matchesOuter(selector.outer, selector.outerIsParent, element)
    return outer === true ? own : outer
  }

  /** Takes the nearest ancestor that fits. Only after a `>` can a farther one succeed where that one fails. */
  private matchesOuter(outer: Selector, isParent: boolean, element: PageElement): Answer {
    for (let ancestor = element.parent; ancestor !== null; ancestor = isParent ? null : ancestor.parent) {
      const own = this.matchesCompound(outer, ancestor)
      if (own === false) continue
      const rest = outer.outer === null || this.matchesOuter(outer.outer, outer.outerIsParent, ancestor)
      if (rest !== false) return rest === true ? own : null
      if (!outer.outerIsParent) break
    }
    return false
  }

  private matchesCompound({ keys, attributes, lists, unsure }: Selector, element: PageElement): Answer {
    if (++this.steps > this.limit) return false
    const own = this.keys[element.index]!
    for (let at = 0; at < keys.length; at++) if (!own.includes(keys[at]!)) return false
    if (attributes.length > 0 && !attributes.every((test) => hasAttribute(element.tag, test))) return false
    const answer = unsure ? null : true
    if (lists.length === 0) return answer
    const inLists = lists.map(({ negated, selectors }) => {
      const found = any(selectors.map((inner) => this.matches(inner, element)))
      return negated ? not(found) : found
    })
    return all([answer, ...inLists])
  }

  private keysOf({ name, attributes }: Tag): string[] {
    const keys = [name]
    if (attributes.id !== undefined) keys.push(`#${attributes.id}`)
    const classes = tokens(attributes.class)
    for (let at = 0; at < classes.length && at < MAX_CLASSES; at++) keys.push(`.${classes[at]}`)
    for (let at = 0; at < keys.length; at++) this.onPage.add(keys[at]!)
    return keys
  }
}

function hasAttribute(tag: Tag, { name, operator, value }: Selector['attributes'][number]): boolean {
  const written = tag.attributes[name]
  if (written === undefined || operator === '') return written !== undefined
  const actual = written.slice(0, 1000).toLowerCase()
  if (operator === '~=') return tokens(actual).includes(value)
  if (operator === '|=') return `${actual}-`.startsWith(`${value}-`)
  if (operator === '^=') return actual.startsWith(value)
  if (operator === '$=') return actual.endsWith(value)
  return operator === '*=' ? actual.includes(value) : actual === value
}
