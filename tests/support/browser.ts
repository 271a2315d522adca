import { chromium, type Browser, type Page } from 'playwright-core'
import { chromePath } from './chrome'

export interface Device {
  width?: number
  height?: number
  colorScheme?: 'light' | 'dark'
  locale?: string
  deviceScaleFactor?: number
}

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]']

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: chromePath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  })
}

/** Opens the app as a fresh install. Requests that would leave this machine are aborted. */
export async function openApp(browser: Browser, url: string, device: Device = {}): Promise<Page> {
  const { width = 390, height = 844, colorScheme = 'light', locale = 'en-US', deviceScaleFactor } = device
  const context = await browser.newContext({ viewport: { width, height }, colorScheme, locale, deviceScaleFactor })
  await context.route(
    ({ hostname }) => !LOOPBACK.includes(hostname),
    (route) => route.abort(),
  )
  const page = await context.newPage()
  await page.goto(url)
  return page
}
