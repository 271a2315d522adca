import type { Browser, Page } from 'playwright-core'
import type { Message } from '../../src/assistant/conversation'
import { DEFAULT_SETTINGS, type Settings } from '../../src/storage/records'
import { createRepository } from '../../src/storage/repository'
import { openApp, type Device } from './browser'
import { userOf } from './journey'
import { startProviders } from './providers'
import { memoryDisk, runOf, sloppyReport } from './savedRuns'

export const EXPLANATION = `Your page scores **58 out of 100**: search engines can read it, but it tells them little about what you sell.

### What is already good

It is served over [HTTPS](check:https), answers quickly and lets crawlers in.

### What to fix first

1. **[Meta description](check:metaDescription)** is missing, so Google picks the text under your link. Add a sentence or two inside \`<head>\`.
2. **[Title length](check:titleLength)**: "Home" says nothing about the bakery.
   - Name what you sell
   - Name the town
3. **[Viewport](check:viewport)** is missing, so phones show the page shrunk.

\`\`\`html
<meta name="description" content="Sourdough bread, rolls and cakes, baked every morning.">
\`\`\`

| Fix | Points | Effort |
| --- | --- | --- |
| Description | +3 | 5 minutes |
| Viewport | +3 | 1 minute |

> These are points of this app's score, not a promise of rank.

Google's [guide to snippets](https://developers.example/snippets) has more examples.`

/** A text in the pieces that a model would send. */
export const inChunks = (text: string): string[] => text.match(/[^]{1,5}/g) ?? []

/** A promise that holds a scripted stream until it is released. */
export function hold(): Promise<void> & { release(): void } {
  let release = (): void => {}
  return Object.assign(new Promise<void>((resolve) => (release = resolve)), { release: () => release() })
}

/** A saved chat of this many messages. */
export function longChat(length: number): Message[] {
  return Array.from({ length }, (_, n) => ({
    id: `message-${n}`,
    conversationId: 'saved',
    role: n % 2 ? 'assistant' : 'user',
    content: n % 2 ? `${EXPLANATION}\n\nEnd of reply ${n}.` : `Question ${n}: what should I do next?`,
    createdAt: new Date().toISOString(),
    state: 'done',
  }))
}

export interface ChatSetup extends Device {
  messages?: Message[]
  settings?: Partial<Settings>
}

async function savedData({ messages, settings }: ChatSetup): Promise<[string, string][]> {
  const values = new Map<string, string>()
  const repository = createRepository(memoryDisk(values))
  const run = runOf(await sloppyReport(), 'https://bakery.example')
  await repository.open()
  await repository.saveSettings({ ...DEFAULT_SETTINGS, ...settings })
  await repository.saveRun(run)
  const header = { id: 'saved', analysisId: run.analysis.id, createdAt: run.analysis.startedAt, draft: '' }
  if (messages) await repository.saveConversation({ ...header, provider: 'openai', model: 'gpt-6-luna', messages })
  return [...values]
}

function chatUser(page: Page, language?: string) {
  const user = userOf(page, language)
  const { t, button } = user
  const field = (key: string) => page.getByLabel(t(key), { exact: true }).filter({ visible: true })
  const composer = field('assistant.composer.label')
  const keyField = field('assistant.settings.key')
  const openResult = () => user.row('bakery.example').click()
  return {
    ...user,
    composer,
    keyField,
    modelField: field('assistant.settings.model'),
    thread: page.getByTestId('thread'),
    lastReply: page.getByTestId('reply').last(),
    openResult,
    async openChat() {
      await openResult()
      await button('result.ask').click()
      await composer.waitFor()
    },
    /** From Home, and back to it. */
    async enterKey(key: string) {
      await user.tab('Settings')
      await keyField.fill(key)
      await user.tab('Analyze')
    },
    async send(question: string) {
      await composer.fill(question)
      await button('assistant.composer.send').click()
    },
    replyEnds: () => button('assistant.reply.regenerate').waitFor(),
  }
}

/** The app at Home with one saved analysis, and a stand-in for each provider. */
export async function installWithRun(browser: Browser, url: string, setup: ChatSetup = {}) {
  const [providers, page, data] = await Promise.all([startProviders(), openApp(browser, url, setup), savedData(setup)])
  await page.getByRole('tab').first().waitFor()
  await page.evaluate(
    `localStorage.clear(); ${JSON.stringify(data)}.forEach((entry) => localStorage.setItem(...entry))`,
  )
  await page.addInitScript(providers.browserScript)
  await page.reload()
  return {
    ...chatUser(page, setup.settings?.language),
    page,
    openai: providers.openai,
    mistral: providers.mistral,
    close: () => Promise.all([page.context().close(), providers.close()]),
  }
}
