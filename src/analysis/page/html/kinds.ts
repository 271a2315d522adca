/** How the HTML standard parses and shows an element, as bits. */
export const VOID = 1 << 0
/** Its content is text up to its own end tag. */
export const RAW_TEXT = 1 << 1
/** It ends a word and a block of text. */
export const BLOCK = 1 << 2
/** An inline element's end tag doesn't close it. */
export const SPECIAL = 1 << 3
/** No end tag inside it closes an element outside it. */
export const SCOPE = 1 << 4
export const FORMATTING = 1 << 5
export const CLOSES_PARAGRAPH = 1 << 6
/** Its start tag may close an open element other than a paragraph. */
export const CLOSES_PEER = 1 << 7
export const TABLE_PART = 1 << 8
/** Its start tag ends an unclosed `<svg>` or `<math>`. */
export const LEAVES_FOREIGN = 1 << 9
export const HEADING = 1 << 10
/** Its tags open and close nothing: `html` and `body` are always there, and `head` makes no difference. */
export const FRAME = 1 << 11
/** A new list item looks through it for an open one to close. */
export const ITEM_WRAPPER = 1 << 12
/** A form field, by its name or by its role. */
export const FIELD = 1 << 13

const HEADINGS = 'h1 h2 h3 h4 h5 h6'
const TABLE_PARTS = 'caption colgroup col tbody thead tfoot tr td th'
const CONTAINERS = `address article aside blockquote center dd details dir div dl dt fieldset figcaption figure footer form
  header hgroup hr li listing main menu nav ol p pre search section summary table ul xmp plaintext ${HEADINGS}`

const NAMES: [number, string][] = [
  [VOID, 'area base basefont bgsound br col embed frame hr img input keygen link meta param source track wbr'],
  [RAW_TEXT, 'script style title textarea noscript iframe noembed noframes xmp plaintext'],
  [BLOCK, `${CONTAINERS} ${TABLE_PARTS} dialog legend br img input button select textarea iframe video audio svg`],
  [SPECIAL, `${CONTAINERS} ${TABLE_PARTS} dialog applet button marquee object select template html body`],
  [SCOPE, 'applet caption html marquee object table td template th'],
  [FORMATTING, 'a b big code em font i nobr s small strike strong tt u'],
  [CLOSES_PARAGRAPH, `${CONTAINERS} dialog`],
  [CLOSES_PEER, `a button dd dt li input select textarea option optgroup rp rt table ${HEADINGS}`],
  [TABLE_PART, TABLE_PARTS],
  [
    LEAVES_FOREIGN,
    `b big blockquote body br center code dd div dl dt em embed head hr i img li listing menu meta nobr ol p pre ruby s
    small span strong strike sub sup table tt u ul var ${HEADINGS}`,
  ],
  [HEADING, HEADINGS],
  [FIELD, 'input select textarea'],
  [FRAME, 'html head body frameset'],
  [ITEM_WRAPPER, 'address div p dialog'],
]

const KINDS = new Map<string, number>()
for (const [bit, names] of NAMES) {
  for (const name of names.split(/\s+/)) KINDS.set(name, (KINDS.get(name) ?? 0) | bit)
}

const FIELD_ROLE = /^(?:textbox|searchbox|combobox|slider|spinbutton)$/

export function kindOf(name: string, role: string): number {
  return (KINDS.get(name) ?? 0) | (role !== '' && FIELD_ROLE.test(role) ? FIELD : 0)
}
