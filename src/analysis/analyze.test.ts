import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  many,
  markup,
  onMockClock,
  ORIGIN,
  PAGE,
  redirect,
  run,
  SHELL,
  site,
  table,
} from '../../tests/support/cannedSite'
import { analyze } from './analyze'
import { cannedFetcher } from './gather/cannedFetcher'
import { SECTIONS } from './report'

const MB = 1024 * 1024
const notGreen = ({ checks }) =>
  checks.filter(({ status }) => status !== 'green').map((check) => `${check.checkKey} ${check.status}`)
const BUSY = { body: many(20, (n) => `<img src="/${n}.png"><a href="/${n}">a</a>`) }

test('a site that does everything right scores 100', async () => {
  const { report } = await run({ input: 'shop.example' })
  assert.deepEqual(notGreen(report), [])
  assert.equal(report.checks.length, 49)
  assert.deepEqual(
    report.sections,
    SECTIONS.map((section) => ({ section, score: 100 })),
  )
  assert.deepEqual(report, {
    ...report,
    status: 'done',
    score: 100,
    requestedUrl: ORIGIN,
    finalUrl: PAGE,
    httpStatus: 200,
    errorCode: null,
    title: 'Sourdough bread, baked fresh every morning',
  })
})

test('a missing viewport is one red check, not four', async () => {
  assert.deepEqual(notGreen((await run({ viewport: '' })).report), ['viewport red'])
})

for (const [name, changes, errorCode, httpStatus = null] of [
  ['no connection', { page: { error: 'network' } }, 'unreachable'],
  ['a cut page', { page: { error: 'cut' } }, 'unreachable'],
  [
    'a page shorter than declared',
    { headers: { 'content-encoding': undefined, 'content-length': '99999' } },
    'unreachable',
  ],
  ['silence', { page: { error: 'silence' } }, 'timeout'],
  ['a 500', { page: { status: 500 } }, 'serverError', 500],
  ['a PDF', { headers: { 'content-type': 'application/pdf' } }, 'notWebPage', 200],
  ['unlabelled JSON', { page: { headers: {}, body: '{}' } }, 'notWebPage', 200],
  ['a redirect loop', { page: redirect('/') }, 'tooManyRedirects'],
  [
    'six redirects',
    { input: `${ORIGIN}/0`, files: table(6, (n) => [`/${n}`, redirect(n < 5 ? `/${n + 1}` : '/')]) },
    'tooManyRedirects',
  ],
  ['a page over 10 MB', { page: { body: new Uint8Array(10 * MB + 1) } }, 'tooLarge', 200],
  [
    'a page declared over 10 MB',
    { page: { headers: { ...SHELL.headers, 'content-length': `${11 * MB}` } } },
    'tooLarge',
    200,
  ],
]) {
  test(`${name} fails as ${errorCode}`, async (t) => {
    const { report, requests } = await onMockClock(t, () => run(changes))
    assert.deepEqual(report, {
      ...report,
      status: 'failed',
      errorCode,
      httpStatus,
      score: null,
      checks: [],
      sections: [],
    })
    assert.ok(requests.every(({ signal }) => signal.aborted))
  })
}

for (const [name, changes] of [
  ['a page of exactly 10 MB', { page: { body: markup().padEnd(10 * MB) } }],
  ['XHTML', { headers: { 'content-type': 'Application/XHTML+XML; charset=utf-8' } }],
  ['unlabelled HTML', { headers: { 'content-type': undefined } }],
  ['an empty 404', { page: { status: 404, headers: {}, body: '' } }],
]) {
  test(`${name} is scored`, async () => assert.equal((await run(changes)).report.checks.length, 49))
}

test('an invalid address makes no request, and its password is not repeated', async () => {
  for (const input of [
    'https://name:s3cret@shop.example/',
    'name:s3cret@shop.example',
    'https://name:s3/cret@shop.example',
    'ｎ：s3cret＠shop.example',
  ]) {
    const { report, asked } = await run({ input })
    assert.equal(report.errorCode, 'invalidUrl')
    assert.deepEqual(asked, [])
    assert.doesNotMatch(JSON.stringify(report), /cret/)
  }
  assert.equal((await run({ input: 'ftp://shop.example' })).report.errorDetail, 'scheme')
})

test('only a local host typed without a scheme falls back to http', async () => {
  const outcome = async (input) => {
    const fetcher = cannedFetcher({}, ({ url }) => (url.startsWith('https') ? { error: 'network' } : SHELL))
    const { status, requestedUrl } = await analyze(input, { fetcher })
    return `${status} ${requestedUrl}`
  }
  assert.equal(await outcome('localhost:3000'), 'done http://localhost:3000')
  assert.equal(await outcome('https://localhost:3000'), 'failed https://localhost:3000')
  assert.equal(await outcome('shop.example'), 'failed https://shop.example')
})

test('progress passes through every section in order, and never goes back', async (t) => {
  const steps = []
  const fetcher = site({ ...BUSY, otherwise: { status: 404, delayMs: 100 } })
  await onMockClock(t, () => analyze(PAGE, { fetcher, onProgress: (step) => steps.push(step) }))
  const fractions = steps.map(({ fraction }) => fraction)
  assert.deepEqual([...new Set(steps.map(({ section }) => section))], SECTIONS)
  assert.deepEqual(
    fractions,
    [...fractions].sort((a, b) => a - b),
  )
  assert.deepEqual([fractions[0], fractions.at(-1)], [0, 1])
  assert.ok(new Set(fractions).size > 20)
})

for (const [moment, changes] of [
  ['the page is awaited', { page: { error: 'silence' } }],
  ['resources are awaited', { ...BUSY, otherwise: { error: 'silence' } }],
]) {
  test(`cancelling while ${moment} aborts every request at once, and nothing follows`, async (t) => {
    const fetcher = site(changes)
    const controller = new AbortController()
    const onProgress = t.mock.fn()
    const activity = () => [fetcher.requests.length, onProgress.mock.callCount()]
    await onMockClock(t, async () => {
      const running = analyze(PAGE, { fetcher, signal: controller.signal, onProgress })
      await new Promise((resume) => setTimeout(resume, 1000))
      const before = activity()
      controller.abort()
      assert.ok(fetcher.requests.every(({ signal }) => signal.aborted))
      const report = await running
      assert.deepEqual(report, { ...report, status: 'cancelled', score: null, errorCode: null, durationMs: 1000 })
      await new Promise((resume) => setTimeout(resume, 1000))
      assert.deepEqual(activity(), before)
    })
  })
}

test('a run that is cancelled before it starts makes no request', async () => {
  const fetcher = site()
  assert.equal((await analyze(PAGE, { fetcher, signal: AbortSignal.abort() })).status, 'cancelled')
  assert.deepEqual(fetcher.requests, [])
})
