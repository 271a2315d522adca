import axe from 'axe-core'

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

/** What axe-core finds serious or critical on the screen, and the text that doesn't fit it. */
export async function screenFaults(page): Promise<string[]> {
  // A colour in mid-fade has no meaningful contrast.
  await page.waitForTimeout(350)
  await page.waitForFunction(() =>
    document.getAnimations().every((run) => run.playState !== 'running' || run.effect.getTiming().iterations > 1),
  )
  return [...(await accessFaults(page)), ...(await page.evaluate(offScreenTexts))]
}
