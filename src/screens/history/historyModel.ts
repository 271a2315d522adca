import type { TargetGroup } from '../../stores/targetGroups'

/** Lower case, without accents and with full-width letters folded. Japanese voicing marks are kept. */
function fold(text: string): string {
  const lower = text.toLowerCase()
  if (!/[^\0-\x7f]/.test(lower)) return lower
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
}

const searchTexts = new WeakMap<TargetGroup, string>()

function searchText(group: TargetGroup): string {
  let text = searchTexts.get(group)
  if (text === undefined) {
    const titles = new Set(group.runs.map((run) => run.title))
    text = fold([group.target.normalizedUrl, group.target.displayName, ...titles].join('\n'))
    searchTexts.set(group, text)
  }
  return text
}

/** The Targets whose URL or titles hold every word of the query. */
export function searchTargets(groups: TargetGroup[], query: string): TargetGroup[] {
  const words = fold(query)
    .split(/\s+/)
    // A pasted address finds its Target, whose key has no trailing slash.
    .map((word) => word.replace(/(.)\/$/, '$1'))
    .filter(Boolean)
  return groups.filter((group) => words.every((word) => searchText(group).includes(word)))
}

/** The latest score's change since the scored run before it. */
export function latestChange({ scored: [latest, previous] }: TargetGroup): number | null {
  return latest && previous ? latest.score - previous.score : null
}
