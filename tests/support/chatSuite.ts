import assert from 'node:assert/strict'
import { after, before } from 'node:test'
import { launchBrowser } from './browser'
import { installWithRun, type ChatSetup } from './chat'
import { startPreview } from './preview'

/** Shares one browser among a file's tests. Each gets a fresh install, and fails if the app throws. */
export function chatSuite() {
  let browser, preview
  before(async () => {
    preview = await startPreview()
    browser = await launchBrowser()
  })
  after(() => Promise.all([browser?.close(), preview?.close()]))

  async function install(context, setup?: ChatSetup) {
    const app = await installWithRun(browser, preview.url, setup)
    const crashes = []
    app.page.on('pageerror', (error) => crashes.push(error))
    context.after(async () => {
      await app.close()
      assert.deepEqual(crashes, [])
    })
    return app
  }

  /** In the chat, with a valid OpenAI key. */
  async function inChat(context, setup?: ChatSetup) {
    const app = await install(context, setup)
    await app.enterKey(app.openai.key)
    await app.openChat()
    return app
  }

  return { install, inChat }
}

/** What a request said after its instruction. */
export const turnsOf = ({ body }): string[] => body.messages.slice(1).map(({ content }) => content)
