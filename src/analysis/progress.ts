import type { Section } from './report'

export interface Progress {
  section: Section
  /** From 0 to 1. It never goes back. */
  fraction: number
}

export type ProgressReporter = (change: Partial<Progress>) => void

/** Passes each step forward on to `listener`, for as long as `isRunning`. */
export function progressReporter(listener: (progress: Progress) => void, isRunning: () => boolean): ProgressReporter {
  let last: Progress = { section: 'metadata', fraction: 0 }
  listener(last)
  return ({ section = last.section, fraction = 0 }) => {
    if (!isRunning() || (section === last.section && fraction <= last.fraction)) return
    last = { section, fraction: Math.max(fraction, last.fraction) }
    listener(last)
  }
}
