import { summarize } from '../../src/assistant/summary'
import { i18n } from '../../src/i18n'
import { checkName, measuredLine } from '../../src/i18n/checkTexts'
import { run } from '../support/cannedSite'

/** The real analysis of a perfect site with these changes. */
export const reportOf = async (changes) => (await run(changes)).report

export function summaryOf(report, { previous = null, language = 'en' } = {}) {
  const t = i18n.getFixedT(language)
  return summarize({ report, previous }, { name: (key) => checkName(t, key), finding: (c) => measuredLine(t, c) })
}

export const NOINDEX = '<meta name="robots" content="noindex">'
export const blocking = (agent) => ({ '/robots.txt': { body: `User-agent: ${agent}\nDisallow: /\n` } })
