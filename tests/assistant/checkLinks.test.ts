import assert from 'node:assert/strict'
import { test } from 'node:test'
import { forPasting, linkTarget } from '../../src/assistant/checkLinks'

const check = { checkKey: 'csp', status: 'red' }

test('a link opens a check of this run, or an http(s) address', () => {
  assert.deepEqual(linkTarget('check:csp', [check]), { kind: 'check', check })
  const url = 'https://docs.example/a?b=c@d'
  assert.deepEqual(linkTarget(url, [check]), { kind: 'web', url })
})

test('any other link is plain text', () => {
  const others = ['check:invented', 'check:', 'javascript:alert(1)', 'tel:1', 'file:///a', '//docs.example', '/a', '']
  for (const href of [...others, 'https://bank.example@other.example/', 'https:///a']) {
    assert.deepEqual(linkTarget(href, [check]), { kind: 'text' }, href)
  }
})

test('a copied reply names its checks plainly, and keeps code and web links', () => {
  for (const [reply, pasted] of [
    ['Fix **[the title](check:titleLength)** and [`alt`](check:imageAlt).\n', 'Fix **the title** and `alt`.'],
    ['[説明文](check:metaDescription)を追加', '説明文を追加'],
    ['[Title [short]](check:invented)', 'Title [short]'],
    ['Stopped at [Title](check:tit', 'Stopped at Title'],
    ['```\n[a](check:b)\n```\n`[a](check:b)` [a](check:b)', '```\n[a](check:b)\n```\n`[a](check:b)` a'],
    ['[x] [Guide](https://docs.example)', '[x] [Guide](https://docs.example)'],
  ]) {
    assert.equal(forPasting(reply), pasted)
  }
})
