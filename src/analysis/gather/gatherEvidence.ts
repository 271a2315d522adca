import type { Evidence } from '../evidence'
import { decodePage, readText, scanHtml } from '../page'
import type { ProgressReporter } from '../progress'
import type { Section } from '../report'
import { findFiles, findLinks } from './addresses'
import { gatherImages, gatherScripts, gatherStyles } from './files'
import { LIMITS } from './limits'
import { gatherLinks } from './links'
import type { FetchedPage } from './page'
import { PAGE_ACCEPT } from './plans'
import { gatherFavicon, gatherManifest, gatherRobots, gatherSitemap } from './required'
import type { Session } from './session'

/** The parts of the progress bar that stand for the page's arrival, for its scan, and for all other requests. */
const SHARE = { page: 0.1, scan: 0.05, requests: 0.8 }

async function gatherEncoding(session: Session, { url, headers, body }: FetchedPage): Promise<string | null> {
  const declared = headers['content-encoding'] ?? ''
  if (declared !== '' || body.length < LIMITS.tinyBytes) return declared
  return session.probeEncoding(url, PAGE_ACCEPT) ?? ''
}

/** Names each section in turn, for as long as something that it needs is under way. */
async function announce(report: ProgressReporter, stages: [Section, ...Promise<unknown>[]][]): Promise<void> {
  for (const [section, ...needs] of stages) {
    report({ section })
    await Promise.all(needs)
  }
}

/** Scans the page, asks for all that it names at once, and reads its text and CSS while the network works. */
export async function gatherEvidence(
  session: Session,
  fetched: FetchedPage,
  report: ProgressReporter,
): Promise<Evidence> {
  const { url, status, headers, httpVersion, via, body } = fetched
  report({ fraction: SHARE.page })
  const { text: html, charset } = await session.compute(decodePage(body, headers['content-type'] ?? null))
  const page = await session.compute(scanHtml(html))
  const files = await session.compute(findFiles(page, url))
  const { base } = files
  report({ fraction: SHARE.page + SHARE.scan })

  const robots = gatherRobots(session, url)
  const sitemap = robots.then((finding) => gatherSitemap(session, url, finding))
  const favicon = gatherFavicon(session, url, base, page.icons)
  const manifest = gatherManifest(session, url, base, page.manifest)
  const encoding = gatherEncoding(session, fetched)
  const css = gatherStyles(session, url, page, files)
  const scripts = gatherScripts(session, url, files.scripts)
  const images = gatherImages(session, url, files.images)
  const addresses = session.compute(findLinks(page, url, base))
  const links = addresses.then((found) => {
    session.onSettled = (share) => report({ fraction: SHARE.page + SHARE.scan + SHARE.requests * share })
    return gatherLinks(session, url, found, Promise.allSettled([sitemap, favicon]))
  })
  const text = addresses.then(() => session.compute(readText(page)))

  const announced = announce(report, [
    ['indexing', sitemap, favicon],
    ['optimization', css, scripts, images],
    ['server', encoding],
    ['content', links, text],
    ['mobile', manifest],
    ['ai'],
  ])
  // Awaited together, so that a closed session leaves no rejection unheard.
  await Promise.all([announced, sitemap, favicon, manifest, encoding, css, scripts, images, links, text])

  return {
    url,
    base,
    status,
    headers,
    httpVersion,
    redirects: via,
    bytes: body.length,
    encoding: await encoding,
    charset,
    page,
    text: await text,
    ...(await css),
    robots: await robots,
    sitemap: await sitemap,
    favicon: await favicon,
    manifest: await manifest,
    scripts: await scripts,
    images: await images,
    links: await links,
    internalLinks: (await addresses).internal.length,
  }
}
