import assert from 'node:assert/strict'
import { test } from 'node:test'

import { redirect, run } from '../../../tests/support/cannedSite'

const LOCAL_HOSTS = [
  ...['localhost:3000', 'LOCALHOST.', 'app.localhost', 'printer.local', 'router', 'filesystem.local'],
  ...['127.0.0.1', '0x7f.1', '2130706433', '0.0.0.0', '10.0.0.1', '172.16.0.1', '192.168.1.1', '169.254.0.9'],
  ...['[::1]', '[fe80::1]', '[fd00::1]', '[::ffff:10.0.0.1]', 'shop.example@10.0.0.1'],
]

/** A site that names `target` in every way that leads to a request. */
const naming = (target) => ({
  head: `<link rel="stylesheet" href="${target}a"><link rel="icon" href="${target}b"><script src="${target}c"></script>`,
  manifest: `<link rel="manifest" href="${target}d">`,
  body: `<img src="${target}e"><a href="${target}f">a</a>`,
  files: { '/about': redirect(`${target}g`), '/robots.txt': { body: `Sitemap: ${target}h` } },
  otherwise: {},
})
const outside = ({ requests, report }) => requests.filter(({ url }) => !url.startsWith(report.finalUrl))

for (const target of [...LOCAL_HOSTS.map((host) => `http://${host}/`), 'file:///etc/']) {
  test(`a public page leads no request to ${target}`, async () => {
    assert.deepEqual(outside(await run(naming(target))), [])
    const { report, asked } = await run({ page: redirect(target) })
    assert.deepEqual([report.errorCode, report.errorDetail, asked], ['unreachable', 'refusedRedirect', ['GET /']])
  })
}

test('public addresses are followed', async () => {
  for (const host of ['172.32.0.1', 'local.example', '10.example']) {
    assert.equal(outside(await run(naming(`http://${host}/`))).length, 8)
  }
})

test('a local page may lead to local addresses, but not to the files of the device', async () => {
  const url = 'http://localhost:3000/'
  assert.equal(outside(await run({ url, ...naming('http://192.168.1.1/') })).length, 8)
  assert.deepEqual(outside(await run({ url, ...naming('http://filesystem.local/') })), [])
  const { report, asked } = await run({ input: 'http://filesystem.local/a' })
  assert.deepEqual([report.errorCode, asked], ['invalidUrl', []])
})

test("a public address that a local page names can't redirect back inside", async () => {
  const files = { '/about': redirect('https://other.example/'), 'https://other.example/': redirect('http://10.0.0.1/') }
  const result = await run({ url: 'http://localhost:3000/', files })
  assert.deepEqual(
    outside(result).map(({ url }) => url),
    ['https://other.example/'],
  )
})
