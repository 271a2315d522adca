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

/** Runs work in slices, handing the thread back between them. `checkpoint` may throw to abandon the work. */
export async function inSlices<T>(work: Work<T>, checkpoint: () => void): Promise<T> {
  let sliceStart = Date.now()
  let step = work.next()
  while (!step.done) {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise((resume) => setTimeout(resume, 0))
      checkpoint()
      sliceStart = Date.now()
    }
    step = work.next()
  }
  return step.value
}
