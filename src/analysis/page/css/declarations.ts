/** Values by longhand property, in lower case. */
type Values = Record<string, string | undefined>

export interface Declarations {
  normal: Values
  important: Values | null
}

const PROPERTY = String.raw`--[\w-]+|(?:min-|max-)?(?:width|height)|font(?:-size)?|padding(?:-[a-z-]+)?|border(?:-width)?|display|visibility|position|float|overflow(?:-x)?|box-sizing|flex(?:-shrink|-direction)?|clip(?:-path)?`
const DECLARATION = new RegExp(String.raw`(?:^|;)\s*(${PROPERTY})\s*:([^;]*)`, 'g')
const MAX_VALUE = 300
const FONT_SIZE = /(?:^|\s)([\d.]+(?:px|pt|r?em|%)|(?:xx?-)?(?:small|large)|medium|smaller|larger|inherit|0)(?=[\s/]|$)/
const SIDES = ['top', 'right', 'bottom', 'left']
const LOGICAL_SIDES = new Map([
  ['padding', SIDES],
  ['padding-block', ['top', 'bottom']],
  ['padding-inline', ['left', 'right']],
  ['padding-block-start', ['top']],
  ['padding-block-end', ['bottom']],
  ['padding-inline-start', ['left']],
  ['padding-inline-end', ['right']],
])

/** The declarations of a block that bear on size and visibility, or null if it has none. */
export function readDeclarations(block: string): Declarations | null {
  const text = block.toLowerCase()
  let found: Declarations | null = null
  DECLARATION.lastIndex = 0
  for (let match = DECLARATION.exec(text); match !== null; match = DECLARATION.exec(text)) {
    if (match[2]!.length > MAX_VALUE) continue
    const [value = '', flag] = match[2]!.split('!')
    found ??= { normal: {}, important: null }
    expand(flag === undefined ? found.normal : (found.important ??= {}), match[1]!, value.trim())
  }
  return found
}

function expand(into: Values, property: string, value: string): void {
  const sides = LOGICAL_SIDES.get(property)
  if (sides !== undefined) {
    const parts = value.match(/(?:[^\s(]|\((?:[^()]|\([^()]*\))*\))+/g) ?? []
    sides.forEach((side, at) => (into[`padding-${side}`] = parts[at] ?? parts[at - 2] ?? parts[0]))
  } else if (property === 'font') into['font-size'] = FONT_SIZE.exec(value)?.[1] ?? 'medium'
  else if (property === 'border') into['border-width'] = /[\d.]+px/.exec(value)?.[0] ?? '0'
  else if (property === 'overflow') into['overflow-x'] = value.split(' ')[0]
  else if (property === 'flex') into['flex-shrink'] = /^none|^\S+\s+0(?:\s|$)/.test(value) ? '0' : '1'
  else into[property] = value
}
