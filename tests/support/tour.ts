import type { Browser, Page } from 'playwright-core'
import { LANGUAGE_NAMES } from '../../src/i18n'
import type { Language } from '../../src/storage/records'
import { openApp, type Device } from './browser'
import { FIXED_HEAD, standIn, userOf } from './journey'
import { startProviders } from './providers'
import { startSloppySite } from './sites'

export interface Look extends Device {
  language: Language
  largeText?: boolean
}

const SITE = 'millers-bakery.example'
const REPLY = `Your page is off to a fair start, and three fixes would lift it most.

1. **[Broken links](check:brokenLinks)**: the link to \`/old-menu\` leads nowhere. Point it at your current menu.
2. **[Image weight](check:imageWeight)**: three photos are slow on a phone. Save them as WebP, under 200 KB.
3. **[Canonical URL](check:canonical)**: tell search engines which address to list.

\`\`\`html
<link rel="canonical" href="https://${SITE}/">
\`\`\``

/** Uses the app as a site owner would, and stops at every screen. */
export async function tour(
  browser: Browser,
  url: string,
  look: Look,
  stop: (name: string, page: Page) => Promise<void>,
): Promise<void> {
  const [site, providers, page] = await Promise.all([startSloppySite(), startProviders(), openApp(browser, url, look)])
  const { t, button, gauge, text, row, tab, back, analyze } = userOf(page, look.language)
  try {
    await page.addInitScript(providers.browserScript)
    await page.reload()
    await standIn(page, { [`https://${SITE}`]: site.url })
    await userOf(page).tab('Settings')
    await page.getByRole('radio', { name: LANGUAGE_NAMES[look.language] }).click()
    if (look.largeText) {
      const slider = page.getByRole('slider')
      await slider.click({ position: { x: (await slider.boundingBox())!.width - 2, y: 22 } })
    }
    await page.getByLabel(t('assistant.settings.key'), { exact: true }).fill(providers.openai.key)
    await stop('settings', page)
    await button('settings.deleteAll').evaluate((last) => last.scrollIntoView())
    await stop('settings-end', page)
    await tab('History')
    await stop('history-empty', page)
    await tab('Showcase')
    await stop('showcase', page)
    await tab('Analyze')
    await analyze('name:secret@example.org')
    await stop('home-invalid', page)

    site.delayMs = 2000
    await analyze(SITE)
    await page.getByRole('progressbar').waitFor()
    await stop('home-running', page)
    site.delayMs = 0
    await gauge.waitFor()
    await back()
    await analyze('gone.example')
    await button('common.retry').waitFor()
    await stop('result-failed', page)
    await back()
    await row(SITE).click()
    site.html = site.html.replace('<title>Home</title>', FIXED_HEAD)
    await button('result.reanalyze').click()
    await text('Sourdough bread, baked daily').waitFor()
    await stop('result', page)
    await row(t('sections.content')).click()
    await stop('result-open', page)
    await row(t('checks.imageAlt.name')).click()
    await stop('check', page)
    await back()
    await button('result.compare').click()
    await stop('compare', page)
    await back()
    await button('result.ask').click()
    await button('assistant.questions.explain').waitFor()
    await stop('assistant-empty', page)
    providers.openai.script.push({ chunks: [REPLY] })
    await button('assistant.questions.explain').click()
    await button('assistant.reply.copy').waitFor()
    await stop('assistant', page)
    await back()
    await button('common.delete').click()
    await stop('confirm', page)
    await button('common.cancel').click()
    await back()
    await stop('home', page)
    await tab('History')
    await stop('history', page)
    await row(`${SITE},`).click()
    await stop('timeline', page)
    await back()
    await tab('Analyze')
    await page.context().setOffline(true)
    await stop('home-offline', page)
  } finally {
    await Promise.all([page.context().close(), site.close(), providers.close()])
  }
}
