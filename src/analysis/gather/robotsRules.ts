import robotsParser from 'robots-parser'
import { CRAWLERS } from '../crawlers'
import { originOf } from '../url'
import type { Work } from '../work'

const NAMES = Object.values(CRAWLERS).flat()
const AGENTS = new Set(['*', ...NAMES.map((name) => name.toLowerCase())])
const RECORD = /^\s*(user-agent|allow|disallow|sitemap)\s*:([^#]*)/i
const LINES_PER_STEP = 256

/** Whether the plain start of a rule leaves it a chance to match. An escape in the path may stand for any letter. */
function mayMatch(rule: string, path: string): boolean {
  return path.includes('%') || path.startsWith(/^[\w/.-]*/.exec(rule)?.[0] ?? '')
}

/**
 * Cuts a file down to the agents that we ask about, once per group, and the rules that could match. The parser's
 * time is the product of the two.
 */
function* fold(text: string, path: string): Work<{ lines: string[]; agents: Set<string>; sitemaps: string[] }> {
  const lines: string[] = []
  const sitemaps: string[] = []
  const agents = new Set<string>()
  const group = new Set<string>()
  let inRules = false
  let count = 0
  for (const line of text.split(/[\r\n]+/)) {
    if (++count % LINES_PER_STEP === 0) yield
    const record = RECORD.exec(line)
    if (!record) continue
    const field = record[1]!.toLowerCase()
    const value = record[2]!.trim()
    if (field === 'sitemap') sitemaps.push(value)
    else if (field === 'user-agent') {
      if (inRules) group.clear()
      inRules = false
      const agent = /^(?:\*|[a-z_-]*)/.exec(value.toLowerCase())![0]
      if (!AGENTS.has(agent) || group.has(agent)) continue
      group.add(agent)
      agents.add(agent)
      lines.push(`user-agent: ${agent}`)
    } else {
      // An empty rule ends the group's agent lines, even if all of its real rules are dropped.
      if (!inRules && group.size > 0) lines.push('disallow:')
      inRules = true
      if (group.size > 0 && mayMatch(value, path)) lines.push(`${field}: ${value}`)
    }
  }
  return { lines, agents, sitemaps }
}

/** Which crawlers a robots.txt keeps from a page, and the sitemaps that it names. */
export function* readRobots(text: string, pageUrl: string): Work<{ blocked: string[]; sitemaps: string[] }> {
  const { lines, agents, sitemaps } = yield* fold(text, pageUrl.slice(originOf(pageUrl).length))
  const rules = robotsParser(pageUrl, lines.join('\n'))
  const blocked: string[] = []
  for (const name of NAMES) {
    yield
    // Applebot follows Googlebot's rules where it has none of its own.
    const agent = name === 'Applebot' && !agents.has('applebot') ? 'Googlebot' : name
    if (rules.isAllowed(pageUrl, agent) === false) blocked.push(name)
  }
  return { blocked, sitemaps: sitemaps.filter((sitemap) => sitemap !== '') }
}
