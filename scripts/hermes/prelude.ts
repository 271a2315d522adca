import './globals'

import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller'
import { URL, URLSearchParams } from 'whatwg-url-minimum'

// The VM runs timers in order and ignores their delay, so a timeout would fire at once. Long ones never fire here:
// the canned fetcher always answers.
const runSoon = setTimeout
const cancel = clearTimeout
const LONG_MS = 1000

Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  URL,
  URLSearchParams,
  setTimeout: (callback: () => void, delay = 0) => (delay < LONG_MS ? runSoon(callback, 0) : undefined),
  clearTimeout: (timer?: number) => timer !== undefined && cancel(timer),
})

// The phones' Hermes has this; the older VM doesn't.
Object.assign(Promise, {
  allSettled: (promises: unknown[]) =>
    Promise.all(
      promises.map((promise) =>
        Promise.resolve(promise).then(
          (value) => ({ status: 'fulfilled', value }),
          (reason: unknown) => ({ status: 'rejected', reason }),
        ),
      ),
    ),
})
