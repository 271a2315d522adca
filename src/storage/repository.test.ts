import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { before, test } from 'node:test'
import { memoryDisk, runOf, sloppyReport } from '../../tests/support/savedRuns'
import { startReport } from '../analysis/report'
import { DEFAULT_SETTINGS } from './records'
import { createRepository } from './repository'

let report
before(async () => (report = await sloppyReport()))

const chatOf = ({ analysis }) => ({
  id: 'conversation',
  analysisId: analysis.id,
  provider: 'openai',
  model: 'a-model',
  createdAt: analysis.startedAt,
  messages: [],
  draft: `A question about ${analysis.finalUrl}`,
})

async function launch(values, beforeWrite?) {
  const disk = memoryDisk(values, beforeWrite)
  const repository = createRepository(disk)
  const launched = await repository.open()
  return { disk, repository, ...launched, ids: launched.runs.map((run) => run.id).sort() }
}

/** A device with two runs of one page and one of another, each with a conversation. */
async function device() {
  const values = new Map()
  const { repository } = await launch(values)
  const runs = ['https://a.example', 'https://a.example', 'https://b.example'].map((url) => runOf(report, url))
  for (const run of runs) {
    await repository.saveRun(run)
    await repository.saveConversation(chatOf(run))
  }
  return { values, runs, repository }
}

const idsOf = (runs) => runs.map((run) => run.analysis.id).sort()

async function assertHolds(values, kept, gone) {
  const { repository, ids } = await launch(values)
  assert.deepEqual(ids, idsOf(kept))
  for (const run of kept) {
    assert.deepEqual(await repository.loadAnalysis(run.analysis.id), run.analysis)
    assert.deepEqual(await repository.loadConversation(run.analysis.id), chatOf(run))
  }
  for (const id of idsOf(gone)) assert.ok(![...values].flat().join().includes(id), 'A deleted run left a trace')
}

/** Runs `act` once for each of its writes, with that write failing: alone, and as the moment the app dies. */
async function failEachWrite(act, verify) {
  for (const dies of [false, true]) {
    for (let failing = 1; ; failing++) {
      const { values, runs } = await device()
      let writes = -Infinity
      const { repository } = await launch(values, () => {
        if (++writes === failing || (dies && writes > failing)) throw new Error('The disk is full')
      })
      writes = 0
      const succeeded = await act(repository, runs).then(
        () => true,
        () => false,
      )
      await verify({ values, runs, succeeded })
      if (writes >= failing) continue
      assert.ok(succeeded && failing > 2)
      break
    }
  }
}

test('a save that fails at any write leaves the earlier runs whole', async () => {
  const fresh = runOf(report, 'https://a.example')
  await failEachWrite(
    async (repository) => {
      await repository
        .saveRun({ ...fresh, analysis: { ...fresh.analysis, ...startReport('https://a.example') } })
        .catch(() => {})
      await repository.saveRun(fresh)
    },
    async ({ values, runs, succeeded }) => {
      const { repository, runs: listed } = await launch(values)
      const status = listed.find((run) => run.id === fresh.analysis.id)?.status
      if (succeeded)
        assert.deepEqual([status, await repository.loadAnalysis(fresh.analysis.id)], ['done', fresh.analysis])
      else assert.ok(status === undefined || status === 'cancelled')
      await repository.deleteRuns([fresh.analysis.id])
      await assertHolds(values, runs, [fresh])
    },
  )
})

test('a delete that fails at any write takes all of its runs or none', async () => {
  await failEachWrite(
    (repository, runs) => repository.deleteRuns(idsOf(runs.slice(0, 2))),
    ({ values, runs, succeeded }) =>
      succeeded ? assertHolds(values, runs.slice(2), runs.slice(0, 2)) : assertHolds(values, runs, []),
  )
})

test('deleting all data, failing at any write, takes everything or nothing', async () => {
  await failEachWrite(
    (repository) => repository.deleteAllRuns(),
    async ({ values, runs, succeeded }) => {
      await assertHolds(values, succeeded ? [] : runs, succeeded ? runs : [])
      if (succeeded) assert.deepEqual([...values.keys()], ['settings'])
    },
  )
})

test('a run saved after a half-finished "delete all" survives the launch that finishes it', async () => {
  const { values, runs } = await device()
  let writes = 0
  const { repository } = await launch(values, () => assert.notEqual(++writes, 3))
  await repository.deleteAllRuns()
  const later = runOf(report, 'https://a.example')
  await repository.saveRun(later)
  await repository.saveConversation(chatOf(later))
  await assertHolds(values, [later], runs)
})

test('a reply that is saved after its analysis was deleted stays deleted', async () => {
  const { values, runs, repository } = await device()
  await Promise.all([repository.deleteRuns([runs[0].analysis.id]), repository.saveConversation(chatOf(runs[0]))])
  await assertHolds(values, runs.slice(1), [runs[0]])
})

test('a conversation about an unsaved analysis is reported as not saved', async () => {
  const { repository } = await device()
  await assert.rejects(repository.saveConversation(chatOf(runOf(report, 'https://c.example'))))
})

test('a run that the app died in shows as cancelled', async () => {
  const { values, repository } = await device()
  const run = runOf(startReport('https://c.example'), 'https://c.example')
  await repository.saveRun(run)
  const next = await launch(values)
  assert.equal(next.runs.find(({ id }) => id === run.analysis.id).status, 'cancelled')
  assert.equal((await next.repository.loadAnalysis(run.analysis.id)).status, 'cancelled')
})

test('a damaged index is rebuilt, and an unreadable record stays in place and hides no others', async () => {
  for (const damage of ['{"format":1,"data":{"target":', '{"format":1,"data":{}}', '{"format":2,"data":{}}']) {
    const { values, runs } = await device()
    const key = `run:${runs[0].analysis.id}`
    for (const name of values.keys()) if (name.startsWith('index:') || name === key) values.set(name, damage)
    await assertHolds(values, runs.slice(1), [])
    assert.equal(values.get(key), damage)

    const { repository } = await launch(values)
    await assert.rejects(repository.loadAnalysis(runs[0].analysis.id))
    await repository.deleteAllRuns()
    assert.deepEqual([...values.keys()], ['settings'])
  }
})

test('launch reads no analysis and no conversation', async () => {
  const { disk, ids } = await launch((await device()).values)
  assert.equal(ids.length, 3)
  assert.deepEqual(
    disk.reads.filter((key) => /^(run|chat):/.test(key)),
    [],
  )
})

test('only the first launch is a new install', async () => {
  const values = new Map()
  assert.equal((await launch(values)).isNewInstall, true)
  assert.equal((await launch(values)).isNewInstall, false)
})

test('one bad setting does not reset the others', async () => {
  const values = new Map([['settings', '{"format":1,"data":{"language":"ja","theme":"sepia","textScale":9}}']])
  assert.deepEqual((await launch(values)).settings, { ...DEFAULT_SETTINGS, language: 'ja' })
})

test('what format 1 stored opens whole', async () => {
  const sample = JSON.parse(readFileSync(`${__dirname}/../../tests/fixtures/format-1.json`, 'utf8'))
  const { repository, runs, settings } = await launch(new Map(Object.entries(sample)))
  const stored = (key) => JSON.parse(sample[key]).data
  assert.deepEqual(settings, stored('settings'))
  assert.deepEqual(runs.map((run) => run.status).sort(), ['cancelled', 'done', 'done', 'failed'])
  for (const { id } of runs) assert.deepEqual(await repository.loadAnalysis(id), stored(`run:${id}`).analysis)
  const chat = Object.keys(sample).find((key) => key.startsWith('chat:'))
  assert.deepEqual(await repository.loadConversation(chat.slice(5)), stored(chat))
  assert.equal(stored(chat).messages.length, 2)
})
