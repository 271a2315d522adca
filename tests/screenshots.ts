import { join } from 'node:path'
import { launchBrowser } from './support/browser'
import { exportPreview, startPreview } from './support/preview'
import { tour, type Look } from './support/tour'

const FOLDER = 'build/screenshots'
const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 700 },
]
const LOOKS: Look[] = [
  { language: 'en', colorScheme: 'light' },
  { language: 'de', colorScheme: 'dark', largeText: true },
  { language: 'ja', colorScheme: 'dark', largeText: true },
]

async function main(): Promise<void> {
  exportPreview()
  const preview = await startPreview()
  const browser = await launchBrowser()
  const capture = (look: Look): Promise<void> =>
    tour(browser, preview.url, look, async (screen, page) => {
      await page.waitForTimeout(900)
      await page.screenshot({ path: join(FOLDER, `${look.language}-${look.width}`, `${screen}.png`) })
    })
  try {
    for (const size of SIZES) await Promise.all(LOOKS.map((look) => capture({ ...look, ...size })))
    console.log(`Every screen is in ${FOLDER}`)
  } finally {
    await Promise.all([browser.close(), preview.close()])
  }
}

void main()
