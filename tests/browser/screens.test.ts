import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { screenFaults } from '../support/access'
import { launchBrowser } from '../support/browser'
import { startPreview } from '../support/preview'
import { tour } from '../support/tour'

let browser, preview
before(async () => {
  preview = await startPreview()
  browser = await launchBrowser()
})
after(() => Promise.all([browser?.close(), preview?.close()]))

for (const look of [
  { language: 'en', colorScheme: 'light' },
  { language: 'de', colorScheme: 'dark', largeText: true, width: 320, height: 700 },
]) {
  test(`every screen is accessible and fits: ${Object.values(look).join(' ')}`, async () => {
    const faults = []
    await tour(browser, preview.url, look, async (screen, page) => {
      const found = await screenFaults(page)
      faults.push(...found.map((fault) => `${screen}: ${fault}`))
    })
    assert.deepEqual(faults, [])
  })
}
