import assert from 'node:assert/strict'
import { test } from 'node:test'

import { filler, run } from '../../tests/support/cannedSite'

const blocking = (agent) => ({ files: { '/robots.txt': { body: `User-agent: ${agent}\nDisallow: /` } } })
const NOINDEX = '<meta name="robots" content="noindex">'
const scripted = (words) => ({ h1: '', text: filler(words), body: '<script src="/app.js"></script>' })

for (const [name, changes, notices] of [
  ['a sound page', {}, []],
  ['noindex', { head: NOINDEX }, ['noindex']],
  ['bingbot blocked', blocking('bingbot'), ['blockedSearch']],
  ['an AI search crawler blocked', blocking('PerplexityBot'), ['blockedAi']],
  ['a training crawler blocked', blocking('GPTBot'), []],
  ['everything at once', { ...blocking('*'), head: NOINDEX }, ['noindex', 'blockedSearch', 'blockedAi']],
  ['an error page', { ...scripted(5), page: { status: 404 } }, ['errorPage']],
  [
    'a challenge',
    { ...scripted(5), head: NOINDEX, page: { status: 403 }, headers: { 'cf-mitigated': 'challenge' } },
    ['challenge'],
  ],
  ['a challenge that answers 200', { ...scripted(5), title: '<title>Just a moment...</title>' }, ['challenge']],
  ['an article with such a title', { title: '<title>Just a moment</title>' }, []],
  ['49 words and a script', scripted(49), ['needsJavaScript']],
  ['50 words and a script', scripted(50), []],
  ['few words and no script', { text: '' }, []],
]) {
  test(`${name}: ${notices.join(', ') || 'no notice'}`, async () => {
    assert.deepEqual((await run(changes)).report.notices, notices)
  })
}
