import type { Finding, ManifestFinding, RobotsFinding } from '../evidence'
import { parseJson } from '../json'
import { originOf, resolveUrl } from '../url'
import { isChallenge, type Answer, type Reply } from './answer'
import { isFile, openingOf, textOf } from './body'
import { LIMITS } from './limits'
import { robotsUrlOf } from './page'
import { PLANS } from './plans'
import { readRobots } from './robotsRules'
import type { Plan, Session } from './session'

const SITEMAP_START = /^(?:<(?:\w+:)?(?:urlset|sitemapindex|rss|feed)[\s/>]|\x1f\x8b|https?:\/\/\S+[ \t]*(?:[\r\n]|$))/i
const FILLED_DATA_URL = /^data:[^,]*,[\s=]*[^\s=]/i
const REFUSALS = [401, 403, 429]

function findingOf(url: string, answer: Answer, fits: (reply: Reply) => boolean = () => true): Finding {
  // Crawlers take a file behind too many redirects for a missing one.
  if ('failure' in answer) return { state: answer.failure === 'redirects' ? 'invalid' : 'unreachable', url }
  const { status, headers } = answer
  if (REFUSALS.includes(status) || isChallenge(headers)) return { state: 'refused', url, status }
  if (status === 200) return { state: isFile(answer) && fits(answer) ? 'found' : 'invalid', url, status }
  return { state: status >= 500 ? 'unreachable' : 'missing', url, status }
}

interface Search {
  /** The addresses that the site gives, and what they resolve against. */
  declared: string[]
  base: string
  conventionalPath: string
  plan: Plan
  fits(reply: Reply): boolean
}

/** Tries the declared addresses and then the conventional one. Failing all, it reports a refusal, or else the first. */
async function search(session: Session, pageUrl: string, wanted: Search): Promise<Finding> {
  const declared = [...new Set(wanted.declared)].slice(0, LIMITS.candidates)
  const urls = declared.flatMap((href) => resolveUrl(href, wanted.base) ?? [])
  const failures: Finding[] = []
  for (const url of new Set([...urls, originOf(pageUrl) + wanted.conventionalPath])) {
    const finding = findingOf(url, await session.fetch(url, pageUrl, wanted.plan), wanted.fits)
    if (finding.state === 'found') return finding
    failures.push(finding)
  }
  return failures.find(({ state }) => state === 'refused') ?? failures[0]!
}

export async function gatherRobots(session: Session, pageUrl: string): Promise<RobotsFinding> {
  const url = robotsUrlOf(pageUrl)
  const answer = await session.fetch(url, pageUrl, PLANS.robots)
  const finding = findingOf(url, answer)
  if (!isFile(answer)) return { ...finding, blocked: [], sitemaps: [] }
  const text = await session.compute(textOf(answer.body))
  // The last line of a file that was cut at the limit may be half a rule, which would block more than the whole.
  const whole = answer.complete ? text : text.slice(0, Math.max(text.lastIndexOf('\n'), text.lastIndexOf('\r'), 0))
  return { ...finding, ...(await session.compute(readRobots(whole, pageUrl))) }
}

export function gatherSitemap(session: Session, pageUrl: string, robots: RobotsFinding): Promise<Finding> {
  return search(session, pageUrl, {
    declared: robots.sitemaps,
    base: robots.url,
    conventionalPath: '/sitemap.xml',
    plan: PLANS.sitemap,
    fits: ({ body }) => SITEMAP_START.test(openingOf(body)),
  })
}

export async function gatherFavicon(
  session: Session,
  pageUrl: string,
  base: string,
  icons: string[],
): Promise<Finding> {
  const embedded = icons.find((href) => FILLED_DATA_URL.test(href))
  if (embedded) return { state: 'found', url: embedded }
  return search(session, pageUrl, {
    declared: icons,
    base,
    conventionalPath: '/favicon.ico',
    plan: PLANS.icon,
    fits: ({ body }) => body.length > 0,
  })
}

export async function gatherManifest(
  session: Session,
  pageUrl: string,
  base: string,
  href: string | null,
): Promise<ManifestFinding | null> {
  if (href === null) return null
  if (/^data:/i.test(href)) return { state: 'embedded' }
  const url = resolveUrl(href, base)
  if (!url) return { state: 'invalid', url: href }
  const answer = await session.fetch(url, pageUrl, PLANS.manifest)
  if (!isFile(answer)) return findingOf(url, answer)
  const manifest = parseJson(await session.compute(textOf(answer.body)))
  if (typeof manifest !== 'object' || manifest === null || Array.isArray(manifest)) return { state: 'invalid', url }
  const { name, short_name: shortName } = manifest as Record<string, unknown>
  const names = [name, shortName].filter((value) => typeof value === 'string')
  return { state: 'found', url, name: names.find((value) => value.trim() !== '') }
}
