/** The phone that CSS and `srcset` are read for, in CSS pixels. */
export const SCREEN = { width: 390, height: 844, density: 2 }

/** Yes, no, or null for "can't tell". */
export type Answer = boolean | null

const MAX_QUERY = 2000
const MEASURES = new Map([
  ['width', SCREEN.width],
  ['height', SCREEN.height],
  ['aspect-ratio', SCREEN.width / SCREEN.height],
  ['resolution', SCREEN.density],
  ['pixel-ratio', SCREEN.density],
])
const STATES = new Map([
  ['orientation', 'portrait'],
  ['hover', 'none'],
  ['any-hover', 'none'],
  ['pointer', 'coarse'],
  ['any-pointer', 'coarse'],
  ['prefers-color-scheme', 'light'],
  ['prefers-reduced-motion', 'no-preference'],
  ['prefers-contrast', 'no-preference'],
  ['forced-colors', 'none'],
  ['display-mode', 'browser'],
])
const UNITS = new Map([
  ['', 1],
  ['px', 1],
  ['em', 16],
  ['rem', 16],
  ['x', 1],
  ['dppx', 1],
  ['dpi', 1 / 96],
])

export function all(answers: Answer[]): Answer {
  return answers.includes(false) ? false : answers.includes(null) ? null : true
}

export function any(answers: Answer[]): Answer {
  return answers.includes(true) ? true : answers.includes(null) ? null : false
}

export function not(answer: Answer): Answer {
  return answer === null ? null : !answer
}

/** Whether a media query list holds on the phone. */
export function appliesOnPhone(media: string | null): Answer {
  if (media === null || media.trim() === '') return true
  if (media.length > MAX_QUERY) return null
  return any(media.toLowerCase().split(',').map(holds))
}

function holds(query: string): Answer {
  // Each innermost bracket is replaced by its answer until none is left.
  let rest = query
  for (let last = ''; rest !== last;) {
    last = rest
    rest = rest.replace(
      /\(([^()]*)\)/g,
      (_, inner: string) => ` #${inner.includes('#') ? combine(inner) : test(inner)} `,
    )
  }
  return combine(rest)
}

function combine(condition: string): Answer {
  const words = condition.trim().split(/\s+/)
  const answers = words
    .filter((word) => !/^(?:not|only|and|or)$/.test(word))
    .map((word) => (word === '#null' ? null : word === '#true' || word === 'screen' || word === 'all'))
  if (answers.length === 0) return false
  const answer = words.includes('or') ? any(answers) : all(answers)
  return words[0] === 'not' ? not(answer) : answer
}

function test(feature: string): Answer {
  if (/[<>=]/.test(feature)) return inRange(feature.split(/([<>]=?|=)/))
  const [name = '', value] = feature.split(':').map((part) => part.trim())
  const state = STATES.get(name)
  if (state !== undefined) return value === undefined ? state !== 'none' && state !== 'no-preference' : value === state
  if (value === undefined) return null
  const [, bound, measure = ''] = /^(?:-webkit-)?(?:(min|max)-)?(.*)$/.exec(name) ?? []
  return inRange([measure, bound === 'min' ? '>=' : bound === 'max' ? '<=' : '=', value])
}

/** Takes operands and operators in turn, as in `400px <= width < 700px`. */
function inRange(parts: string[]): Answer {
  const answers: Answer[] = []
  for (let at = 1; at < parts.length; at += 2) {
    const difference = amount(parts[at - 1]!) - amount(parts[at + 1]!)
    const sign = difference < 0 ? '<' : difference > 0 ? '>' : '='
    answers.push(Number.isNaN(difference) ? null : parts[at]!.includes(sign))
  }
  return all(answers)
}

function amount(operand: string): number {
  const text = operand.trim()
  const [, number, unit = '', divisor = '1'] = /^([\d.]+)([a-z]*)(?:\s*\/\s*([\d.]+))?$/.exec(text) ?? []
  if (number === undefined) return MEASURES.get(text.replace('device-', '')) ?? NaN
  return (Number(number) * (UNITS.get(unit) ?? NaN)) / Number(divisor)
}
