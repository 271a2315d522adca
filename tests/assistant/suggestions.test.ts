import assert from 'node:assert/strict'
import { test } from 'node:test'
import { fixOrder } from '../../src/assistant/fixOrder'
import { aboutCheck, followUps, starterQuestions } from '../../src/assistant/suggestions'
import { blocking, NOINDEX, reportOf } from './subjects'

const idsOf = (suggestions) => suggestions.map(({ id }) => id)
const reply = { role: 'assistant', state: 'done', content: 'Reply' }
const after = (...ids) => ids.flatMap((suggestionId) => [{ role: 'user', suggestionId }, reply])

const ORDERS = {
  'a perfect page has nothing to fix': [{}, []],
  'what hides the page comes before more points': [
    { files: blocking('OAI-SearchBot'), head: NOINDEX, viewport: '' },
    ['metaRobots', 'robotsAllows', 'viewport'],
  ],
  'a missing element is one fix, not three': [
    { title: '', jsonLd: '', canonical: '' },
    ['titlePresent titleLength keyPhraseInTitle', 'jsonLdPresent jsonLdValid', 'canonical'],
  ],
  'a fixed viewport is one fix with the width that it causes': [
    { viewport: '<meta name="viewport" content="width=1000">', canonical: '' },
    ['viewport fixedWidth', 'canonical'],
  ],
  'guesses and extras come last': [
    { title: '<title>Welcome to our little shop in the old town</title>', manifest: '', body: '<h3>A</h3>b' },
    ['headingOrder', 'keyPhraseInTitle', 'manifest'],
  ],
  'an error page has only its status to fix': [{ page: { status: 404 }, description: '' }, ['statusCode']],
}

for (const [name, [changes, expected]] of Object.entries(ORDERS)) {
  test(`fix order: ${name}`, async () => {
    const fixes = fixOrder(await reportOf(changes))
    const keys = fixes.map(({ check, followers }) => [check, ...followers].map(({ checkKey }) => checkKey).join(' '))
    assert.deepEqual(keys, expected)
  })
}

test('a page that needs JavaScript starts with its text, which carries the missing headings and links', async () => {
  const report = await reportOf({ h1: '', text: '', nav: '', viewport: '', body: '<script src="/app.js"></script>' })
  const [first, second] = fixOrder(report)
  assert.deepEqual([first.check.checkKey, first.blocking, second.check.checkKey], ['wordCount', true, 'viewport'])
  assert.ok(first.followers.some(({ checkKey }) => checkKey === 'singleH1'))
})

test('starters are the three worst findings, a notice first and not twice', async () => {
  const startersFor = async (changes) => idsOf(starterQuestions({ report: await reportOf(changes), previous: null }))
  assert.deepEqual(await startersFor({ head: NOINDEX, description: '', canonical: '', html: '<html>' }), [
    'notice:noindex',
    'check:metaDescription',
    'check:canonical',
  ])
  assert.deepEqual(await startersFor({}), ['aiVisibility'])
  assert.deepEqual(await startersFor({ page: { status: 404 }, head: NOINDEX }), ['notice:errorPage'])
})

test('follow-ups are those not yet asked, until they run out', async () => {
  const report = await reportOf({ description: '', canonical: '' })
  const offered = (previous, ...asked) => idsOf(followUps({ report, previous }, after(...asked)))
  assert.deepEqual(offered(null, 'explain'), ['clientNote', 'check:metaDescription', 'developerList'])
  assert.deepEqual(offered(report, 'explain', 'clientNote', aboutCheck('metaDescription').id), [
    'check:canonical',
    'changes',
    'developerList',
  ])
  const all = ['explain', 'clientNote', 'check:metaDescription', 'check:canonical', 'developerList', 'aiVisibility']
  assert.deepEqual(offered(null, ...all), [])
})

test('nothing is offered during a reply, or after one that failed or is empty', async () => {
  const subject = { report: await reportOf(), previous: null }
  for (const change of [{ state: 'sending' }, { state: 'error' }, { content: '', stopped: true }]) {
    assert.deepEqual(followUps(subject, [{ ...reply, ...change }]), [])
  }
})
