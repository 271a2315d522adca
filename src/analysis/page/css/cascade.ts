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
}

const MAX_RULES = 2 ** 14
const MAX_SPECIFICITY = 2 ** 24
const UNLAYERED = 2 ** 10
const SIZED_BY_ATTRIBUTE = /^(?:table|hr|marquee)$/
const LEGACY_FONT_SIZES = ['x-small', 'x-small', 'small', 'medium', 'large', 'x-large', 'xx-large']
const NONE: never[] = []

/** The rules that can match the page, and which of them reach an element. */
export class Cascade {
  private readonly byKey = new Map<string, Rule[]>()
  private readonly byTag = new Map<string[], Rule[]>()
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
      const rule = { name: collapse(text), declarations, unsure: applies === null, selector, rank }
      const key = selector.keys[selector.keys.length - 1] ?? '*'
      const rules = this.byKey.get(key)
      if (rules === undefined) this.byKey.set(key, [rule])
      else rules.push(rule)
    }
  }

  /** What reaches an element, strongest first. */
  sourcesOf(element: PageElement): Source[] {
    const { tag } = element
    const rules = this.candidates(this.matcher.keys[element.index]!)
    const isLegacy = tag.attributes.width !== undefined || tag.name === 'font'
    if (rules.length === 0 && tag.attributes.style === undefined && !isLegacy) return NONE
    const sources: Source[] = []
    if (tag.attributes.style !== undefined) addOwn(sources, tag, attribute(tag, 'style')!.replace(/\/\*[^*]*\*\//g, ''))
    for (let at = 0; at < rules.length; at++) {
      const rule = rules[at]!
      const answer = this.matcher.matches(rule.selector, element)
      if (answer !== false) sources.push(answer === null ? { ...rule, unsure: true } : rule)
    }
    if (isLegacy) addOwn(sources, tag, legacyStyle(tag))
    return sources
  }

  private candidates(keys: string[]): Rule[] {
    if (this.size === 0) return NONE
    let rules = this.byTag.get(keys)
    if (rules === undefined) {
      rules = this.byKey.get('*') ?? NONE
      for (let at = 0; at < keys.length; at++) {
        const more = this.byKey.get(keys[at]!)
        if (more !== undefined) rules = rules.concat(more)
      }
      this.matcher.steps += 4 * rules.length
      this.byTag.set(keys, rules.sort(strongestFirst))
    }
    return rules
  }
}

function strongestFirst(one: Rule, other: Rule): number {
  return other.rank - one.rank
}

function addOwn(sources: Source[], tag: Tag, style: string): void {
  const declarations = style === '' ? null : readDeclarations(style)
  if (declarations !== null) sources.push({ name: describe(tag), declarations, unsure: false })
}

/** What `<table width>` and `<font size>` mean in CSS. */
function legacyStyle({ name, attributes: { width = '', size = '' } }: Tag): string {
  if (SIZED_BY_ATTRIBUTE.test(name) && /^\s*\d+\s*(?:px)?\s*$/i.test(width)) return `width:${parseInt(width)}px`
  if (name !== 'font' || !/^[+-]?\d$/.test(size)) return ''
  const step = Math.max(0, Number(size) + (size.length > 1 ? 3 : 0))
  return `font-size:${LEGACY_FONT_SIZES[step] ?? 'xx-large'}`
}
