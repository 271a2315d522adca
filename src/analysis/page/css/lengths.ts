import { SCREEN } from './media'

export const DEFAULT_FONT_SIZE = 16

/** The font sizes that `em` and `rem` stand for. */
export interface FontSizes {
  em: number
  rem: number
}

const FIXED_UNITS = new Map([
  ['px', 1],
  ['pt', 4 / 3],
  ['pc', 16],
  ['in', 96],
  ['cm', 96 / 2.54],
  ['mm', 96 / 25.4],
  ['vw', SCREEN.width / 100],
  ['vh', SCREEN.height / 100],
])
const FONT_KEYWORDS = new Map([
  ['xx-small', '9px'],
  ['x-small', '10px'],
  ['small', '13px'],
  ['medium', '16px'],
  ['initial', '16px'],
  ['large', '18px'],
  ['x-large', '24px'],
  ['xx-large', '32px'],
  ['smaller', '0.833em'],
  ['larger', '1.2em'],
  ['inherit', '1em'],
  ['unset', '1em'],
])
const DIMENSION = /^(-?[\d.]+)([a-z]*)$/

/** A length in pixels. It is NaN, and so never at fault, if it depends on layout or we can't work it out. */
export function toPixels(value: string, fonts: FontSizes): number {
  const [, number, unit = ''] = DIMENSION.exec(value) ?? []
  if (number === undefined) return value.startsWith('calc(') ? calculate(value.slice(5, -1), fonts) : NaN
  if (Number(number) === 0) return 0
  return Number(number) * (unit === 'em' || unit === 'rem' ? fonts[unit] : (FIXED_UNITS.get(unit) ?? NaN))
}

export function toFontSize(value: string, inherited: FontSizes): number {
  if (value.endsWith('%')) return (parseFloat(value) / 100) * inherited.em
  return toPixels(FONT_KEYWORDS.get(value) ?? value, inherited)
}

/** Sums of products, such as `.25rem * 4 + 2px`. */
function calculate(sum: string, fonts: FontSizes): number {
  const factor = (text: string): number => (Number.isNaN(Number(text)) ? toPixels(text.trim(), fonts) : Number(text))
  return sum
    .replace(/\s-\s/g, ' + -1*')
    .split(/\s\+\s/)
    .reduce((total, term) => total + term.split('*').reduce((product, text) => product * factor(text), 1), 0)
}
