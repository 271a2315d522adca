import type { CheckResult } from '../analysis/report'

/** A reply names a check as the Markdown link `[name](check:key)`. */
export const CHECK_SCHEME = 'check:'

export type LinkTarget = { kind: 'check'; check: CheckResult } | { kind: 'web'; url: string } | { kind: 'text' }

/** An address with a user name is refused: `https://bank.example@other.example` is not where it seems to be. */
const WEB_ADDRESS = /^https?:\/\/[^\s/\\?#@]+(?:[/?#]\S*)?$/i

/** What a link in a reply may do: open one of this run's checks, offer a web address, or be plain text. */
export function linkTarget(href: string, checks: CheckResult[]): LinkTarget {
  const check = checks.find(({ checkKey }) => href === CHECK_SCHEME + checkKey)
  if (check) return { kind: 'check', check }
  return WEB_ADDRESS.test(href) ? { kind: 'web', url: href } : { kind: 'text' }
}

const CODE = /(`{3,}|~{3,})[^]*?(?:\1|$)|`[^`\n]*`/.source
const CHECK_LINK = /\[((?:[^[\]\n]|\[[^[\]\n]*\])*)\]\(check:[^\s)]*(?:\)|$)/.source
const CODE_OR_CHECK_LINK = new RegExp(`${CODE}|${CHECK_LINK}`, 'g')

/** A reply as it is copied: check links, which mean nothing outside the app, become their names. Code is untouched. */
export function forPasting(reply: string): string {
  return reply.replace(CODE_OR_CHECK_LINK, (whole, _fence, name?: string) => name ?? whole).trim()
}
