import type { Failure } from './conversation'

const SILENCE_MS = 60_000

export interface Line {
  /** Aborted as soon as the exchange is over, for whatever reason. */
  signal: AbortSignal
  /** Restarts the clock. */
  heard(): void
}

/**
 * Runs an exchange until it ends, `stop` aborts or the other side falls silent. It doesn't wait for the exchange to
 * notice, since a read can hang on iOS, and takes any throw for a lost connection, since phones throw plain text.
 */
export function untilSilent<T>(exchange: (line: Line) => Promise<T>, stop?: AbortSignal): Promise<T | Failure> {
  return new Promise((resolve) => {
    const controller = new AbortController()
    let timer: ReturnType<typeof setTimeout> | undefined

    function end(outcome: T | Failure) {
      clearTimeout(timer)
      stop?.removeEventListener('abort', interrupt)
      resolve(outcome)
      controller.abort()
    }
    function interrupt() {
      end({ kind: 'interrupted' })
    }
    function heard() {
      clearTimeout(timer)
      if (!controller.signal.aborted) timer = setTimeout(() => end({ kind: 'stalled' }), SILENCE_MS)
    }

    if (stop?.aborted) return interrupt()
    stop?.addEventListener('abort', interrupt)
    heard()
    exchange({ signal: controller.signal, heard }).then(end, () => end({ kind: 'connection' }))
  })
}
