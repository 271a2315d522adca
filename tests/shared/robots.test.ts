import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { test } from 'node:test'
import robotsParser from 'robots-parser'

import { CRAWLERS } from '../../src/analysis/crawlers'
import { readRobots } from '../../src/analysis/gather/robotsRules'
import { resolveUrl } from '../../src/analysis/url'
import { finish } from '../../src/analysis/work'
import { ORIGIN, run } from '../support/cannedSite'

const FOLDER = '../shared/robots'
const FILES = readdirSync(FOLDER).filter((name) => name.endsWith('.txt'))
/** These admit the search engines by name, and shut everyone else out. */
const CLOSED_TO_AI_SEARCH = ['github.com', 'www.facebook.com', 'www.linkedin.com', 'www.netflix.com']

/** URLs on both sides of up to 60 rules from all over the file. */
function urlsNear(text) {
  const rules = [...text.matchAll(/^\s*(?:dis)?allow\s*:\s*(\/[^\s#]*)/gim)].map((match) => match[1])
  const stride = Math.ceil(rules.length / 60)
  const paths = rules
    .filter((_, index) => index % stride === 0)
    .map((rule) => rule.replaceAll('*', 'x').replace(/\$$/, ''))
  const near = ['/', ...paths.flatMap((path) => [path, `${path}x`, path.slice(0, -1) || '/'])]
  return new Set(near.map((path) => resolveUrl(ORIGIN + path, ORIGIN)))
}

test('all 31 files are there', () => assert.equal(FILES.length, 31))

for (const name of FILES) {
  const body = readFileSync(`${FOLDER}/${name}`)
  const text = new TextDecoder().decode(body)

  test(`${name} is found, and judged for the home page`, async () => {
    const { checks } = await run({ files: { '/robots.txt': { body } } })
    assert.equal(checks.robotsReachable.status, 'green')
    assert.equal(checks.robotsAllows.messageKey, CLOSED_TO_AI_SEARCH.includes(name.slice(0, -4)) ? 'aiBlocked' : 'ok')
  })

  test(`${name} blocks the same crawlers once it is cut down for the parser`, () => {
    const whole = robotsParser(ORIGIN, text)
    const agentOf = (crawler) =>
      crawler === 'Applebot' && !/^user-agent:\s*applebot\s*$/im.test(text) ? 'Googlebot' : crawler
    for (const url of urlsNear(text)) {
      const blocked = Object.values(CRAWLERS)
        .flat()
        .filter((crawler) => !whole.isAllowed(url, agentOf(crawler)))
      assert.deepEqual(finish(readRobots(text, url)), { blocked, sitemaps: whole.getSitemaps() }, url)
    }
  })
}
