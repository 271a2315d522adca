import assert from 'node:assert/strict'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, before, test } from 'node:test'
import { reportsIn, runAnalyze } from '../../tests/support/cli'
import { serveDuring } from '../../tests/support/server'
import { startGoodSite, startSloppySite } from '../../tests/support/sites'

let good, sloppy
before(async () => ([good, sloppy] = await Promise.all([startGoodSite(), startSloppySite()])))
after(() => Promise.all([good.close(), sloppy.close()]))

const keysWith = (report, status) =>
  report.checks.filter((check) => check.status === status).map((check) => check.checkKey)

test('a site that does everything right scores 100', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'certificate-'))
  t.after(() => rmSync(folder, { recursive: true }))
  writeFileSync(join(folder, 'site.pem'), good.certificate)
  const { code, stdout } = await runAnalyze(['--json', good.url], { NODE_EXTRA_CA_CERTS: join(folder, 'site.pem') })
  const [report] = reportsIn(stdout)
  assert.deepEqual([...keysWith(report, 'orange'), ...keysWith(report, 'red'), ...report.notices], [])
  assert.deepEqual([code, report.score, report.checks.length, report.sections.length], [0, 100, 49, 7])
})

test('a site whose certificate isn’t trusted is unreachable', async () => {
  const [report] = reportsIn((await runAnalyze(['--json', good.url])).stdout)
  assert.deepEqual([report.status, report.errorCode, report.score], ['failed', 'unreachable', null])
})

test('a sloppy site gets the colours that it deserves', async () => {
  const [report] = reportsIn((await runAnalyze(['--json', sloppy.url])).stdout)
  const words = (list) => list.trim().split(/\s+/)
  assert.deepEqual(
    keysWith(report, 'red'),
    words(`metaDescription canonical htmlLang charset robotsReachable sitemap favicon imageWeight imageFormats
      https hsts csp contentTypeOptions keyPhraseInDescription wordCount brokenLinks imageAlt viewport
      landmarks imageDimensions jsonLdPresent`),
  )
  assert.deepEqual(
    keysWith(report, 'orange'),
    words(`titleLength openGraph cssMinified jsMinified httpVersion singleH1 headingOrder headingParagraphs
      keyPhraseInTitle keyPhraseInH1 fixedWidth fontSize manifest serviceWorker labeledControls jsonLdValid`),
  )
})

test('--json prints one line for each URL, in order, and exits with 1 if any failed', async () => {
  const { code, stdout, stderr } = await runAnalyze([
    `${sloppy.url}/about`,
    'not a url',
    '--json',
    `${sloppy.url}/app.js`,
  ])
  const reports = reportsIn(stdout)
  assert.deepEqual(
    reports.map(({ status, errorCode }) => `${status} ${errorCode}`),
    ['done null', 'failed invalidUrl', 'failed notWebPage'],
  )
  assert.deepEqual([code, stderr], [1, ''])
  assert.equal(reports[0].finalUrl, `${sloppy.url}/about`)
  assert.deepEqual(Object.keys(reports[0].checks[0]).sort(), [
    'checkKey',
    'measured',
    'messageKey',
    'section',
    'status',
    'weight',
  ])
  assert.equal(reports[0].checks[0].measured.title, 'About')
})

test('the readable report has the score, every check in words, the offenders and the failures', async () => {
  const { stdout } = await runAnalyze([sloppy.url, `${sloppy.url}/app.js`, 'ftp://site.example'])
  assert.match(stdout, /^Score \d+ of 100 \(red\)/m)
  assert.equal(stdout.match(/^ {2}(green|orange|red) +\S.*: \S/gm).length, 49)
  assert.match(stdout, /^ {2}red +Meta description/m)
  assert.match(stdout, /^ +http\S+\/old-menu/m)
  assert.match(stdout, /^Failed \(notWebPage\): \w+ /m)
  assert.match(stdout, /^Failed \(invalidUrl\): .*http/m)
  assert.doesNotMatch(stdout, /\{\{|(checks|sections|notices|errors|errorDetails)\.\w/)
})

test('a page’s control characters never reach the terminal', async (t) => {
  const title = 'a\x1b[2Jb\x07c\x9bd\u202ee'
  const site = await serveDuring(t, (_, response) => {
    response
      .writeHead(200, { 'content-type': 'text/html; charset=utf-8' })
      .end(`<title>${title}</title><h3>${title}</h3>`)
  })
  const [readable, json] = await Promise.all([runAnalyze([site.url]), runAnalyze(['--json', site.url])])
  assert.match(readable.stdout, /^a ?\[2Jb ?c ?d ?e$/m)
  assert.doesNotMatch((readable.stdout + json.stdout).replaceAll('\n', ''), /[\p{Cc}\u202e]/u)
  assert.equal(reportsIn(json.stdout)[0].status, 'done')
})

test('a site with very long headers can be read', async (t) => {
  const policy = `default-src ${'a.example '.repeat(4000)}`
  const site = await serveDuring(t, (_, response) => {
    response.writeHead(200, { 'content-type': 'text/html', 'content-security-policy': policy }).end('<title>a</title>')
  })
  assert.ok(keysWith(reportsIn((await runAnalyze(['--json', site.url])).stdout)[0], 'green').includes('csp'))
})

test('a wrong call gets the usage, and exit code 2', async () => {
  for (const args of [[], ['--jsno', sloppy.url]]) {
    const { code, stdout, stderr } = await runAnalyze(args)
    assert.deepEqual([code, stdout], [2, ''])
    assert.match(stderr, /^Usage: /)
  }
  assert.equal((await runAnalyze(['--help'])).code, 0)
})
