import { declaredLength, isEncoded } from './answer'
import { openingOf } from './body'
import type { HeaderMap } from './fetcher'
import { LIMITS } from './limits'
import { RANK, type Plan } from './session'

export const PAGE_ACCEPT = 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8'

/** The size of a file, where the headers give it. */
export function fileSize(headers: HeaderMap): number | null {
  return isEncoded(headers) ? null : declaredLength(headers)
}

function filePlan(rank: number, accept: string, bytes: number): Plan {
  return { rank, accept, wanted: ({ status }) => (status === 200 ? bytes : 0) }
}

/** A first tag or a first line tells what a file is. */
function showsItsKind(body: Uint8Array): boolean {
  return /^(?:<(?:!doctype\s+)?[\w:]+[\s>]|[^<].*[\r\n]|\x1f\x8b)/i.test(openingOf(body))
}

const image: Plan = {
  rank: RANK.file,
  accept: 'image/avif,image/webp,image/svg+xml,image/*,*/*;q=0.8',
  wanted: ({ status, headers }) =>
    status !== 200 ? 0 : fileSize(headers) === null ? LIMITS.imageBytes : LIMITS.tinyBytes,
}

const linkByGet: Plan = { rank: RANK.link, accept: PAGE_ACCEPT, wanted: () => 0 }

export const PLANS = {
  robots: filePlan(RANK.required, 'text/plain,*/*;q=0.8', LIMITS.robotsBytes),
  sitemap: {
    ...filePlan(RANK.required, 'application/xml,text/xml,*/*;q=0.8', LIMITS.openingBytes),
    enough: showsItsKind,
  },
  // An icon is read as far as an image is, because the page may show the same file.
  icon: { ...image, rank: RANK.required },
  manifest: filePlan(RANK.required, 'application/manifest+json,application/json,*/*;q=0.8', LIMITS.manifestBytes),
  stylesheet: filePlan(RANK.file, 'text/css,*/*;q=0.1', LIMITS.codeBytes),
  script: filePlan(RANK.file, '*/*', LIMITS.codeBytes),
  image,
  linkByHead: { ...linkByGet, method: 'HEAD' },
  linkByGet,
} satisfies Record<string, Plan>
