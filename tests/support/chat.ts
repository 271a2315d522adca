import type { Browser, Page } from 'playwright-core'
import type { Message } from '../../src/assistant/conversation'
import { DEFAULT_SETTINGS, type Settings } from '../../src/storage/records'
import { createRepository } from '../../src/storage/repository'
import { openApp, type Device } from './browser'
import { userOf } from './journey'
import { startProviders } from './providers'
import { memoryDisk, runOf, sloppyReport } from './savedRuns'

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
