import assert from 'node:assert/strict'

import { runOnHermes } from '../../scripts/hermes/run'
import { verdicts } from './verdicts'

/** Analyzes sites on Hermes and on Node, requires the same 49 verdicts for each, and returns the reports. */
export async function analyzeOnBoth(sites) {
  const latin1 = (body) => Buffer.from(body ?? '').toString('latin1')
  const input = sites.map((site) => ({ ...site, page: latin1(site.page), css: latin1(site.css) }))
  const onHermes = await runOnHermes('tests/hermes/verdicts.ts', 'verdicts', input)
  const onNode = await verdicts(input)
  onNode.forEach((report, at) => {
    assert.equal(report.checks.length, 49)
    assert.deepEqual(onHermes[at], report)
  })
  return onHermes
}
