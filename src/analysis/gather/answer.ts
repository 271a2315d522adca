import type { HeaderMap } from './fetcher'

/** `skipped`: the run's time or bytes ran out. `forbidden`: the address is not one that we request. */
export type Failure = 'timeout' | 'network' | 'redirects' | 'skipped' | 'forbidden'

export interface Reply {
  status: number
  headers: HeaderMap
  httpVersion?: string
  /** As much of the body as was wanted. */
  body: Uint8Array
  complete: boolean
}

export type Answer = Reply | { failure: Failure }

export function mediaType(headers: HeaderMap): string {
  return /^[^;,\s]*/.exec(headers['content-type']?.trim() ?? '')?.[0].toLowerCase() ?? ''
}

export function declaredLength(headers: HeaderMap): number | null {
  const digits = /^\d+/.exec(headers['content-length'] ?? '')
  return digits ? Number(digits[0]) : null
}

export function isEncoded(headers: HeaderMap): boolean {
  return (headers['content-encoding'] ?? 'identity') !== 'identity'
}

/** Whether a firewall says that it answered with a test for humans in place of the resource. */
export function isChallenge(headers: HeaderMap): boolean {
  const marks = [headers['cf-mitigated'], headers['x-vercel-mitigated'], headers['x-amzn-waf-action']]
  return marks.some((mark) => /challenge|captcha/i.test(mark ?? ''))
}

export function joinBytes(chunks: Uint8Array[]): Uint8Array {
  if (chunks.length === 1 && chunks[0]) return chunks[0]
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}
