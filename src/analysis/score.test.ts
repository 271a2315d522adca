import assert from 'node:assert/strict'
import { test } from 'node:test'

import { CHECKS } from './checks'
import { compareChecks } from './compare'
import { SECTIONS } from './report'
import { bandOf, pointsToGain, scoreOf, sectionScores } from './score'

const results = (statuses = {}) =>
  CHECKS.map(({ key, section, weight }) => ({ checkKey: key, section, weight, status: statuses[key] ?? 'green' }))

test('there are 49 checks in seven sections, weighing 82', () => {
  const sizes = SECTIONS.map((section) => CHECKS.filter((check) => check.section === section).length)
  assert.deepEqual(sizes, [8, 4, 8, 7, 10, 6, 6])
  assert.equal(new Set(CHECKS.map(({ key }) => key)).size, 49)
  assert.equal(
    CHECKS.reduce((sum, { weight }) => sum + weight, 0),
    82,
  )
})

test('green counts whole, orange half and red nothing, by weight', () => {
  const checks = results({ robotsAllows: 'red', sitemap: 'orange' })
  assert.equal(scoreOf(checks), 95)
  assert.deepEqual(
    sectionScores(checks).map(({ score }) => score),
    [100, 43, 100, 100, 100, 100, 100],
  )
  assert.equal(pointsToGain({ weight: 3, status: 'red' }, checks), 3.7)
  assert.equal(pointsToGain({ weight: 2, status: 'orange' }, checks), 1.2)
})

test('the bands change at 50 and 80', () => {
  assert.deepEqual([0, 49, 50, 79, 80, 100].map(bandOf), ['red', 'red', 'orange', 'orange', 'green', 'green'])
})

test('a comparison sorts each check by how its status moved', () => {
  const { improved, worsened, unchanged } = compareChecks(
    results({ csp: 'red', hsts: 'red' }),
    results({ csp: 'orange', hsts: 'red', viewport: 'orange' }),
  )
  assert.deepEqual(
    improved.map(({ before, after }) => [after.checkKey, before.status, after.status]),
    [['csp', 'red', 'orange']],
  )
  assert.deepEqual(
    worsened.map(({ after }) => after.checkKey),
    ['viewport'],
  )
  assert.equal(unchanged.length, 47)
})
