import type { PageFacts } from '../facts'
import { ARIA_HIDDEN, HIDDEN, IN_BUTTON, IN_LABEL } from './context'
import { FIELD } from './kinds'
import { describe, isFilled, keyword, type Tag, tokens } from './tags'
import { MAX_ELEMENTS, type PageElement } from './tree'

/** A button or a label: something that the text inside it names. */
interface Holder {
  hasText: boolean
}

interface Control extends Holder {
  tag: Tag
  label: Holder | null
}

/** Finds the visible buttons and fields, and what names each. */
export class Controls {
  private total = 0
  /** Those that no attribute of their own names. */
  private readonly doubtful: Control[] = []
  private readonly labelsById = new Map<string, Holder[]>()
  private button: Holder = { hasText: false }
  private label: Holder = { hasText: false }

  openLabel({ attributes }: Tag): void {
    this.label = { hasText: false }
    if (attributes.for === undefined) return
    const labels = this.labelsById.get(attributes.for)
    if (labels === undefined) this.labelsById.set(attributes.for, [this.label])
    else labels.push(this.label)
  }

  openControl({ tag, context, parent }: PageElement): void {
    if (tag.name === 'input' && keyword(tag, 'type') === 'hidden') return
    // What stands inside a button is part of that button.
    if (parent!.context & IN_BUTTON && !(tag.kind & FIELD)) return
    const control: Control = { tag, hasText: false, label: context & IN_LABEL ? this.label : null }
    if (!(parent!.context & IN_BUTTON)) this.button = control
    if (context & (HIDDEN | ARIA_HIDDEN) || this.total >= MAX_ELEMENTS) return
    this.total++
    if (!namesItself(tag)) this.doubtful.push(control)
  }

  /** Takes note of text, or of a text alternative, in a button or a label. */
  addText(context: number): void {
    if (context & IN_BUTTON && !(context & (HIDDEN | ARIA_HIDDEN))) this.button.hasText = true
    if (context & IN_LABEL) this.label.hasText = true
  }

  /** An element inside a button or a label may name it, as an icon's `alt` does. */
  addChild({ tag, context }: PageElement): void {
    if (isFilled(tag, 'alt') || hasOwnLabel(tag) || isFilled(tag, 'aria-labelledby')) this.addText(context)
  }

  labelledIds(): string[] {
    return [...this.labelsById].filter(([, labels]) => labels.some((label) => label.hasText)).map(([id]) => id)
  }

  result({ elements, labelledIds }: PageFacts): PageFacts['controls'] {
    const labelled = new Set<string | undefined>(labelledIds)
    let ids: Set<string | undefined> | undefined
    const exists = (id: string): boolean => (ids ??= new Set(elements.map(({ tag }) => tag.attributes.id))).has(id)
    const unlabeled = this.doubtful.filter(
      ({ tag: { attributes }, hasText, label }) =>
        !hasText &&
        !label?.hasText &&
        !labelled.has(attributes.id) &&
        !tokens(attributes['aria-labelledby']).some(exists),
    )
    return { total: this.total, unlabeled: unlabeled.map(({ tag }) => describe(tag)) }
  }
}

function hasOwnLabel(tag: Tag): boolean {
  return isFilled(tag, 'aria-label') || isFilled(tag, 'title')
}

function namesItself(tag: Tag): boolean {
  if (hasOwnLabel(tag) || isFilled(tag, 'placeholder')) return true
  if (tag.name !== 'input') return false
  const type = keyword(tag, 'type')
  // Without a value, the browser writes "Submit" or "Reset" on the button.
  if (type === 'submit' || type === 'reset') return tag.attributes.value === undefined || isFilled(tag, 'value')
  return (
    (type === 'image' && isFilled(tag, 'alt')) || ((type === 'button' || type === 'image') && isFilled(tag, 'value'))
  )
}
