import { readDirectives } from './checks/directives'
import { crawlersAmong } from './crawlers'
import type { Evidence } from './evidence'
import { isChallenge } from './gather/answer'
import { NOTICES, type Notice } from './report'

const FEW_WORDS = 50
const CHALLENGE_WORDS = 200
/** The whole titles of the common firewalls' pages, which don't all mark themselves in a header. */
const CHALLENGE_TITLE =
  /^(?:just a moment|attention required! \| cloudflare|pardon our interruption|robot check|human verification|client challenge|vercel security checkpoint|ddos-guard|checking your browser.*|access to this page has been denied)[.…!]*$/i

/** What the user must know before the score, gravest first. */
export function noticesOf(evidence: Evidence): Notice[] {
  const { status, headers, page, text, robots } = evidence
  const challenge = isChallenge(headers) || (text.words < CHALLENGE_WORDS && CHALLENGE_TITLE.test(page.titles[0] ?? ''))
  const errorPage = !challenge && status >= 300
  const applies: Record<Notice, boolean> = {
    challenge,
    errorPage,
    // A challenge's own noindex and scripts say nothing about the page behind it.
    noindex: !challenge && readDirectives(evidence).noindex.length > 0,
    blockedSearch: crawlersAmong(robots.blocked, 'search').length > 0,
    blockedAi: crawlersAmong(robots.blocked, 'aiSearch').length > 0,
    needsJavaScript: !challenge && !errorPage && text.words < FEW_WORDS && page.scripts.length > 0,
  }
  return NOTICES.filter((notice) => applies[notice])
}
