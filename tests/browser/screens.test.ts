import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import axe from 'axe-core'
import { launchBrowser } from '../support/browser'
import { startPreview } from '../support/preview'
import { tour } from '../support/tour'

let browser, preview
before(async () => ([browser, preview] = await Promise.all([launchBrowser(), startPreview()])))
after(() => Promise.all([browser.close(), preview.close()]))

async function accessFaults(page) {
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate('axe.run()')
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`)
}

/** Text that runs off the screen, other than in a box that scrolls sideways. */
function offScreenTexts() {
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => {
      for (let box = text.parentElement; box; box = box.parentElement) {
        if (getComputedStyle(box).overflowX === 'auto') return false
      }
      const { left, right, width } = text.getBoundingClientRect()
      return width > 0 && !text.closest('[aria-hidden=true]') && (left < 0 || right > innerWidth)
    })
    .map((text) => `off the screen: ${text.textContent}`)
}

for (const look of [
  { language: 'en', colorScheme: 'light' },
  { language: 'de', colorScheme: 'dark', largeText: true, width: 320, height: 700 },
]) {
  test(`every screen is accessible and fits: ${Object.values(look).join(' ')}`, async () => {
    const faults = []
    await tour(browser, preview.url, look, async (screen, page) => {
      // A colour in mid-fade has no meaningful contrast.
      await page.waitForTimeout(350)
      await page.waitForFunction(() =>
        document.getAnimations().every((run) => run.playState !== 'running' || run.effect.getTiming().iterations > 1),
      )
      const found = [...(await accessFaults(page)), ...(await page.evaluate(offScreenTexts))]
      faults.push(...found.map((fault) => `${screen}: ${fault}`))
    })
    assert.deepEqual(faults, [])
  })
}
