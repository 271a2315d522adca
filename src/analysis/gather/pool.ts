export type Pool = <T>(rank: number, task: () => Promise<T>) => Promise<T>

/** Runs at most `size` tasks at once: the lowest rank first, and within a rank in order of arrival. */
export function createPool(size: number): Pool {
  const waiting: { rank: number; start: () => void }[] = []
  let free = size
  return async (rank, task) => {
    if (free > 0) free--
    else {
      await new Promise<void>((start) => {
        const later = waiting.findIndex((other) => other.rank > rank)
        waiting.splice(later < 0 ? waiting.length : later, 0, { rank, start })
      })
    }
    try {
      return await task()
    } finally {
      const next = waiting.shift()
      if (next) next.start()
      else free++
    }
  }
}
