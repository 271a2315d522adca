import type { HeaderMap, PageFetcher, PageRequest, PageResponse } from './fetcher'

export interface CannedResponse {
  status?: number
  headers?: HeaderMap
  body?: string | Uint8Array
  httpVersion?: string
  delayMs?: number
  /** `network` fails the request, `silence` never answers it, and `cut` fails after the body so far. */
  error?: 'network' | 'silence' | 'cut'
}

type Canned = CannedResponse | ((request: PageRequest) => CannedResponse)

export interface CannedFetcher extends PageFetcher {
  /** Every request made, in order. */
  requests: PageRequest[]
}

const CHUNK_BYTES = 65_536

/** A stand-in for the network that answers each URL from a table, and every other one with `otherwise`. */
export function cannedFetcher(table: Record<string, Canned>, otherwise: Canned = { status: 404 }): CannedFetcher {
  const requests: PageRequest[] = []
  return {
    requests,
    async send(request): Promise<PageResponse> {
      requests.push(request)
      const entry = table[request.url] ?? otherwise
      const canned = typeof entry === 'function' ? entry(request) : entry
      if (canned.delayMs) await new Promise((resume) => setTimeout(resume, canned.delayMs))
      if (canned.error === 'network') throw new Error('Network request failed')
      if (canned.error === 'silence') return new Promise(() => {})
      const body = request.method === 'HEAD' ? '' : (canned.body ?? '')
      const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : body
      let offset = 0
      return {
        status: canned.status ?? 200,
        headers: canned.headers ?? {},
        httpVersion: canned.httpVersion,
        async read() {
          if (offset < bytes.length) return bytes.subarray(offset, (offset += CHUNK_BYTES))
          if (canned.error === 'cut') throw new Error('Connection reset')
          return null
        },
      }
    },
  }
}
