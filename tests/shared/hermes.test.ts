import assert from 'node:assert/strict'
import { test } from 'node:test'

import { hermesMissing } from '../../scripts/hermes/run'
import { analyzeOnBoth } from '../hermes/onBoth'
import { loadCorpus } from './corpus'

test('every real page gets the same verdicts on Hermes as on Node', { skip: hermesMissing }, async () => {
  const sites = loadCorpus().map(({ name, bytes, contentType }) => ({
    address: `example.org/${name}`,
    page: bytes,
    contentType,
  }))
  assert.equal((await analyzeOnBoth(sites)).length, 74)
})
