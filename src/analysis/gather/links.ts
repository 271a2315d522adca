import type { Link, Sample } from '../evidence'
import type { LinkAddresses } from './addresses'
import { isChallenge, type Answer, type Failure } from './answer'
import { LIMITS } from './limits'
import { PLANS } from './plans'
import { takeSample } from './sample'
import type { Session } from './session'

const MAY_BE_REQUIRED = /site-?map|favicon|\b(?:feed|rss|atom)\b|\.(?:xml|txt|gz|ico)(?:\?|$)/i

const STATE_AFTER: Record<Failure, Link['state'] | null> = {
  redirects: 'broken',
  timeout: 'silent',
  network: 'silent',
  forbidden: 'unverified',
  skipped: null,
}

/** Null where the run ended before the link's turn. */
function stateOf(answer: Answer): Link['state'] | null {
  if ('failure' in answer) return STATE_AFTER[answer.failure]
  const { status, headers } = answer
  if (status < 400) return 'working'
  if (isChallenge(headers)) return 'unverified'
  if (status === 404 || status === 410 || status === 500) return 'broken'
  return status >= 502 && status < 600 ? 'silent' : 'unverified'
}

/** Many servers answer HEAD wrongly or not at all, so only GET can condemn a link. */
function deservesGet(answer: Answer): boolean {
  return 'failure' in answer ? answer.failure === 'network' || answer.failure === 'redirects' : answer.status >= 400
}

/** Checks the links, internal ones first. One that may be the sitemap or the icon waits for `required`'s answers. */
export function gatherLinks(
  session: Session,
  pageUrl: string,
  { internal, external }: LinkAddresses,
  required: Promise<unknown>,
): Promise<Sample<Link>> {
  return takeSample(internal.concat(external), LIMITS.links, async (url) => {
    if (MAY_BE_REQUIRED.test(url)) await required
    const byHead = await session.fetch(url, pageUrl, PLANS.linkByHead)
    const state = stateOf(deservesGet(byHead) ? await session.fetch(url, pageUrl, PLANS.linkByGet) : byHead)
    return state && { url, state }
  })
}
