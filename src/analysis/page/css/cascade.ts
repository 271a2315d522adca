import { attribute, collapse, describe, type Tag } from '../html/tags'
import type { PageElement } from '../html/tree'
import { type Declarations, readDeclarations } from './declarations'
import type { Matcher } from './matching'
import { parseSelector, type Selector } from './selectors'
import { type Scope, splitSelectors } from './sheet'

/** Declarations that reach an element. */
export interface Source {
  /** The selector, or the element itself for a `style` or legacy attribute. */
  name: string
  declarations: Declarations
  /** It may apply or not. It can then clear an element of a fault, but never be one. */
  unsure: boolean
}

interface Rule extends Source {
  selector: Selector
  /** Layer, then specificity, then order. */
  rank: number
  /** The marks that an element's ancestors must have between them for the rule to match. */
  needs: number
}

/** What all elements with the same name, classes and id share. */
interface Kin {
  rules: Rule[]
  marks: number
}

const MAX_RULES = 2 ** 14
const MAX_SPECIFICITY = 2 ** 24
const MARK_BITS = 30
const UNLAYERED = 2 ** 10
const SIZED_BY_ATTRIBUTE = /^(?:table|hr|marquee)$/
const LEGACY_FONT_SIZES = ['x-small', 'x-small', 'small', 'medium', 'large', 'x-large', 'xx-large']
const NONE: never[] = []
const UNSTYLED: Kin = { rules: NONE, marks: 0 }

/** The rules that can match the page, and which of them reach an element. */
export class Cascade {
  private readonly byKey = new Map<string, Rule[]>()
  private readonly byTag = new Map<string[], Kin>()
  /** A bit for each key that some rule asks of an ancestor. Keys may share one: it only spares most failing matches. */
  private readonly markOf = new Map<string, number>()
  /** The marks of each element and its ancestors, by its index. */
  private readonly marks: number[] = []
  private readonly byStyle = new Map<string, Declarations | null>()
  private readonly layers = new Map<string, number>()
  private size = 0

  constructor(private readonly matcher: Matcher) {}

  get isFull(): boolean {
    return this.size >= MAX_RULES
  }

  addLayer(name: string): void {
    if (!this.layers.has(name) && this.layers.size < UNLAYERED) this.layers.set(name, this.layers.size)
  }

  addRule({ selectors, layer, applies }: Scope, block: string): void {
    let declarations: Declarations | null = null
    for (const text of splitSelectors(selectors)) {
      const selector = this.isFull ? null : parseSelector(text, this.matcher.onPage)
      if (selector === null) continue
      declarations ??= readDeclarations(block)
      if (declarations === null) return
      const weight = (this.layers.get(layer) ?? UNLAYERED) * MAX_SPECIFICITY + selector.specificity
      const rank = weight * MAX_RULES + this.size++
      const rule = {
        name: collapse(text),
        declarations,
        unsure: applies === null,
        selector,
        rank,
        needs: this.needsOf(selector),
      }
      const key = selector.keys[selector.keys.length - 1] ?? '*'
      const rules = this.byKey.get(key)
      if (rules === undefined) this.byKey.set(key, [rule])
      else rules.push(rule)
    }
  }

  /** What reaches an element, strongest first. Its parent must have been asked about before it. */
  sourcesOf(element: PageElement): Source[] {
    const { tag, parent, index } = element
    const { rules, marks } = this.kinOf(this.matcher.keys[index]!)
    const above = parent === null ? 0 : this.marks[parent.index]!
    this.marks[index] = above | marks
    const isLegacy = tag.attributes.width !== undefined || tag.name === 'font'
    if (rules.length === 0 && tag.attributes.style === undefined && !isLegacy) return NONE
    this.matcher.steps += rules.length >> 3
    const sources: Source[] = []
    if (tag.attributes.style !== undefined) this.addOwn(sources, tag, attribute(tag, 'style')!)
    for (let at = 0; at < rules.length; at++) {
      const rule = rules[at]!
      if (rule.needs & ~above) continue
      const answer = this.matcher.matches(rule.selector, element)
      if (answer !== false) sources.push(answer === null ? { ...rule, unsure: true } : rule)
    }
    if (isLegacy) this.addOwn(sources, tag, legacyStyle(tag))
    return sources
  }

  private needsOf(selector: Selector): number {
    let needs = 0
    for (let outer = selector.outer; outer !== null; outer = outer.outer) {
      for (const key of outer.keys) {
        if (!this.markOf.has(key)) this.markOf.set(key, 1 << (this.markOf.size % MARK_BITS))
        needs |= this.markOf.get(key)!
      }
    }
    return needs
  }

  private kinOf(keys: string[]): Kin {
    if (this.size === 0) return UNSTYLED
    let kin = this.byTag.get(keys)
    if (kin === undefined) {
      kin = { rules: this.byKey.get('*') ?? NONE, marks: 0 }
      for (let at = 0; at < keys.length; at++) {
        const more = this.byKey.get(keys[at]!)
        if (more !== undefined) kin.rules = kin.rules.concat(more)
        kin.marks |= this.markOf.get(keys[at]!) ?? 0
      }
      this.matcher.steps += 4 * kin.rules.length
      kin.rules.sort(strongestFirst)
      this.byTag.set(keys, kin)
    }
    return kin
  }

  private addOwn(sources: Source[], tag: Tag, style: string): void {
    let declarations = this.byStyle.get(style)
    if (declarations === undefined) {
      declarations = readDeclarations(style.replace(/\/\*[^*]*\*\//g, ''))
      this.byStyle.set(style, declarations)
    }
    if (declarations !== null) sources.push({ name: describe(tag), declarations, unsure: false })
  }
}

function strongestFirst(one: Rule, other: Rule): number {
  return other.rank - one.rank
}

/** What `<table width>` and `<font size>` mean in CSS. */
function legacyStyle({ name, attributes: { width = '', size = '' } }: Tag): string {
  if (SIZED_BY_ATTRIBUTE.test(name) && /^\s*\d+\s*(?:px)?\s*$/i.test(width)) return `width:${parseInt(width)}px`
  if (name !== 'font' || !/^[+-]?\d$/.test(size)) return ''
  const step = Math.max(0, Number(size) + (size.length > 1 ? 3 : 0))
  return `font-size:${LEGACY_FONT_SIZES[step] ?? 'xx-large'}`
}
