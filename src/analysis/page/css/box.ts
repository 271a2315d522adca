import { HIDDEN, INERT } from '../html/context'
import type { PageElement } from '../html/tree'
import type { Source } from './cascade'
import { DEFAULT_FONT_SIZE, type FontSizes, toFontSize, toPixels } from './lengths'

const MAX_SUBSTITUTIONS = 8
const VARIABLE = /var\(\s*(--[\w-]+)\s*(?:,([^()]*))?\)/
/** Elements that don't take their parent's font size unless a rule says so. */
const BROWSER_FONT_SIZES = new Map([
  ['h1', '2em'],
  ['h2', '1.5em'],
  ['h3', '1.17em'],
  ['big', 'larger'],
  ...['button', 'input', 'select', 'textarea'].map((name): [string, string] => [name, '13.33px']),
])

/** An element with the styles that reach it. */
export class Box implements FontSizes {
  em: number
  rem: number
  /** The box whose own declaration gives this one its font size. */
  fontFrom: Box | null
  hidden: boolean
  /** Characters of visible text inside it, at any depth. */
  text = 0

  constructor(
    readonly element: PageElement,
    readonly parent: Box | null,
    readonly sources: Source[],
  ) {
    this.em = parent === null ? DEFAULT_FONT_SIZE : parent.em
    this.rem = parent === null ? DEFAULT_FONT_SIZE : parent.rem
    this.fontFrom = parent === null ? null : parent.fontFrom
    this.hidden = (parent !== null && parent.hidden) || (element.context & (HIDDEN | INERT)) !== 0
    if (this.hidden) return
    this.setFontSize()
    // A page that hides its whole body shows it again by script.
    if (sources.length > 0 && element.depth > 1) this.hidden = this.hidesItself()
  }

  /** The winning value of a property with its variables filled in, or `''`. */
  value(property: string): string {
    const source = this.winner(property)
    if (source === undefined) return ''
    let value = declared(source, property)
    for (let turn = 0; turn < MAX_SUBSTITUTIONS && value.includes('var('); turn++) {
      value = value.replace(VARIABLE, (_, name: string, fallback = '?') => this.variable(name) ?? fallback.trim())
    }
    return value
  }

  /** A property's length; NaN if it isn't set, isn't a length, or comes from a rule that may not apply. */
  pixels(property: string): number {
    const source = this.winner(property)
    return source === undefined || source.unsure ? NaN : toPixels(this.value(property), this)
  }

  /** The declaration at fault, such as `.wrap { width: 960px }`. */
  blame(property: string): string {
    return `${this.winner(property)?.name} { ${property}: ${this.value(property)} }`
  }

  private winner(property: string): Source | undefined {
    const { sources } = this
    let normal: Source | undefined
    for (let at = 0; at < sources.length; at++) {
      const source = sources[at]!
      if (source.declarations.important?.[property] !== undefined) return source
      if (normal === undefined && source.declarations.normal[property] !== undefined) normal = source
    }
    return normal
  }

  private variable(name: string): string | undefined {
    for (let box: Box | null = this; box !== null; box = box.parent) {
      const source = box.winner(name)
      if (source !== undefined) return declared(source, name)
    }
    return undefined
  }

  private setFontSize(): void {
    const source = this.sources.length > 0 ? this.winner('font-size') : undefined
    const value = source === undefined ? BROWSER_FONT_SIZES.get(this.element.tag.name) : this.value('font-size')
    if (value === undefined) return
    const size = source?.unsure ? NaN : toFontSize(value, this)
    if (source !== undefined && size !== this.em) this.fontFrom = this
    this.em = size
    if (this.parent === null) this.rem = size
  }

  private hidesItself(): boolean {
    if (this.value('display') === 'none' || this.value('visibility') === 'hidden') return true
    // Text for screen readers only is clipped away, or put in a box of one pixel.
    return this.value('position') === 'absolute' && (this.value('clip').startsWith('rect') || this.pixels('width') <= 1)
  }
}

function declared({ declarations }: Source, property: string): string {
  return declarations.important?.[property] ?? declarations.normal[property]!
}
