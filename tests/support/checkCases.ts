import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { CHECKS } from '../../src/analysis/checks'
import texts from '../../src/i18n/locales/en/checks.json'
import { onMockClock, run } from './cannedSite'

/** The values that a result's English line names and its `measured` lacks. */
export function missingValues({ checkKey, messageKey, measured }) {
  const names = [...texts[checkKey].messages[messageKey].matchAll(/\{\{(\w+)/g)].map((match) => match[1])
  return names.filter((name) => measured[name] === undefined)
}

/**
 * Tests a section's checks. A case is `[name, changes to the perfect site, 'status message', some measured values]`.
 * The cases must reach every message, and each message's line must find its values.
 */
export function checkCases(section, casesByKey) {
  for (const { key, messages } of CHECKS.filter((check) => check.section === section)) {
    describe(key, () => {
      const cases = casesByKey[key]
      for (const [name, changes, verdict, values = {}] of cases) {
        test(`${name}: ${verdict}`, async (t) => {
          const result = (await onMockClock(t, () => run(changes))).checks[key]
          assert.equal(`${result.status} ${result.messageKey}`, verdict)
          assert.deepEqual(result.measured, { ...result.measured, ...values })
          assert.deepEqual(missingValues(result), [])
        })
      }
      test('every message has a case and an English line', () => {
        assert.deepEqual(new Set(cases.map(([, , verdict]) => verdict.split(' ')[1])), new Set(messages))
        assert.deepEqual(new Set(Object.keys(texts[key].messages)), new Set(messages))
      })
    })
  }
}
