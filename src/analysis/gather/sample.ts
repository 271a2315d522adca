import type { Sample } from '../evidence'

/** Asks for the first `limit` URLs at once. `read` gives null for one that couldn't be had. */
export async function takeSample<Item>(
  urls: string[],
  limit: number,
  read: (url: string) => Promise<Item | null>,
): Promise<Sample<Item>> {
  const asked = urls.slice(0, limit)
  const items = await Promise.all(asked.map(read))
  return {
    found: urls.length,
    read: items.filter((item) => item !== null),
    unread: asked.filter((_, index) => items[index] === null),
  }
}
