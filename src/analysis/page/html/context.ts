/** What an element passes on to everything inside it, as bits. */
export const HIDDEN = 1 << 0
/** In `<template>`, `<svg>` or `<math>`: it counts for nothing. */
export const INERT = 1 << 1
export const IN_TEMPLATE = 1 << 2
/** In `nav`, `aside`, or the page's own `header` or `footer`. */
export const AROUND_MAIN_TEXT = 1 << 3
export const IN_SECTION = 1 << 4
export const IN_MAIN = 1 << 5
export const IN_ARTICLE = 1 << 6
export const IN_LINK = 1 << 7
export const IN_HEADING = 1 << 8
export const IN_BUTTON = 1 << 9
export const IN_LABEL = 1 << 10
export const IN_PARAGRAPH = 1 << 11
/** Text that nobody reads as part of the page: a list's options, a player's fallback, a reading aid. */
export const UNREAD = 1 << 12
/** Left out of the accessibility tree. */
export const ARIA_HIDDEN = 1 << 13

export type Attributes = Record<string, string | undefined>

const BY_NAME = new Map<string, number>([
  ['template', INERT | IN_TEMPLATE],
  ['svg', INERT],
  ['math', INERT],
  ['nav', AROUND_MAIN_TEXT | IN_SECTION],
  ['aside', AROUND_MAIN_TEXT | IN_SECTION],
  ['section', IN_SECTION],
  ['main', IN_MAIN | IN_SECTION],
  ['article', IN_ARTICLE | IN_SECTION],
  ['button', IN_BUTTON],
  ['label', IN_LABEL],
  ['p', IN_PARAGRAPH],
  ['datalist', HIDDEN],
  ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((name): [string, number] => [name, IN_HEADING]),
  ...['select', 'video', 'audio', 'canvas', 'object', 'rt', 'rp'].map((name): [string, number] => [name, UNREAD]),
])

const BY_ROLE = new Map<string, number>([
  ['navigation', AROUND_MAIN_TEXT],
  ['complementary', AROUND_MAIN_TEXT],
  ['banner', AROUND_MAIN_TEXT],
  ['contentinfo', AROUND_MAIN_TEXT],
  ['main', IN_MAIN | IN_SECTION],
  ['article', IN_ARTICLE | IN_SECTION],
  ...['button', 'checkbox', 'radio', 'switch'].map((role): [string, number] => [role, IN_BUTTON]),
])

const HIDING_STYLE = /(?:^|[;\s])(?:display\s*:\s*none|visibility\s*:\s*hidden)/i

/** The bits that a start tag adds, wherever it stands. */
export function ownContext(name: string, role: string, attributes: Attributes): number {
  let context = BY_NAME.get(name) ?? 0
  if (role !== '') context |= BY_ROLE.get(role) ?? 0
  if (name === 'a' && attributes.href !== undefined) context |= IN_LINK
  if (name === 'dialog' && attributes.open === undefined) context |= HIDDEN
  if (attributes.hidden !== undefined && attributes.hidden.toLowerCase() !== 'until-found') context |= HIDDEN
  if (attributes.style !== undefined && HIDING_STYLE.test(attributes.style)) context |= HIDDEN
  if (attributes['aria-hidden']?.toLowerCase() === 'true' || attributes.inert !== undefined) context |= ARIA_HIDDEN
  return context
}

export function contextInside(outer: number, name: string, own: number): number {
  // A `<main>` is the main text even where an unclosed header or menu has swallowed it.
  if (own & IN_MAIN) return (outer | own) & ~AROUND_MAIN_TEXT
  if ((name === 'header' || name === 'footer') && !(outer & IN_SECTION)) return outer | own | AROUND_MAIN_TEXT
  return outer | own
}
