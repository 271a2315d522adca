import { resolveUrl } from '../url'
import { createSlicer } from '../work'
import { mayFollow } from './addressGuard'
import { declaredLength, isEncoded, joinBytes, type Answer, type Failure } from './answer'
import type { PageFetcher, PageResponse } from './fetcher'
import { LIMITS } from './limits'
import { createPool } from './pool'

/** The order in which waiting requests are sent. */
export const RANK = { required: 0, file: 1, link: 2 }

/** How to ask for one kind of resource. */
export interface Plan {
  rank: number
  method?: 'HEAD'
  accept: string
  /** How many bytes of this response are worth reading. Called once, when its headers arrive. */
  wanted(response: PageResponse, url: string): number
  /** Ends the reading early, once what has come is enough. */
  enough?(body: Uint8Array): boolean
}

/** An answer with the URL that gave it, and the URLs that redirected on the way. */
export type Arrival = Answer & { url: string; via: string[] }

const REDIRECTS = new Set([301, 302, 303, 307, 308])

function redirectOf(response: Pick<PageResponse, 'status' | 'headers'>): string | undefined {
  return REDIRECTS.has(response.status) ? response.headers.location : undefined
}

/** All requests of one run: it follows redirects, asks for no URL twice, and keeps the run within its limits. */
export class Session {
  private readonly pool = createPool(LIMITS.parallel)
  private readonly asked = new Map<string, Promise<Answer>>()
  private readonly inFlight = new Set<(failure: Failure) => void>()
  private readonly deadline = setTimeout(() => this.stopRequests(), LIMITS.runMs)
  private bytesRead = 0
  private stopped = false
  closed = false
  private settled = 0

  /** Runs pausable work, and abandons it when the session closes. */
  readonly compute = createSlicer(() => {
    if (this.closed) throw new Error('The analysis has ended')
  })

  /** Told, as each request ends, which share of those asked for so far have ended. */
  onSettled?: (share: number) => void

  constructor(private readonly fetcher: PageFetcher) {}

  /** Aborts every request and abandons every computation. */
  close(): void {
    this.closed = true
    clearTimeout(this.deadline)
    this.stopRequests()
  }

  /** Gets `url`, which the document at `from` names. */
  async fetch(url: string, from: string, plan: Plan): Promise<Arrival> {
    const via: string[] = []
    for (;;) {
      if (!mayFollow(from, url)) return { failure: 'forbidden', url: from, via }
      const answer = await this.hop(url, plan)
      const location = 'failure' in answer ? undefined : redirectOf(answer)
      if (!location) return { ...answer, url, via }
      via.push(url)
      if (via.length > LIMITS.redirects) return { failure: 'redirects', url, via }
      const next = resolveUrl(location, url)
      if (!next) return { failure: 'forbidden', url, via }
      from = url
      url = next
    }
  }

  /** The page's `Content-Encoding` on a platform that hides it; undefined on the others. */
  probeEncoding(url: string, accept: string): Promise<string | null> | undefined {
    const probe = this.fetcher.probeEncoding?.bind(this.fetcher)
    if (!probe) return undefined
    return this.guarded(RANK.required, (signal) => probe({ url, method: 'GET', accept, signal })).then((result) =>
      typeof result === 'string' ? result : null,
    )
  }

  private stopRequests(): void {
    this.stopped = true
    for (const end of this.inFlight) end('skipped')
  }

  private hop(url: string, plan: Plan): Promise<Answer> {
    const method = plan.method ?? 'GET'
    const earlier = this.asked.get(`GET ${url}`) ?? this.asked.get(`${method} ${url}`)
    if (earlier) return earlier
    const answer = this.guarded<Answer>(plan.rank, async (signal) => {
      if (plan.rank === RANK.file && this.isOverBudget(plan)) return { failure: 'skipped' }
      return this.receive(await this.fetcher.send({ url, method, accept: plan.accept, signal }), url, plan, signal)
    })
    this.asked.set(`${method} ${url}`, answer)
    void answer.then(() => {
      this.settled++
      this.onSettled?.(this.settled / this.asked.size)
    })
    return answer
  }

  /**
   * Runs a request in the pool, against our own timer. The phones have no timeouts, may hang in a read even after an
   * abort, and word their errors in the user's language, so nothing here waits for the platform or reads its errors.
   */
  private guarded<T>(rank: number, request: (signal: AbortSignal) => Promise<T>): Promise<T | { failure: Failure }> {
    return this.pool(rank, async () => {
      if (this.stopped) return { failure: 'skipped' }
      return new Promise<T | { failure: Failure }>((resolve) => {
        const controller = new AbortController()
        const settle = (result: T | { failure: Failure }): void => {
          clearTimeout(timer)
          this.inFlight.delete(end)
          resolve(result)
          controller.abort()
        }
        const end = (failure: Failure): void => settle({ failure })
        const timer = setTimeout(() => end('timeout'), LIMITS.requestMs)
        this.inFlight.add(end)
        request(controller.signal).then(settle, () => end('network'))
      })
    })
  }

  private isOverBudget(plan: Plan): boolean {
    return this.bytesRead >= LIMITS.runBytes - (plan.rank === RANK.required ? 0 : LIMITS.reservedBytes)
  }

  private async receive(response: PageResponse, url: string, plan: Plan, signal: AbortSignal): Promise<Answer> {
    const { status, headers, httpVersion } = response
    const wanted = redirectOf(response) ? 0 : plan.wanted(response, url)
    const chunks: Uint8Array[] = []
    let size = 0
    let complete = false
    while (size < wanted && !complete) {
      if (signal.aborted || this.isOverBudget(plan)) return { failure: 'skipped' }
      const chunk = await response.read()
      if (!chunk) complete = true
      else {
        chunks.push(chunk.length > wanted - size ? chunk.slice(0, wanted - size) : chunk)
        size += chunk.length
        this.bytesRead += chunk.length
        if (plan.enough?.(joinBytes(chunks))) break
      }
    }
    // Android can hand over a cut body as if it were whole.
    if (complete && !isEncoded(headers) && size < (declaredLength(headers) ?? 0)) return { failure: 'network' }
    return { status, headers, httpVersion, body: joinBytes(chunks), complete }
  }
}
