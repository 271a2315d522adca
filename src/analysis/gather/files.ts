import type { CodeFile, Evidence, ImageFile, Sample } from '../evidence'
import { isMinified, registersServiceWorker, scanStyles, type PageFacts } from '../page'
import { appliesOnPhone } from '../page/css/media'
import { distinctUrls, type FileAddresses, type Resolved } from './addresses'
import { imageType, isFile, textOf } from './body'
import { importInliner, type SheetText } from './imports'
import { LIMITS } from './limits'
import { fileSize, PLANS } from './plans'
import { takeSample } from './sample'
import type { Session } from './session'

async function readCode(
  session: Session,
  from: string,
  url: string,
  kind: 'stylesheet' | 'script',
): Promise<(SheetText & { file: CodeFile }) | null> {
  const answer = await session.fetch(url, from, PLANS[kind])
  if (!isFile(answer)) return null
  const bytes = answer.body.length
  // The same URL was asked for as another kind of resource, of which less is read.
  if (!answer.complete && bytes < LIMITS.codeBytes) return null
  const text = await session.compute(textOf(answer.body))
  const minified = await session.compute(isMinified(text))
  const registers = kind === 'script' && registersServiceWorker(text)
  return { file: { url, bytes, minified, registersServiceWorker: registers }, text, base: answer.url }
}

export function gatherScripts(session: Session, pageUrl: string, scripts: Resolved): Promise<Sample<CodeFile>> {
  return takeSample(
    distinctUrls(scripts),
    LIMITS.filesOfAKind,
    async (url) => (await readCode(session, pageUrl, url, 'script'))?.file ?? null,
  )
}

/** Reads the linked and imported stylesheets, and applies them to the page together with its own `<style>` elements. */
export async function gatherStyles(
  session: Session,
  pageUrl: string,
  page: PageFacts,
  { base, stylesheets: linked }: FileAddresses,
): Promise<Pick<Evidence, 'stylesheets' | 'styles' | 'unreadStyles'>> {
  const urls = distinctUrls(linked)
  const unread = new Set<string>()
  const withImports = importInliner(new Set(urls), async (url, from) => {
    const code = await readCode(session, from, url, 'stylesheet')
    if (!code) unread.add(url)
    return code
  })
  const texts = new Map<string, SheetText>()
  const stylesheets = await takeSample(urls, LIMITS.filesOfAKind, async (url) => {
    const code = await readCode(session, pageUrl, url, 'stylesheet')
    if (code) texts.set(url, code)
    return code?.file ?? null
  })

  // A file that is linked again counts at its last place only, as it does in the cascade.
  const sheets = new Map<unknown, { sheet: SheetText; from: string; media: string | null }>()
  for (const style of page.styles) {
    const { media } = style
    if (appliesOnPhone(media) === false) continue
    if ('css' in style) {
      sheets.set(style, { sheet: { text: style.css, base }, from: pageUrl, media })
      continue
    }
    const url = linked.get(style.href) ?? ''
    if (stylesheets.unread.includes(url)) unread.add(url)
    const sheet = texts.get(url)
    sheets.delete(url)
    if (sheet) sheets.set(url, { sheet, from: sheet.base, media })
  }
  const whole = await Promise.all(
    [...sheets.values()].map(async ({ sheet, from, media }) => ({ css: await withImports(sheet, from), media })),
  )
  const styles = await session.compute(scanStyles(page, whole))
  return { stylesheets, styles, unreadStyles: [...unread] }
}

export function gatherImages(session: Session, pageUrl: string, images: Resolved): Promise<Sample<ImageFile>> {
  return takeSample(distinctUrls(images), LIMITS.filesOfAKind, async (url) => {
    const answer = await session.fetch(url, pageUrl, PLANS.image)
    if (!isFile(answer)) return null
    return { url, bytes: fileSize(answer.headers) ?? answer.body.length, type: imageType(answer) }
  })
}
