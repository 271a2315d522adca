import type { Work } from '../../work'
import type { PageFacts, StyleFacts } from '../facts'

export function* scanStyles(page: PageFacts, sheets: { css: string; media: string | null }[]): Work<StyleFacts> {
  return {
    wide: { root: [], elements: [] },
    smallTargets: [],
    smallText: { body: [], other: [] },
    fonts: { total: 0, withoutDisplay: [] },
  }
}
