import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { gzipSync } from 'node:zlib'
import { checkOf, noRequestLeftOpen, until } from '../../tests/support/expect'
import { SLOPPY_HTML } from '../../tests/support/pages'
import { standInPhone } from '../../tests/support/phone'
import { serveDuring } from '../../tests/support/server'
import { startGoodSite, startSloppySite } from '../../tests/support/sites'
import { analyze } from '../analysis/analyze'
import { probeEncoding } from './encodingProbe'
import { fetcherOver } from './fetcherOver'

const HTML = { 'content-type': 'text/html' }
const LONG_PAGE = `<title>Long</title><p>${'word '.repeat(400)}`

const get = (url, signal = new AbortController().signal) => ({ url, method: 'GET', accept: 'text/html', signal })

function phoneWithFetcher(os) {
  const phone = standInPhone(os)
  if (os === 'android') globalThis.XMLHttpRequest = phone.XMLHttpRequest
  return { phone, fetcher: { ...fetcherOver(phone.fetch), ...(os === 'android' && { probeEncoding }) } }
}

for (const os of ['ios', 'android']) {
  describe(`the fetcher on a stand-in for ${os}`, () => {
    test('makes one hop, so that the engine counts the redirects', async (t) => {
      const site = await serveDuring(t, ({ url }, response) => {
        const next = { '/': '/1', '/1': '/2' }[url]
        response.writeHead(next ? 301 : 200, next ? { location: next } : HTML).end(LONG_PAGE)
      })
      const report = await analyze(site.url, phoneWithFetcher(os))
      assert.equal(report.finalUrl, `${site.url}/2`)
      assert.equal(checkOf(report, 'redirects').measured.count, 2)
    })

    test('tells a compressed page from an uncompressed one, and the HTTP version only from Alt-Svc', async (t) => {
      const [good, sloppy] = [await startGoodSite({ secure: false }), await startSloppySite()]
      t.after(() => Promise.all([good.close(), sloppy.close()]))
      sloppy.html = LONG_PAGE
      const colours = async ({ url }) => {
        const report = await analyze(url, phoneWithFetcher(os))
        return ['compression', 'httpVersion'].map((key) => checkOf(report, key).status)
      }
      assert.deepEqual(await colours(good), ['green', 'green'])
      assert.deepEqual(await colours(sloppy), ['red', 'orange'])
      assert.equal(good.requests.filter((line) => line === 'GET /').length, os === 'android' ? 2 : 1)
    })

    test('sees a fix although the phone has the old page in its cache', async (t) => {
      const site = await startSloppySite()
      t.after(site.close)
      const { phone, fetcher } = phoneWithFetcher(os)
      const reader = (await phone.fetch(`${site.url}/`)).body.getReader()
      while (!(await reader.read()).done);
      site.html = SLOPPY_HTML.replace('Home', 'Mended')
      assert.equal((await analyze(`${site.url}/`, { fetcher })).title, 'Mended')
    })

    test('sends no cookie, a mobile browser’s User-Agent with our name, and an Accept that fits', async (t) => {
      const seen = []
      const site = await serveDuring(t, ({ url, headers }, response) => {
        seen.push({ url, ...headers })
        response.writeHead(200, { ...HTML, 'set-cookie': 'id=1' }).end(`${LONG_PAGE}<img src="/a.jpg">`)
      })
      const { phone, fetcher } = phoneWithFetcher(os)
      await phone.fetch(`${site.url}/login`)
      await analyze(site.url, { fetcher })
      for (const request of seen.slice(1)) {
        assert.equal(request.cookie, undefined)
        assert.equal(request['cache-control'], 'no-cache, no-store')
        assert.match(request['user-agent'], /^Mozilla\/5\.0 .* Mobile .* WebSEOAnalyzer\/[\d.]+$/)
      }
      assert.match(seen.find(({ url }) => url === '/').accept, /^text\/html/)
      assert.match(seen.find(({ url }) => url === '/a.jpg').accept, /image\/webp/)
    })

    test('stops the download of an image once its weight is known', async (t) => {
      const site = await serveDuring(t, ({ url }, response) => {
        if (url === '/a.jpg') response.writeHead(200, { 'content-type': 'image/jpeg' }).write(Buffer.alloc(400_000))
        else response.writeHead(200, HTML).end('<img src="/a.jpg">')
      })
      const report = await analyze(site.url, phoneWithFetcher(os))
      assert.deepEqual(checkOf(report, 'imageWeight').measured.offenderCount, 1)
      await noRequestLeftOpen(site)
    })

    test('never scores a page that was cut off', async (t) => {
      const site = await serveDuring(t, (_, response) => {
        response.writeHead(200, { ...HTML, 'content-length': 90_000 }).write(LONG_PAGE, () => response.destroy())
      })
      const { score, errorCode } = await analyze(site.url, phoneWithFetcher(os))
      // On iOS the read hangs, and only our own timer ends it.
      assert.deepEqual([score, errorCode], [null, os === 'ios' ? 'timeout' : 'unreachable'])
    })

    test('tells a cancelled run from a failed one, though both are plain errors', async (t) => {
      const silent = await serveDuring(t, () => {})
      const cancel = new AbortController()
      const running = analyze(silent.url, { ...phoneWithFetcher(os), signal: cancel.signal })
      await until(() => silent.requests.length > 0)
      cancel.abort()
      assert.equal((await running).status, 'cancelled')
      await noRequestLeftOpen(silent)

      const rude = await serveDuring(t, (_, response) => response.destroy())
      assert.equal((await analyze(rude.url, phoneWithFetcher(os))).errorCode, 'unreachable')
    })

    test('refuses the device’s own files', async () => {
      const { phone, fetcher } = phoneWithFetcher(os)
      for (const url of ['file:///notes.txt', 'http://filesystem.local/notes.txt', 'http://filesystem.local.:80/']) {
        await assert.rejects(fetcher.send(get(url)), /Not a web address/)
      }
      assert.deepEqual(phone.filesRead, [])
    })

    test('reads repeated headers, which come joined', async (t) => {
      const site = await serveDuring(t, (_, response) => {
        const repeated = { 'x-robots-tag': ['noarchive', 'noindex'], 'x-content-type-options': ['nosniff', 'nosniff'] }
        response.writeHead(200, { ...HTML, ...repeated }).end(LONG_PAGE)
      })
      const report = await analyze(site.url, phoneWithFetcher(os))
      assert.equal(checkOf(report, 'metaRobots').status, 'red')
      assert.equal(checkOf(report, 'contentTypeOptions').status, 'green')
    })

    test('follows a redirect that is written in raw UTF-8', async (t) => {
      const site = await serveDuring(t, ({ url }, response) => {
        const location = Buffer.from('/über').toString('latin1')
        response.writeHead(url === '/' ? 301 : 200, { ...HTML, location }).end(Buffer.from(LONG_PAGE))
      })
      assert.equal(
        (await analyze(site.url, { fetcher: fetcherOver(standInPhone(os).fetch) })).finalUrl,
        `${site.url}/%C3%BCber`,
      )
    })
  })
}

describe('Android’s second request for the encoding', () => {
  const GZIP = { ...HTML, 'content-encoding': 'gzip' }
  const answers = {
    'gives the encoding, and hangs up at the headers': [(r) => r.writeHead(200, GZIP).write(gzipSync('a')), 'gzip'],
    'gives none for a plain page': [(r) => r.writeHead(200, HTML).write('a'), ''],
    'can’t tell when it is refused': [(r) => r.writeHead(429).end(), null],
    'can’t tell when it fails': [(r) => r.destroy(), null],
    'can’t tell when it ends elsewhere': [(r) => r.writeHead(302, { location: '/elsewhere' }).end(), null],
  }
  for (const [name, [answer, expected]] of Object.entries(answers)) {
    test(name, async (t) => {
      const site = await serveDuring(t, ({ url }, r) => (url === '/' ? answer(r) : r.writeHead(200, GZIP).end()))
      assert.equal(await phoneWithFetcher('android').fetcher.probeEncoding(get(site.url)), expected)
      await noRequestLeftOpen(site)
    })
  }

  test('ends when the run does', async (t) => {
    const site = await serveDuring(t, () => {})
    const run = new AbortController()
    const probing = phoneWithFetcher('android').fetcher.probeEncoding(get(site.url, run.signal))
    await until(() => site.requests.length > 0)
    run.abort()
    assert.equal(await probing, null)
    await noRequestLeftOpen(site)
  })
})
