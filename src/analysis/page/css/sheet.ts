import type { Work } from '../../work'
import { all, type Answer, appliesOnPhone } from './media'

/** Where a rule stands. */
export interface Scope {
  /** Whether the conditions around it hold on the phone. */
  applies: Answer
  /** The name of its cascade layer, or `''`. */
  layer: string
  /** The selectors of the style rule that it is in, `@font-face`, or `''`. */
  selectors: string
}

export interface SheetListener {
  block(scope: Scope, declarations: string): void
  layer(name: string): void
  importsSheet(rule: string): void
}

const SLICE = 4 * 1024
const MAX_NESTING = 32
const MAX_SELECTORS = 8 * 1024
/** Runs up to a brace or a comment, over strings, escapes and `url(...)`. */
const RUN =
  /(?:[^{}"'/\\(]+|"(?:[^"\\\n]+|\\[^]){0,500}"?|'(?:[^'\\\n]+|\\[^]){0,500}'?|\\[^]?|\/(?!\*)|\((?:[^"'(){}\s]*\))?){0,500}/y
const SKIPPED: Scope = { applies: false, layer: '', selectors: '' }

/** Hands over each block of declarations that may apply on the phone. */
export function* readSheet(css: string, media: string | null, listener: SheetListener): Work<void> {
  const applies = appliesOnPhone(media)
  if (applies === false) return
  const reader = new SheetReader(css, { applies, layer: '', selectors: '' }, listener)
  while (reader.advance()) yield
}

class SheetReader {
  private position = 0
  /** The text since the last brace, without comments. */
  private pending = ''
  private depth = 0
  private readonly scopes: Scope[]

  constructor(
    private readonly css: string,
    top: Scope,
    private readonly listener: SheetListener,
  ) {
    this.scopes = [top]
  }

  advance(): boolean {
    const { css } = this
    const stop = Math.min(css.length, this.position + SLICE)
    let at = this.position
    while (at < stop) {
      RUN.lastIndex = at
      RUN.test(css)
      this.pending += css.slice(at, RUN.lastIndex)
      at = RUN.lastIndex
      const mark = css[at]
      if (mark === '{' || mark === '}') {
        if (mark === '{') this.open()
        else this.close()
        this.pending = ''
        at++
      } else if (css.startsWith('/*', at)) {
        const end = css.indexOf('*/', at + 2)
        at = end < 0 ? css.length : end + 2
      }
    }
    this.position = at
    if (at >= css.length) this.close()
    return at < css.length
  }

  private get scope(): Scope {
    return this.depth > MAX_NESTING ? SKIPPED : this.scopes[this.depth]!
  }

  private open(): void {
    const { scope, pending } = this
    const split = pending.lastIndexOf(';') + 1
    if (split > 0) this.statements(pending.slice(0, split))
    this.depth++
    if (this.depth > MAX_NESTING) return
    this.scopes[this.depth] = scope.applies === false ? SKIPPED : this.enter(scope, pending.slice(split).trim())
  }

  private close(): void {
    this.statements(this.pending)
    if (this.depth > 0) this.depth--
  }

  private statements(text: string): void {
    const { scope, listener } = this
    if (scope.applies === false) return
    if (scope.selectors !== '') return listener.block(scope, text)
    for (const rule of text.match(/@(?:import|layer)\b[^;]*/gi) ?? []) {
      if (/^@import/i.test(rule)) listener.importsSheet(rule)
      else for (const name of rule.slice('@layer'.length).split(',', 100)) listener.layer(name.trim())
    }
  }

  private enter(outer: Scope, written: string): Scope {
    if (written.length > MAX_SELECTORS) return SKIPPED
    const prelude = written[0] === '<' ? written.replace(/^<!--\s*/, '') : written
    if (prelude[0] !== '@') {
      const selectors = outer.selectors === '' ? prelude : nest(outer.selectors, prelude)
      return selectors === '' ? SKIPPED : { applies: outer.applies, layer: outer.layer, selectors }
    }
    const [, name = '', condition = ''] = /^@([\w-]*)\s*([^]*)/.exec(prelude.toLowerCase()) ?? []
    const within = (answer: Answer): Scope => ({ ...outer, applies: all([outer.applies, answer]) })
    switch (name) {
      case 'media':
        return within(appliesOnPhone(condition))
      case 'supports':
        return within(!/^\(?\s*not\b/.test(condition))
      case 'container':
      case 'scope':
        return within(null)
      case 'layer': {
        const layer = outer.layer || prelude.slice('@layer'.length).trim() || '(unnamed)'
        this.listener.layer(layer)
        return { ...outer, layer }
      }
      case 'font-face':
        return { ...outer, selectors: '@font-face' }
      default:
        return SKIPPED
    }
  }
}

/** The selectors of a nested rule, written out; `''` if they grow too long. */
function nest(outer: string, inner: string): string {
  const parts = splitSelectors(inner)
  if ((parts.length + inner.split('&').length) * outer.length > MAX_SELECTORS) return ''
  const parent = splitSelectors(outer).length > 1 ? `:is(${outer})` : outer
  return parts.map((part) => (part.includes('&') ? part.split('&').join(parent) : `${parent} ${part}`)).join(',')
}

export function splitSelectors(list: string): string[] {
  if (!/[([\\]/.test(list)) return list.split(',')
  const parts: string[] = []
  let depth = 0
  let start = 0
  for (const { 0: mark, index } of list.matchAll(/\\[^]|[()[\],]/g)) {
    if (mark === '(' || mark === '[') depth++
    else if (mark === ')' || mark === ']') depth--
    else if (mark === ',' && depth === 0) {
      parts.push(list.slice(start, index))
      start = index + 1
    }
  }
  return [...parts, list.slice(start)]
}
