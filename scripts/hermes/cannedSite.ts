import { analyze } from '../../src/analysis/analyze'
import { cannedFetcher, type CannedFetcher } from '../../src/analysis/gather/cannedFetcher'
import type { Report } from '../../src/analysis/report'

export interface CannedSite {
  /** The address as typed. The first request is answered with the page, wherever it goes. */
  address: string
  page: Uint8Array
  contentType: string
  /** The answer to each request for a stylesheet. */
  css?: Uint8Array
}

export function siteFetcher({ page, contentType, css }: CannedSite): CannedFetcher {
  const fetcher: CannedFetcher = cannedFetcher({}, ({ url }) => {
    if (fetcher.requests.length === 1) return { headers: { 'content-type': contentType }, body: page }
    return css && url.includes('.css') ? { headers: { 'content-type': 'text/css' }, body: css } : { status: 404 }
  })
  return fetcher
}

export function analyzeSite(site: CannedSite): Promise<Report> {
  return analyze(site.address, { fetcher: siteFetcher(site) })
}
