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
  // The clock may be set back while the work runs.
  const isSliceOver = (): boolean => Math.abs(Date.now() - sliceStart) >= SLICE_MS
  const breathe = async (): Promise<void> => {
    await new Promise((resume) => setTimeout(resume, 0))
    pause = null
    sliceStart = Date.now()
  }

  return async (work) => {
    for (;;) {
      while (isSliceOver()) await (pause ??= breathe())
      checkpoint()
      const step = work.next()
      if (step.done) return step.value
    }
  }
}
