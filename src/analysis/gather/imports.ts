import { appliesOnPhone } from '../page/css/media'
import { resolveUrl } from '../url'
import { KB, LIMITS } from './limits'

/** A stylesheet's text, and the URL that its own references resolve against. */
export interface SheetText {
  text: string
  base: string
}

interface ImportRule {
  start: number
  end: number
  href: string
  conditions: string
}

/** Imports count only at the top of a sheet, so no more of it is searched. */
const HEAD_LENGTH = 64 * KB
const BEFORE_IMPORTS = /\s+|\/\*[^]*?\*\/|<!--|@(?:charset|layer)\b[^;{]*;/iy
const IMPORT = /@import\s*(?:url\(\s*)?(?:"([^"]*)"|'([^']*)'|([^\s"')]+))\s*\)?([^;{]*);?/iy
const CONDITIONS = /^\s*(layer(?:\(([^)]*)\))?)?\s*(?:supports\((?:[^()]|\([^()]*\))*\))?([^]*)/i

function importRules(css: string): ImportRule[] {
  const head = css.slice(0, HEAD_LENGTH)
  const rules: ImportRule[] = []
  for (let start = 0; rules.length < LIMITS.filesOfAKind;) {
    BEFORE_IMPORTS.lastIndex = IMPORT.lastIndex = start
    if (BEFORE_IMPORTS.test(head)) {
      start = BEFORE_IMPORTS.lastIndex
      continue
    }
    const match = IMPORT.exec(head)
    if (!match) break
    rules.push({
      start,
      end: IMPORT.lastIndex,
      href: match[1] ?? match[2] ?? match[3] ?? '',
      conditions: match[4] ?? '',
    })
    start = IMPORT.lastIndex
  }
  return rules
}

/**
 * Makes a function that puts imported sheets in the place of their `@import` rules. `asked` holds the page's
 * stylesheets so far: each file is used once, and imports count towards the limit of files.
 */
export function importInliner(
  asked: Set<string>,
  read: (url: string, from: string) => Promise<SheetText | null>,
): (sheet: SheetText, from: string) => Promise<string> {
  async function replacement({ href, conditions }: ImportRule, base: string, from: string): Promise<string | null> {
    const [, layer, layerName = '', media = ''] = CONDITIONS.exec(conditions) ?? []
    const url = resolveUrl(href, base)
    if (!url || asked.has(url) || appliesOnPhone(media) === false) return ''
    if (asked.size >= LIMITS.filesOfAKind) return null
    asked.add(url)
    const sheet = await read(url, from)
    if (!sheet) return null
    const css = await inline(sheet, sheet.base)
    const layered = layer ? `@layer ${layerName}{${css}}` : css
    return media.trim() ? `@media ${media}{${layered}}` : layered
  }

  async function inline({ text, base }: SheetText, from: string): Promise<string> {
    const rules = importRules(text)
    const texts = await Promise.all(rules.map((rule) => replacement(rule, base, from)))
    // A rule that stays tells the scanner that it hasn't seen every sheet.
    return rules.reduceRight(
      (css, { start, end }, at) => css.slice(0, start) + (texts[at] ?? text.slice(start, end)) + css.slice(end),
      text,
    )
  }

  return inline
}
