import type { ErrorCode, ErrorDetail } from '../report'
import { originOf, resolveUrl } from '../url'
import { isLocalAddress } from './addressGuard'
import { mediaType, type Failure, type Reply } from './answer'
import { isHtml, isHtmlType } from './body'
import type { PageResponse } from './fetcher'
import { LIMITS } from './limits'
import { fileSize, PAGE_ACCEPT, PLANS } from './plans'
import { RANK, type Arrival, type Session } from './session'

export type FetchedPage = Reply & { url: string; via: string[] }

export interface PageFailure {
  errorCode: ErrorCode
  errorDetail?: ErrorDetail
}

const FAILURES: Record<Failure, PageFailure> = {
  timeout: { errorCode: 'timeout' },
  skipped: { errorCode: 'timeout' },
  network: { errorCode: 'unreachable' },
  redirects: { errorCode: 'tooManyRedirects' },
  forbidden: { errorCode: 'unreachable', errorDetail: 'refusedRedirect' },
}

export function robotsUrlOf(pageUrl: string): string {
  return `${originOf(pageUrl)}/robots.txt`
}

function refusalByHeaders({ status, headers }: Pick<PageResponse, 'status' | 'headers'>): ErrorCode | null {
  if (status >= 500) return 'serverError'
  if (mediaType(headers) !== '' && !isHtmlType(headers)) return 'notWebPage'
  return (fileSize(headers) ?? 0) > LIMITS.pageBytes ? 'tooLarge' : null
}

function request(session: Session, address: string): Promise<Arrival> {
  const start = resolveUrl(address, address) ?? address
  return session.fetch(start, start, {
    rank: RANK.required,
    accept: PAGE_ACCEPT,
    wanted(response, url) {
      if (refusalByHeaders(response)) return 0
      // The session keeps the answer, so robots.txt travels while the page's body does.
      void session.fetch(robotsUrlOf(url), url, PLANS.robots)
      return LIMITS.pageBytes + 1
    },
  })
}

/** Asks for the page. A local server that was named without a scheme is tried over http if https fails. */
export async function fetchPage(
  session: Session,
  { url, schemeAdded }: { url: string; schemeAdded: boolean },
): Promise<{ requestedUrl: string; arrival: Arrival }> {
  const arrival = await request(session, url)
  const noConnection = 'failure' in arrival && arrival.failure === 'network' && arrival.via.length === 0
  if (!noConnection || !schemeAdded || !isLocalAddress(url)) return { requestedUrl: url, arrival }
  const plainUrl = url.replace('https', 'http')
  return { requestedUrl: plainUrl, arrival: await request(session, plainUrl) }
}

/** The page, or the reason why there is none to analyze. */
export function acceptPage(arrival: Arrival): FetchedPage | PageFailure {
  if ('failure' in arrival) {
    const isTypedAddress = arrival.failure === 'forbidden' && arrival.via.length === 0
    return isTypedAddress ? { errorCode: 'invalidUrl', errorDetail: 'host' } : FAILURES[arrival.failure]
  }
  const errorCode = refusalByHeaders(arrival)
  if (errorCode) return { errorCode }
  const isPage = isHtmlType(arrival.headers) || arrival.body.length === 0 || isHtml(arrival)
  if (!isPage) return { errorCode: 'notWebPage' }
  return arrival.complete ? arrival : { errorCode: 'tooLarge' }
}
