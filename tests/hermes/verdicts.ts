import { analyzeSite } from '../../scripts/hermes/cannedSite'

/** Analyzes each page and returns its report without the clock's fields. A page is a string of one character per byte. */
export async function verdicts(sites) {
  const bytesOf = (text) => {
    const bytes = new Uint8Array(text.length)
    for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at)
    return bytes
  }
  const reports = []
  for (const { page, css = '', ...site } of sites) {
    const { startedAt, durationMs, ...report } = await analyzeSite({ ...site, page: bytesOf(page), css: bytesOf(css) })
    reports.push(report)
  }
  return JSON.parse(JSON.stringify(reports))
}
