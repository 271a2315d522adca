import assert from 'node:assert/strict'
import { test } from 'node:test'

import { checksOf, image, many, onMockClock, PAGE, redirect, run, site } from '../../../tests/support/cannedSite'
import { analyze } from '../analyze'

const KB = 1024
const MB = 1024 * KB
const tags = (count) =>
  many(count, (n) => `<link rel="stylesheet" href="/${n}.css"><script src="/${n}.js"></script><img src="/${n}.png">`)

/** Runs an analysis, and counts the bytes read of each path and the most requests open at once. */
async function watch(changes) {
  const fetcher = site(changes)
  const read = {}
  let mostOpen = 0
  const send = async (request) => {
    const sending = fetcher.send(request)
    mostOpen = Math.max(mostOpen, fetcher.requests.filter(({ signal }) => !signal.aborted).length)
    const response = await sending
    const path = new URL(request.url).pathname
    const counted = (chunk) => ((read[path] = (read[path] ?? 0) + (chunk?.length ?? 0)), chunk)
    return { ...response, read: () => response.read().then(counted) }
  }
  const report = await analyze(PAGE, { fetcher: { send } })
  return { report, read, mostOpen }
}

test('required resources go first, then files, then internal links, then the rest', async () => {
  const { asked } = await run({
    nav: '<a href="https://other.example/">a</a><a href="/about">b</a>',
    body: tags(1),
    otherwise: {},
  })
  assert.deepEqual(
    asked.filter((request) => request !== 'GET /sitemap.xml'),
    [
      ...['/', '/robots.txt', '/favicon.ico', '/app.webmanifest', '/0.css', '/0.js', '/0.png'].map(
        (path) => `GET ${path}`,
      ),
      'HEAD /about',
      'HEAD https://other.example/',
    ],
  )
})

test('a sitemap named late passes the requests that wait', async (t) => {
  const files = { '/robots.txt': { body: 'Sitemap: /map.xml', delayMs: 150 } }
  const { asked } = await onMockClock(t, () => run({ body: tags(20), files, otherwise: { delayMs: 100 } }))
  assert.ok(asked.indexOf('GET /map.xml') < asked.indexOf('GET /19.css'))
})

test('six requests run at once, and no more', async (t) => {
  const { mostOpen } = await onMockClock(t, () => watch({ body: tags(10), otherwise: { delayMs: 100 } }))
  assert.equal(mostOpen, 6)
})

test('30 files of each kind and 50 links are asked for', async () => {
  const { asked } = await run({ body: tags(40), nav: many(60, (n) => `<a href="/${n}.html">a</a>`), otherwise: {} })
  const counts = ['css', 'js', 'png', 'html'].map((kind) => asked.filter((request) => request.endsWith(kind)).length)
  assert.deepEqual(counts, [30, 30, 30, 50])
})

test('no URL is asked for twice', async (t) => {
  const hrefs = [
    '/',
    '/about',
    '/about#a',
    '/old',
    '/0.png',
    '/0.css',
    '/robots.txt',
    '/sitemap.xml',
    '/favicon.ico',
    '/feed',
  ]
  const { asked } = await onMockClock(t, () =>
    run({
      head: '<link rel="icon" href="/0.png">',
      body: tags(1) + tags(1),
      nav: hrefs.map((href) => `<a href="${href}">a</a>`).join(''),
      files: {
        '/old': redirect('/about'),
        '/0.png': image(9),
        '/robots.txt': { body: 'Sitemap: /feed', delayMs: 100 },
      },
      otherwise: {},
    }),
  )
  const paths = asked.map((request) => request.split(' ')[1])
  assert.deepEqual(paths, [...new Set(paths)])
})

test('a link that times out is not tried again, and takes 10 s', async (t) => {
  const { asked, report, checks } = await onMockClock(t, () => run({ files: { '/about': { error: 'silence' } } }))
  assert.deepEqual(
    asked.filter((request) => request.endsWith('/about')),
    ['HEAD /about'],
  )
  assert.equal(checks.brokenLinks.messageKey, 'silent')
  assert.equal(report.durationMs, 10_000)
})

test('after 60 s the run finishes with what it has, and nothing is red for it', async (t) => {
  const { report, checks, requests } = await onMockClock(t, () =>
    run({
      body: many(30, (n) => `<script src="/${n}.js"></script><img src="/${n}.svg" alt="" width="9" height="9">`),
      otherwise: { error: 'silence' },
    }),
  )
  assert.equal(report.durationMs, 60_000)
  assert.deepEqual(
    report.checks.filter(({ status }) => status === 'red'),
    [],
  )
  assert.deepEqual([checks.imageWeight.messageKey, checks.brokenLinks.messageKey], ['unknown', 'unknown'])
  assert.ok(requests.every(({ signal }) => signal.aborted))
})

test('each resource is read only as far as its checks need', async () => {
  const { read } = await watch({
    body: `${tags(1)}<img src="/sized.png">`,
    files: {
      '/0.js': { body: 'a'.repeat(3 * MB) },
      '/0.png': image(MB),
      '/sized.png': image(MB, 'image/png', { 'content-length': `${MB}` }),
      '/sitemap.xml': { body: '<urlset>'.padEnd(MB) },
      '/about': ({ method }) => (method === 'HEAD' ? { status: 405 } : { body: 'a'.repeat(MB) }),
    },
  })
  const paths = ['/0.js', '/0.png', '/sized.png', '/sitemap.xml', '/about']
  assert.deepEqual(
    paths.map((path) => read[path]),
    [2 * MB, 256 * KB, 64 * KB, 64 * KB, undefined],
  )
})

test('a run stops reading at 30 MB, and still has its required resources and links', async () => {
  const body = new Uint8Array(2 * MB).fill(97)
  const { read, report } = await watch({
    body: many(30, (n) => `<script src="/${n}.js"></script>`),
    otherwise: { body },
  })
  const total = Object.values(read).reduce((sum, bytes) => sum + bytes)
  assert.ok(total > 25 * MB && total <= 30 * MB, `${total}`)
  const { jsMinified, sitemap, brokenLinks } = checksOf(report)
  assert.deepEqual(
    [jsMinified, sitemap, brokenLinks].map(({ messageKey }) => messageKey),
    ['unknown', 'found', 'ok'],
  )
})

test('the encoding is probed once, and not for a tiny page', async (t) => {
  const probe = t.mock.fn(async () => 'br')
  const headers = { 'content-encoding': undefined }
  await run({ headers, probe })
  await run({ headers, probe, page: { body: '<p>Hi' } })
  assert.deepEqual(
    probe.mock.calls.map((call) => call.arguments[0].url),
    [PAGE],
  )
})
