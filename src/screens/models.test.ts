import assert from 'node:assert/strict'
import { test } from 'node:test'
import { runOf } from '../../tests/support/savedRuns'
import { startReport } from '../analysis/report'
import { summarize } from '../storage/records'
import { groupByTarget, newestFirst } from '../stores/targetGroups'
import { hiddenOffenders, sampleOf } from './check/checkModel'
import { latestChange, searchTargets } from './history/historyModel'
import { noScoreKey, pairFor } from './result/resultModel'
import { chartPoints, inOrder } from './timeline/timelineModel'

function run(url, day, score, title = null) {
  const status = score === null ? 'failed' : 'done'
  const saved = runOf(startReport(url), url, { startedAt: `2027-01-0${day}T00:00:00.000Z`, score, status, title })
  return { ...summarize(saved), id: `day${day}` }
}

const shop = 'https://shop.example/blog'
const groups = groupByTarget(
  newestFirst([
    run(shop, 1, 60, 'Crème brûlée'),
    run(shop, 4, null),
    run(shop, 2, null),
    run('https://other.example', 5, 90, 'Große Straße ガイド'),
    run(shop, 3, 65, 'Desserts'),
  ]),
)
const group = groups.get(shop)

test('Targets are listed by their latest run, and failed runs count as runs but not as scores', () => {
  assert.deepEqual([...groups.keys()], ['https://other.example', shop])
  assert.deepEqual([group.runs.length, group.scored[0].score, latestChange(group)], [4, 65, 5])
  assert.equal(latestChange(groups.get('https://other.example')), null)
})

test('search ignores case, accents and width', () => {
  const find = (query) => searchTargets([...groups.values()], query).map(({ target }) => target.normalizedUrl)
  for (const query of ['CREME', 'brûlée  shop', 'ＳＨＯＰ', `${shop}/`, ' desserts '])
    assert.deepEqual(find(query), [shop], query)
  for (const query of ['grosse', 'straße', 'ガイド', 'ｶﾞｲﾄﾞ'])
    assert.deepEqual(find(query), ['https://other.example'], query)
  assert.equal(find('').length, 2)
  assert.deepEqual(find('.*'), [])
})

test('Compare takes the previous scored run, or the next for the oldest', () => {
  const pair = { olderId: 'day1', newerId: 'day3' }
  assert.deepEqual(pairFor(group, 'day3'), pair)
  assert.deepEqual(pairFor(group, 'day1'), pair)
  assert.deepEqual(inOrder(group.scored[0], group.scored[1]), pair)
  assert.equal(pairFor(group, 'day2'), null)
  assert.equal(pairFor(groups.get('https://other.example'), 'day5'), null)
})

test('the chart has a point per scored run, oldest first', () => {
  const plot = { left: 10, top: 0, width: 100, height: 200 }
  assert.deepEqual(chartPoints(group.scored, plot), [
    { id: 'day1', x: 10, y: 80 },
    { id: 'day3', x: 110, y: 70 },
  ])
  assert.equal(chartPoints(group.scored.slice(1), plot)[0].x, 60)
})

test('a run without a score names its most exact cause', () => {
  assert.equal(noScoreKey({ errorCode: 'unreachable', errorDetail: 'refusedRedirect' }), 'errorDetails.refusedRedirect')
  assert.equal(noScoreKey({ errorCode: 'timeout', errorDetail: null }), 'errors.timeout')
  assert.equal(noScoreKey({ errorCode: null, errorDetail: null }), 'result.cancelled')
})

test('Check detail says what it leaves out', () => {
  assert.deepEqual(sampleOf({ measured: { checked: 50, found: 80 } }), { checked: 50, found: 80 })
  assert.equal(sampleOf({ measured: { checked: 8, found: 8 } }), null)
  assert.equal(hiddenOffenders({ measured: { offenders: ['a', 'b'], offenderCount: 9 } }), 7)
  assert.equal(hiddenOffenders({ measured: {} }), 0)
})
