import type { CodeFile, Evidence, ImageFile, Sample } from '../evidence'
import { isMinified, registersServiceWorker, scanStyles, type PageFacts } from '../page'
import { appliesOnPhone } from '../page/css/media'
import { distinctUrls, type Resolved } from './addresses'
import { imageType, isFile, textOf } from './body'
import { LIMITS } from './limits'
import { fileSize, PLANS } from './plans'
import { takeSample } from './sample'
import type { Session } from './session'

async function readCode(
  session: Session,
  pageUrl: string,
  url: string,
  kind: 'stylesheet' | 'script',
): Promise<{ file: CodeFile; text: string } | null> {
  const answer = await session.fetch(url, pageUrl, PLANS[kind])
  if (!isFile(answer)) return null
  const bytes = answer.body.length
  // The same URL was asked for as another kind of resource, of which less is read.
  if (!answer.complete && bytes < LIMITS.codeBytes) return null
  const text = await session.compute(textOf(answer.body))
  const minified = await session.compute(isMinified(text))
  const registers = kind === 'script' && registersServiceWorker(text)
  return { file: { url, bytes, minified, registersServiceWorker: registers }, text }
}

export function gatherScripts(session: Session, pageUrl: string, scripts: Resolved): Promise<Sample<CodeFile>> {
  return takeSample(
    distinctUrls(scripts),
    LIMITS.filesOfAKind,
    async (url) => (await readCode(session, pageUrl, url, 'script'))?.file ?? null,
  )
}

/** Reads the linked stylesheets, and applies them to the page together with its own `<style>` elements. */
export async function gatherStyles(
  session: Session,
  pageUrl: string,
  page: PageFacts,
  linked: Resolved,
): Promise<Pick<Evidence, 'stylesheets' | 'styles' | 'unreadStyles'>> {
  const texts = new Map<string, string>()
  const stylesheets = await takeSample(distinctUrls(linked), LIMITS.filesOfAKind, async (url) => {
    const code = await readCode(session, pageUrl, url, 'stylesheet')
    if (code) texts.set(url, code.text)
    return code?.file ?? null
  })

  const unread = new Set<string>()
  // A file that is linked again counts at its last place only, as it does in the cascade.
  const sheets = new Map<unknown, { css: string; media: string | null }>()
  for (const style of page.styles) {
    if ('css' in style) {
      sheets.set(style, style)
      continue
    }
    const url = linked.get(style.href) ?? ''
    if (appliesOnPhone(style.media) === false) continue
    if (stylesheets.unread.includes(url)) unread.add(url)
    const css = texts.get(url)
    sheets.delete(url)
    if (css !== undefined) sheets.set(url, { css, media: style.media })
  }
  const styles = await session.compute(scanStyles(page, [...sheets.values()]))
  return { stylesheets, styles, unreadStyles: [...unread] }
}

export function gatherImages(session: Session, pageUrl: string, images: Resolved): Promise<Sample<ImageFile>> {
  return takeSample(distinctUrls(images), LIMITS.filesOfAKind, async (url) => {
    const answer = await session.fetch(url, pageUrl, PLANS.image)
    if (!isFile(answer)) return null
    return { url, bytes: fileSize(answer.headers) ?? answer.body.length, type: imageType(answer) }
  })
}
