import type { PageFetcher } from '../analysis/gather/fetcher'
import { BRIDGE_PATH, SITE_HEAD, type SiteHead } from './bridgeProtocol'
import { fetcherOver } from './fetcherOver'

export const pageFetcher: PageFetcher = fetcherOver(async (url, { method, headers, signal, credentials }) => {
  const body = JSON.stringify({ url, method, accept: headers.Accept })
  const response = await fetch(BRIDGE_PATH, { method: 'POST', body, signal, credentials })
  const encoded = response.headers.get(SITE_HEAD)
  if (!encoded) throw new Error(`The preview bridge answered ${response.status}`)
  const head: SiteHead = JSON.parse(decodeURIComponent(encoded))
  return { status: head.status, headers: new Headers(head.headers), body: response.body }
})
