import { namesDeviceFiles } from '../analysis/gather/addressGuard'
import type { HeaderMap, PageFetcher, PageRequest } from '../analysis/gather/fetcher'

const USER_AGENT =
  'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36 ' +
  'WebSEOAnalyzer/1.0'

export type RequestHeaders = { Accept: string; 'Cache-Control': string; 'User-Agent': string }

/** The part of `fetch` that the phones, Node and the preview have in common. */
export type FetchFunction = (
  url: string,
  init: Pick<PageRequest, 'method' | 'signal'> & { headers: RequestHeaders; redirect: 'manual'; credentials: 'omit' },
) => Promise<Pick<Response, 'status' | 'headers' | 'body'>>

/** The phones ignore fetch's `cache` option, so only the header keeps Reanalyze from seeing the old page. */
export function requestHeaders(accept: string): RequestHeaders {
  return { Accept: accept, 'Cache-Control': 'no-cache, no-store', 'User-Agent': USER_AGENT }
}

/** Headers are read as Latin-1, but a server that leaves a redirect's address unescaped means UTF-8. */
function escapeUtf8Bytes(location: string): string {
  return location.replace(/[\xc2-\xf4][\x80-\xbf]+/g, (bytes) =>
    Array.from(bytes, (byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`).join(''),
  )
}

function headerMap(headers: Headers): HeaderMap {
  const map: HeaderMap = {}
  headers.forEach((value, name) => {
    if (name !== 'set-cookie') map[name] = name === 'location' ? escapeUtf8Bytes(value) : value
  })
  return map
}

export function fetcherOver(fetch: FetchFunction): PageFetcher {
  return {
    async send({ url, method, accept, signal }) {
      if (!/^https?:\/\//.test(url) || namesDeviceFiles(url)) throw new Error('Not a web address')
      const headers = requestHeaders(accept)
      const response = await fetch(url, { method, headers, signal, redirect: 'manual', credentials: 'omit' })
      // The reader is never cancelled: on the phones only the signal stops a download.
      const reader = response.body?.getReader()
      return {
        status: response.status,
        headers: headerMap(response.headers),
        read: async () => (await reader?.read())?.value ?? null,
      }
    },
  }
}
