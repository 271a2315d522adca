import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'

import { parseInput, resolveUrl, targetKey } from './url'

const ofLength = (length) => 'https://example.org/'.padEnd(length, 'a')

for (const [input, url] of [
  ['example.org', 'https://example.org'],
  ['  example.org/a\n/b \n', 'https://example.org/a/b'],
  ['HTTPS://Example.ORG/Path#part', 'https://example.org/Path'],
  ['http://example.org/blog/', 'http://example.org/blog/'],
  ['//example.org?a=b@c', 'https://example.org/?a=b@c'],
  ['localhost:3000', 'https://localhost:3000'],
  ['example.org:8443/a b', 'https://example.org:8443/a%20b'],
  ['medium.example/@name', 'https://medium.example/@name'],
  ['münchen.de', 'https://xn--mnchen-3ya.de'],
  ['ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｏｒｇ／ａ', 'https://example.org/a'],
  ['例え。テスト', 'https://xn--r8jz45g.xn--zckzah'],
  ['example.org/ａ', 'https://example.org/%EF%BD%81'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  [ofLength(2048), ofLength(2048)],
]) {
  test(`accepts ${JSON.stringify(input.slice(0, 40))}`, () => assert.equal(parseInput(input).url, url))
}

for (const [input, problem] of [
  [' \n', 'empty'],
  ['ftp://example.org', 'scheme'],
  ['javascript:alert(1)', 'scheme'],
  ['file:///etc/hosts', 'scheme'],
  ['mailto:a@example.org', 'scheme'],
  ['example', 'host'],
  ['12345', 'host'],
  ['two words.org', 'host'],
  ['https://', 'host'],
  ['example..org', 'host'],
  ['example.org:99999', 'host'],
  ['https://name:secret@example.org', 'credentials'],
  ['name:secret@example.org', 'credentials'],
  [ofLength(2049), 'tooLong'],
]) {
  test(`refuses ${JSON.stringify(input.slice(0, 40))}`, () => assert.deepEqual(parseInput(input), { problem }))
}

test('the key of a target folds the host, and drops the fragment and a trailing slash', () => {
  assert.equal(targetKey('https://Example.ORG/Blog/#top'), 'https://example.org/Blog')
  assert.equal(targetKey('https://example.org/'), targetKey('https://example.org:443'))
  assert.equal(targetKey('https://example.org/a/?to=/b/'), 'https://example.org/a?to=/b/')
})

test('a resolved URL has no credentials, and only http(s) resolves', () => {
  assert.equal(resolveUrl('https://name:secret@example.org/a', 'https://b.example/'), 'https://example.org/a')
  assert.equal(resolveUrl('file:///etc/hosts', 'https://b.example/'), null)
})

test('resolving agrees with URL, whether or not it takes the short cut', () => {
  const pieces = `/ / // . .. ./ ../ ../ %2e %2E a b.html B ? ?q=1 # : @ \\ ' " ^ | ~ % é 1 0x1 - _ :443 :8 http: https: https:// example.org`
  const reference = fc.array(fc.constantFrom(...pieces.split(' '), ' ', '\n'), { maxLength: 7 })
  const base = fc.constantFrom(
    'https://a.example/',
    'http://a.example/b/c',
    'https://a.example:8/b/',
    'https://a.example/b?c=/d/',
  )
  const expected = (href, against) => {
    try {
      const { protocol, host, pathname, search } = new URL(href, against)
      return /^https?:$/.test(protocol) ? `${protocol}//${host}${pathname}${search}` : null
    } catch {
      return null
    }
  }
  fc.assert(
    fc.property(reference, base, (parts, against) => {
      assert.equal(resolveUrl(parts.join(''), against), expected(parts.join(''), against))
    }),
    { seed: 1, numRuns: 50_000 },
  )
})
