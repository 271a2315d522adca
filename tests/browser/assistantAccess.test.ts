import assert from 'node:assert/strict'
import { test } from 'node:test'
import { screenFaults } from '../support/access'
import { EXPLANATION, hold } from '../support/replies'
import { chatSuite } from '../support/chatSuite'
import { ERRORS } from '../support/providers'

const { install } = chatSuite()

for (const look of [
  { colorScheme: 'light' },
  { colorScheme: 'dark', width: 320, height: 700, settings: { textScale: 1.5, language: 'ja' } },
]) {
  test(`every state of the assistant is accessible and fits: ${look.colorScheme}`, async (context) => {
    const { page, t, button, text, keyField, thread, openai, ...user } = await install(context, look)
    const faults = []
    async function inspect(state, sign) {
      await sign.waitFor()
      faults.push(...(await screenFaults(page)).map((fault) => `${state}: ${fault}`))
    }

    await user.openChat()
    await inspect('no key', button('assistant.openSettings'))
    await button('assistant.openSettings').click()
    await keyField.fill('sk-wrong-key')
    await button('assistant.settings.test').click()
    await inspect('key rejected', page.getByRole('alert'))
    await keyField.fill(openai.key)
    await button('assistant.settings.test').click()
    await inspect('key accepted', text('gpt-6-luna'))
    await button('assistant.settings.choose').click()
    await inspect('models', text('o-standin'))
    await button('common.close').click()
    await user.back()
    await button('assistant.sent.title').click()
    await inspect('summary', page.getByTestId('verbatim'))
    await button('common.close').click()

    const words = hold()
    openai.script.push({ chunks: [words, EXPLANATION], finish: 'stall' }, { error: ERRORS.openai.unknownModel })
    await button('assistant.questions.explain').click()
    await inspect('waiting', text(t('assistant.reply.waiting')))
    words.release()
    await inspect('streaming', text('has more examples'))
    await button('assistant.composer.stop').click()
    await inspect('stopped', button('assistant.reply.regenerate'))
    await page.getByRole('link').last().click()
    await inspect('link', button('assistant.link.open'))
    await button('common.cancel').click()
    await user.send('Well?')
    await inspect('failed', button('common.retry'))
    await thread.evaluate((list) => (list.scrollTop = 0))
    await inspect('scrolled up', button('assistant.jumpDown'))
    assert.deepEqual(faults, [])
  })
}
