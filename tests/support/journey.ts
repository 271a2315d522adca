import type { Locator, Page } from 'playwright-core'
import { BRIDGE_PATH } from '../../src/api/bridgeProtocol'
import { i18n } from '../../src/i18n'

/** Finds the app's controls by their accessible names, in one language. */
export function userOf(page: Page, language = 'en') {
  const t = i18n.getFixedT(language)
  const button = (key: string): Locator => page.getByRole('button', { name: t(key), exact: true })
  return {
    t,
    button,
    gauge: page.getByRole('img', { name: new RegExp(`^${t('score.label', { score: 77 }).replace('77', '\\d+')}`) }),
    text: (text: string | RegExp): Locator => page.getByText(text).filter({ visible: true }).first(),
    /** A row whose name begins with this text. */
    row: (start: string): Locator =>
      page.getByRole('button', { name: new RegExp(`^${start.replace(/[^\p{L}\d ,]/gu, '.')}`, 'u') }),
    tab: (name: string) => page.getByRole('tab', { name: t(`tabs.${name}`) }).click(),
    back: () => button('common.back').click(),
    async analyze(address: string) {
      await page.getByRole('textbox', { name: t('home.url') }).fill(address)
      await button('home.analyze').click()
    },
  }
}

/** Has the bridge ask loopback servers in place of these origins. It is asked for no other outside address. */
export async function standIn(page: Page, servers: Record<string, string>): Promise<void> {
  await page.route(`**${BRIDGE_PATH}`, (route) => {
    const order = route.request().postDataJSON()
    const { origin, hostname } = new URL(order.url)
    if (hostname === '127.0.0.1') return route.continue()
    if (!servers[origin]) return route.abort()
    return route.continue({ postData: { ...order, url: order.url.replace(origin, servers[origin]) } })
  })
}

export function storedValues(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }))
}

export const FIXED_HEAD = `<title>Sourdough bread, baked daily at Miller's Bakery</title>
<meta name="viewport" content="width=device-width, initial-scale=1"><meta charset="utf-8">
<meta name="description" content="Sourdough bread, rolls and cakes, baked every morning from flour, water and salt.">`
