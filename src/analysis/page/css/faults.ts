import { IN_BUTTON, IN_LABEL, IN_LINK } from '../html/context'
import { BLOCK, FIELD } from '../html/kinds'
import { keyword } from '../html/tags'
import type { Box } from './box'

const MAX_FIXED_WIDTH = 480
const MIN_TARGET = 24
const MIN_FONT_SIZE = 12
/** Media scale or scroll by themselves, and a table's cells give way to its width. */
const NEVER_TOO_WIDE = /^(?:img|picture|video|audio|iframe|canvas|object|embed|td|th|tr|col|colgroup)$/

/** The declaration that fixes a box wider than a phone, if one does. */
export function tooWide(box: Box, pageText: number): string | null {
  const property = box.pixels('min-width') > MAX_FIXED_WIDTH ? 'min-width' : 'width'
  if (!(box.pixels(property) > MAX_FIXED_WIDTH) || NEVER_TOO_WIDE.test(box.element.tag.name)) return null
  if (property === 'width' && (isCapped(box) || shrinksInRow(box))) return null
  return takesSize(box) && !isContained(box, pageText) ? box.blame(property) : null
}

function isCapped(box: Box): boolean {
  return !/^(?:|none|initial|unset)$/.test(box.value('max-width')) && !(box.pixels('max-width') > MAX_FIXED_WIDTH)
}

function shrinksInRow(box: Box): boolean {
  const { parent } = box
  if (parent === null || !parent.value('display').endsWith('flex') || isPositioned(box)) return false
  return !parent.value('flex-direction').startsWith('column') && box.value('flex-shrink') !== '0'
}

/** It is in a scrolling box, or in a clipping one that holds a small part of the page, such as a carousel. */
function isContained(box: Box, pageText: number): boolean {
  for (let outer = box.parent; outer !== null && outer.element.depth > 1; outer = outer.parent) {
    const overflow = outer.value('overflow-x')
    if (overflow === 'auto' || overflow === 'scroll') return true
    if ((overflow === 'hidden' || overflow === 'clip') && outer.text <= pageText / 2) return true
  }
  return false
}

function isPositioned(box: Box): boolean {
  return /absolute|fixed/.test(box.value('position'))
}

/** Width and height do nothing to an inline box. */
function takesSize(box: Box): boolean {
  const display = box.value('display')
  if (box.element.depth <= 1 || box.element.tag.kind & FIELD) return true
  if (display === '' ? box.element.tag.kind & BLOCK : display !== 'inline' && display !== 'contents') return true
  return isPositioned(box) || /left|right/.test(box.value('float')) || /flex|grid/.test(box.parent!.value('display'))
}

/** The declaration that makes a link, button or field too small for a finger, if one does. */
export function tooSmallToTap(box: Box, labelledIds: ReadonlySet<string | undefined>): string | null {
  const { tag, context } = box.element
  if (tag.kind & FIELD) {
    const type = keyword(tag, 'type')
    // A tap on its label works a checkbox too, and a slider's thumb is larger than its track.
    const labelled = (context & IN_LABEL) !== 0 || labelledIds.has(tag.attributes.id)
    if (type === 'hidden' || type === 'range' || (labelled && (type === 'checkbox' || type === 'radio'))) return null
  } else if (!(tag.context & (IN_LINK | IN_BUTTON))) return null
  const fault = tooShort(box, 'height', ['top', 'bottom']) ?? tooShort(box, 'width', ['left', 'right'])
  return fault !== null && takesSize(box) ? fault : null
}

function tooShort(box: Box, axis: string, sides: string[]): string | null {
  const size = box.pixels(axis)
  if (!(size > 1 && size < MIN_TARGET)) return null
  const extra = (property: string): number => (/^(?:|auto)$/.test(box.value(property)) ? 0 : box.pixels(property))
  const around = sides.reduce((sum, side) => sum + extra(`padding-${side}`) + extra('border-width'), 0)
  const inner = Math.max(size, extra(`min-${axis}`))
  return (isBorderBox(box) ? Math.max(inner, around) : inner + around) < MIN_TARGET ? box.blame(axis) : null
}

function isBorderBox(box: Box): boolean {
  let from = box
  while (from.parent !== null && from.value('box-sizing') === 'inherit') from = from.parent
  return from.value('box-sizing') === 'border-box'
}

/** A size of 0 or 1 hides text, and indices and footnote marks are small by nature. */
export function hasSmallText({ em, fontFrom }: Box): boolean {
  if (fontFrom === null || !(em > 1 && em < MIN_FONT_SIZE - 0.05)) return false
  return !/^su[bp]$/.test(fontFrom.element.tag.name)
}
