/**
 * A long computation that can pause. It yields often (after a few milliseconds of work on a phone at most),
 * and whoever drives it decides when to let the screen breathe.
 */
export type Work<T> = Generator<void, T, void>

const SLICE_MS = 24

/** Runs work to its end without pausing. */
export function finish<T>(work: Work<T>): T {
  let step = work.next()
  while (!step.done) step = work.next()
  return step.value
}

/**
 * Makes a runner that hands the thread back between slices. All the work given to one runner shares a slice, however
 * much of it is under way. `checkpoint` may throw to abandon the work.
 */
export function createSlicer(checkpoint: () => void): <T>(work: Work<T>) => Promise<T> {
  let sliceStart = Date.now()
  let pause: Promise<void> | null = null
  const breathe = (): Promise<void> =>
    (pause ??= new Promise((resume) => {
      setTimeout(() => {
        pause = null
        sliceStart = Date.now()
        resume()
      }, 0)
    }))

  return async (work) => {
    for (;;) {
      checkpoint()
      const step = work.next()
      if (step.done) return step.value
      if (Date.now() - sliceStart >= SLICE_MS) await breathe()
    }
  }
}
