import assert from 'node:assert/strict'
import { once } from 'node:events'
import { request } from 'node:http'
import { text } from 'node:stream/consumers'
import { test } from 'node:test'
import { gzipSync } from 'node:zlib'
import { BRIDGE_PATH, SITE_HEAD } from '../../src/api/bridgeProtocol'
import { noRequestLeftOpen, until } from '../../tests/support/expect'
import { serveDuring } from '../../tests/support/server'
import { comesFromPreview, withBridge } from './bridge'

async function bridgeTo(t, listener) {
  const site = await serveDuring(t, listener)
  const preview = await serveDuring(
    t,
    withBridge((_, response) => response.end('the app')),
  )
  const post = (order = {}, { headers = { origin: preview.url }, method = 'POST' } = {}) => {
    const body =
      typeof order === 'string' ? order : JSON.stringify({ url: site.url, method: 'GET', accept: '*/*', ...order })
    return request(preview.url + BRIDGE_PATH, { method, headers, agent: false }).end(method === 'POST' ? body : '')
  }
  const ask = async (...args) => (await once(post(...args), 'response'))[0]
  return { site, preview, post, ask }
}

const siteHead = (response) => JSON.parse(decodeURIComponent(response.headers[SITE_HEAD]))

test('relays the decoded body, and the site’s status and headers apart from its own', async (t) => {
  const { ask } = await bridgeTo(t, (_, response) => {
    response.writeHead(404, { 'content-type': 'text/html', 'content-encoding': 'gzip' }).end(gzipSync('<p>Gone'))
  })
  const response = await ask()
  const { status, headers } = siteHead(response)
  assert.deepEqual([status, headers['content-type'], headers['content-encoding']], [404, 'text/html', 'gzip'])
  assert.deepEqual([response.statusCode, response.headers['content-type']], [200, 'application/octet-stream'])
  assert.equal(await text(response), '<p>Gone')
})

test('makes one hop, with no cookies either way', async (t) => {
  let sent
  const { site, preview, ask } = await bridgeTo(t, ({ headers }, response) => {
    sent = headers
    response.writeHead(302, { location: '/next', 'set-cookie': 'id=1' }).end()
  })
  const response = await ask({ method: 'HEAD' }, { headers: { origin: preview.url, cookie: 'mine=1' } })
  assert.deepEqual(site.requests, ['HEAD /'])
  assert.equal(siteHead(response).headers.location, '/next')
  assert.deepEqual([sent.cookie, sent.origin], [undefined, undefined])
  assert.deepEqual([response.headers['set-cookie'], siteHead(response).headers['set-cookie']], [undefined, undefined])
})

test('serves only the preview’s own Origin and Host', async (t) => {
  const { site, preview, ask } = await bridgeTo(t, (_, response) => response.end())
  const { port } = new URL(preview.url)
  for (const headers of [
    {},
    { origin: 'null' },
    { origin: site.url },
    { origin: 'https://other.example' },
    { origin: `http://other.example:${port}`, host: `other.example:${port}` },
    { origin: 'http://localhost:1', host: 'localhost:1' },
  ]) {
    assert.equal((await ask({}, { headers })).statusCode, 403, JSON.stringify(headers))
  }
  assert.deepEqual(site.requests, [])
  const byName = await ask({}, { headers: { origin: `http://localhost:${port}`, host: `localhost:${port}` } })
  assert.equal(byName.statusCode, 200)
})

test('serves only peers on this machine', () => {
  const headers = { host: 'localhost:8081', origin: 'http://localhost:8081' }
  const from = (remoteAddress) => comesFromPreview({ headers, socket: { remoteAddress, localPort: 8081 } })
  assert.deepEqual(['127.0.0.1', '::1', '::ffff:127.0.0.1'].map(from), [true, true, true])
  assert.deepEqual(['192.0.2.7', '::ffff:192.0.2.7', '2001:db8::7', undefined].map(from), [false, false, false, false])
})

test('does only GET and HEAD, over http(s)', async (t) => {
  const { site, ask } = await bridgeTo(t, (_, response) => response.end())
  assert.equal((await ask({ method: 'DELETE' })).statusCode, 400)
  assert.equal((await ask('not JSON')).statusCode, 400)
  assert.equal((await ask({}, { method: 'GET' })).statusCode, 405)
  assert.equal((await ask({ url: 'data:text/html,a' })).statusCode, 502)
  assert.deepEqual(site.requests, [])
})

test('leaves other paths to the preview’s server', async (t) => {
  const { preview } = await bridgeTo(t, () => {})
  assert.equal(await (await fetch(preview.url)).text(), 'the app')
})

test('hangs up when the app does, before the answer and during it', async (t) => {
  const { site, post, ask } = await bridgeTo(
    t,
    ({ url }, response) => url === '/body' && response.write('more to come'),
  )
  const waiting = post().on('error', () => {})
  await until(() => site.requests.length === 1)
  waiting.destroy()
  await noRequestLeftOpen(site)

  const reading = await ask({ url: `${site.url}/body` })
  assert.deepEqual(site.unfinished(), ['GET /body'])
  reading.destroy()
  await noRequestLeftOpen(site)
})

test('passes on a site’s failure, and a body that it cut off', async (t) => {
  let cut
  const { site, ask } = await bridgeTo(t, ({ url }, response) => {
    cut = () => response.destroy()
    if (url === '/cut') response.write('half')
    else cut()
  })
  assert.equal((await ask()).statusCode, 502)
  const response = await ask({ url: `${site.url}/cut` })
  cut()
  await assert.rejects(text(response), { code: 'ECONNRESET' })
})
