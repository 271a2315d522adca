export interface PageRequest {
  url: string
  method: 'GET' | 'HEAD'
  accept: string
  /** Aborted as soon as the engine is done with the request, however it ended. */
  signal: AbortSignal
}

/** Names are in lower case; repeated headers are joined with `", "`. */
export type HeaderMap = Record<string, string | undefined>

export interface PageResponse {
  status: number
  headers: HeaderMap
  /** Such as `'2'` or `'1.1'`, where the platform reports it. */
  httpVersion?: string
  /** The next piece of the decoded body, or null at its end. */
  read(): Promise<Uint8Array | null>
}

/** Makes single requests, with no cookies and no cache. Redirects, limits and timeouts are the engine's job. */
export interface PageFetcher {
  send(request: PageRequest): Promise<PageResponse>
  /**
   * Only where `send` hides `Content-Encoding`: asks for the URL again and gives that header, `''` if there is none,
   * or null if it can't tell.
   */
  probeEncoding?(request: PageRequest): Promise<string | null>
}
