import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { gzipSync } from 'node:zlib'
import { analyze } from '../../src/analysis/analyze'
import { fetcherOver } from '../../src/api/fetcherOver'
import { checkOf, noRequestLeftOpen, until } from '../support/expect'
import { serveDuring } from '../support/server'
import { goodFiles, serveFiles } from '../support/sites'

const fetcher = fetcherOver(fetch)
const FILLER = Buffer.alloc(65_536, 'a ')
// Gzip members may follow each other: 1 MB that inflates to 1 GB.
const BOMB = Buffer.concat(Array(1024).fill(gzipSync(Buffer.alloc(1 << 20, 'a '))))

const FAULTS = {
  silent() {},
  dripping(response, head) {
    response.writeHead(200, head).flushHeaders()
    const drip = setInterval(() => response.write(' '), 200)
    response.on('close', () => clearInterval(drip))
  },
  cut(response, head) {
    response.writeHead(200, { ...head, 'content-length': 100_000 }).flushHeaders()
    response.write(' ', () => response.socket.end())
  },
  endless(response, head) {
    response.writeHead(200, head).flushHeaders()
    response.on('drain', () => response.write(FILLER)).write(FILLER)
  },
  inflating: (response, head) => response.writeHead(200, { ...head, 'content-encoding': 'gzip' }).end(BOMB),
  looping: (response) => response.writeHead(302, { location: response.req.url }).end(),
}

/** The good site, with one path broken. */
async function siteWith(t, path, fault) {
  const sound = serveFiles(() => goodFiles(site.url))
  const site = await serveDuring(t, (request, response) => {
    if (request.url !== path) sound(request, response)
    else FAULTS[fault](response, { 'content-type': goodFiles(site.url)[path].type })
  })
  return site
}

// What each fault must end in: an error code for the page, and a colour of the resource's own check for the rest.
// prettier-ignore
const EXPECTED = [
  // path           check               silent     dripping   cut            endless     inflating   looping
  ['/',              null,              'timeout', 'timeout', 'unreachable', 'tooLarge', 'tooLarge', 'tooManyRedirects'],
  ['/robots.txt',    'robotsReachable', 'red',     'red',     'red',         'green',    'green',    'red'],
  ['/sitemap.xml',   'sitemap',         'red',     'red',     'red',         'red',      'red',      'red'],
  ['/icon.svg',      'favicon',         'red',     'red',     'red',         'green',    'green',    'red'],
  ['/manifest.json', 'manifest',        'red',     'red',     'red',         'red',      'red',      'red'],
  ['/style.css',     'cssMinified',     'orange',  'orange',  'orange',      'green',    'green',    'orange'],
  ['/app.js',        'jsMinified',      'orange',  'orange',  'orange',      'green',    'green',    'orange'],
  ['/loaf.webp',     'imageWeight',     'orange',  'orange',  'orange',      'orange',   'orange',   'orange'],
  ['/about',         'brokenLinks',     'orange',  'green',   'green',       'green',    'green',    'red'],
]

function testEachResource(fault) {
  for (const [path, key, ...outcomes] of EXPECTED) {
    const expected = outcomes[Object.keys(FAULTS).indexOf(fault)]
    test(`${fault} ${path}: ${key ?? 'the run'} ends in ${expected}`, { timeout: 70_000 }, async (t) => {
      const site = await siteWith(t, path, fault)
      const report = await analyze(site.url, { fetcher })
      assert.equal(key ? checkOf(report, key).status : report.errorCode, expected)
      assert.equal(report.checks.length, key ? 49 : 0)
      await noRequestLeftOpen(site)
    })
  }
}

describe('answers that outlast the timeout', { concurrency: true }, () =>
  ['silent', 'dripping'].forEach(testEachResource),
)

describe('answers that are cut, endless or circular', () =>
  ['cut', 'endless', 'inflating', 'looping'].forEach(testEachResource))

test('a page of endless files ends in a result', { timeout: 70_000 }, async (t) => {
  const tags = (n) => `<link rel="stylesheet" href="/${n}.css"><script src="/${n}.js"></script><img src="/${n}.png">`
  const html = Array.from({ length: 40 }, (_, n) => tags(n)).join('')
  const site = await serveDuring(t, ({ url }, response) => {
    if (url === '/') response.writeHead(200, { 'content-type': 'text/html' }).end(html)
    else FAULTS.endless(response, {})
  })
  assert.equal((await analyze(site.url, { fetcher })).checks.length, 49)
  await noRequestLeftOpen(site)
})

test('six requests are open at most, and Cancel hangs up on them all', async (t) => {
  const html = Array.from({ length: 30 }, (_, n) => `<img src="/${n}.png"><a href="/${n}">${n}</a>`).join('')
  const site = await serveDuring(t, ({ url }, response) => {
    if (url === '/') response.writeHead(200, { 'content-type': 'text/html' }).end(html)
  })
  const cancel = new AbortController()
  const running = analyze(site.url, { fetcher, signal: cancel.signal })
  await until(() => site.unfinished().length >= 6 && !site.unfinished().includes('GET /'))
  cancel.abort()
  assert.equal((await running).status, 'cancelled')
  await noRequestLeftOpen(site)
  assert.equal(site.requests.length, 1 + 6)
})
