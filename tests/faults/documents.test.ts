import assert from 'node:assert/strict'
import { test } from 'node:test'
import { analyze } from '../../src/analysis/analyze'
import { fetcherOver } from '../../src/api/fetcherOver'
import { noRequestLeftOpen } from '../support/expect'
import { serveDuring } from '../support/server'
import { serveFiles } from '../support/sites'
import { AWKWARD_SITES } from './documents'

const TYPES = { '/': 'text/html', '/a.css': 'text/css', '/robots.txt': 'text/plain' }

for (const [name, make] of Object.entries(AWKWARD_SITES)) {
  test(`a site of ${name} ends in a result`, { timeout: 70_000 }, async (t) => {
    const files = Object.entries(make(100_000)).map(([path, body]) => [path, { type: TYPES[path], body }])
    const site = await serveDuring(
      t,
      serveFiles(() => Object.fromEntries(files)),
    )
    const report = await analyze(site.url, { fetcher: fetcherOver(fetch) })
    assert.deepEqual([report.status, report.title, report.checks.length], ['done', 'Still read', 49])
    await noRequestLeftOpen(site)
  })
}
