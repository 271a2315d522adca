import assert from 'node:assert/strict'
import { test } from 'node:test'

import { offendersOf } from '../../src/analysis/report'
import { PAGE, run } from '../support/cannedSite'
import { missingValues } from '../support/checkCases'
import { loadCorpus } from './corpus'

/** Model-labelled from each page's markup: `checkKey: 'status message'`. */
const READINGS = {
  'de-auto-presse': { viewport: 'orange noZoom', landmarks: 'orange noMain', lazyImages: 'red some' },
  'de-beltz-shop': { singleH1: 'orange several', jsCount: 'orange many', jsonLdPresent: 'orange microdata' },
  'de-hundeverein': { viewport: 'red missing', fixedWidth: 'orange elements', imageAlt: 'red some' },
  'de-next2games': { viewport: 'orange unfit', fixedWidth: 'red page', headingOrder: 'orange noHeadings' },
  'de-tour-magazin': { jsonLdValid: 'red invalid', labeledControls: 'red some' },
  'en-trinidadexpress': { titlePresent: 'orange several', jsCount: 'red many' },
  'en-whatwg-parsing': { fontDisplay: 'red some', wordCount: 'green ok' },
  'es-laprensagrafica': { singleH1: 'orange several', keyPhraseInTitle: 'green ok' },
  'fr-cuisineaz': { keyPhraseInTitle: 'green ok', keyPhraseInH1: 'green ok', landmarks: 'green ok' },
  'it-lastampa': { viewport: 'orange noZoom', jsonLdPresent: 'red missing' },
  'ja-afpbb': { keyPhraseInTitle: 'green ok', wordCount: 'green ok' },
  'ko-kcna': { wordCount: 'red few', landmarks: 'red missing' },
  'pt-tudoreceitas': { keyPhraseInTitle: 'green ok', imageAlt: 'orange some' },
}

for (const { name, bytes, contentType, seen } of loadCorpus()) {
  test(`${name} gets the verdicts that follow from what Chromium sees`, async () => {
    const url = /^https?:/.test(seen.canonical ?? '') ? new URL(seen.canonical).href.split('#')[0] : PAGE
    const { report, checks } = await run({ url, page: { headers: { 'content-type': contentType }, body: bytes } })
    const isRed = (key) => checks[key].status === 'red'

    assert.equal(report.checks.length, 49)
    assert.deepEqual(
      ['titlePresent', 'metaDescription', 'canonical', 'htmlLang', 'viewport', 'metaRobots'].map(isRed),
      [!seen.title, !seen.description, !seen.canonical, !seen.lang, !seen.viewport, seen.noindex],
    )
    if (url !== PAGE) assert.equal(checks.canonical.messageKey, 'ok')
    assert.equal(report.notices.includes('noindex'), seen.noindex)
    assert.equal(checks.openGraph.status === 'green', seen.ogTitle && seen.ogDescription && seen.ogImage)
    assert.equal(checks.manifest.messageKey !== 'notLinked', seen.manifest)
    assert.equal(checks.jsonLdPresent.measured.count, seen.jsonLdBlocks)
    assert.equal(checks.jsonLdValid.measured.invalid, seen.jsonLdInvalid)
    assert.equal(checks.singleH1.measured.count, seen.headings.filter((level) => level === 1).length)

    for (const [key, verdict] of Object.entries(READINGS[name] ?? {})) {
      assert.equal(`${checks[key].status} ${checks[key].messageKey}`, verdict, key)
    }
    for (const check of report.checks) {
      const offenders = offendersOf(check)
      assert.deepEqual(missingValues(check), [], check.checkKey)
      assert.ok(offenders.length <= 5 && offenders.every((text) => text !== '' && text.length <= 200), check.checkKey)
      assert.doesNotMatch(JSON.stringify(check.measured), /<\/\w|;base64,/)
    }
  })
}
