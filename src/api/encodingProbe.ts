import type { PageRequest } from '../analysis/gather/fetcher'
import { resolveUrl } from '../analysis/url'
import { requestHeaders } from './fetcherOver'

function encodingOf(xhr: XMLHttpRequest, url: string): string | null {
  // XMLHttpRequest follows redirects by itself, and another page's answer says nothing about this one.
  if (!xhr.responseURL || resolveUrl(xhr.responseURL, url) !== resolveUrl(url, url)) return null
  // Nor does a plain error page, such as a rate limiter's answer to this second request.
  return xhr.getResponseHeader('content-encoding') ?? (xhr.status < 300 ? '' : null)
}

/**
 * Android's fetch decodes every body and strips `Content-Encoding`. Its XMLHttpRequest keeps the header as long as
 * `Accept-Encoding` is our own, so this asks once more that way and hangs up at the headers.
 */
export function probeEncoding({ url, method, accept, signal }: PageRequest): Promise<string | null> {
  if (signal.aborted) return Promise.resolve(null)
  return new Promise((resolve) => {
    const xhr = new XMLHttpRequest()
    const end = (encoding: string | null): void => {
      xhr.onreadystatechange = null
      xhr.abort()
      resolve(encoding)
    }
    xhr.open(method, url)
    xhr.withCredentials = false
    xhr.responseType = 'arraybuffer'
    const headers = { ...requestHeaders(accept), 'Accept-Encoding': 'gzip, br, zstd' }
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value)
    xhr.onreadystatechange = () => {
      if (xhr.readyState >= XMLHttpRequest.HEADERS_RECEIVED) end(encodingOf(xhr, url))
    }
    signal.addEventListener('abort', () => end(null))
    xhr.send()
  })
}
