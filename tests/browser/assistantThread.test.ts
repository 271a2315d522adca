import assert from 'node:assert/strict'
import { test } from 'node:test'
import { EXPLANATION, hold, inChunks, longChat } from '../support/replies'
import { chatSuite, turnsOf } from '../support/chatSuite'
import { serveDuring } from '../support/server'

const { inChat } = chatSuite()
const JUMP = 'assistant.jumpDown'

const atEnd = (page) =>
  page.waitForFunction(() => {
    const { scrollHeight, scrollTop, clientHeight } = document.querySelector('[data-testid=thread]')
    return scrollHeight > clientHeight && clientHeight > 0 && scrollHeight - scrollTop - clientHeight < 2
  })
const frames = (page) => page.evaluate('new Promise((done) => requestAnimationFrame(() => setTimeout(done, 150)))')
const topOf = async (locator) => Math.round((await locator.boundingBox()).y)

test('the list follows a growing reply, lets the reader go, and offers the way back', async (context) => {
  const { page, button, text, send, openai, thread, replyEnds } = await inChat(context)
  const [second, third] = [hold(), hold()]
  const part = (name) => inChunks(`${EXPLANATION}\n\nEnd of ${name}.\n\n`)
  openai.script.push({ chunks: [...part('one'), second, ...part('two'), third, ...part('three')], gapMs: 1 })
  await send('Well?')
  await text('End of one').waitFor()
  await atEnd(page)
  assert.ok(await button(JUMP).isHidden())

  await thread.evaluate((list) => list.scrollBy(0, -200))
  await button(JUMP).waitFor()
  const place = await topOf(text('What to fix first'))
  second.release()
  await text('End of two').waitFor()
  await frames(page)
  assert.equal(await topOf(text('What to fix first')), place)

  await button(JUMP).click()
  third.release()
  await replyEnds()
  await atEnd(page)
  await page.setViewportSize({ width: 390, height: 500 })
  await frames(page)
  await atEnd(page)
  assert.ok(await button(JUMP).isHidden())
})

test('a long chat opens at its end, and keeps the place as earlier messages come in', async (context) => {
  const { page, text, thread, send, button, back, replyEnds } = await inChat(context, { messages: longChat(200) })
  await text('End of reply 199').waitFor()
  await atEnd(page)
  assert.ok((await page.getByTestId('reply').count()) < 5)

  await frames(page)
  const drawn = await page.getByTestId('reply').count()
  const topmost = await page.getByTestId('reply').first().elementHandle()
  await thread.evaluate((list) => (list.scrollTop = 0))
  await page.getByTestId('reply').nth(drawn).waitFor()
  await frames(page)
  const place = await topOf(topmost)
  assert.ok(place > 0 && place < 250, `The reply that was at the top is now at ${place}`)

  await (await topmost.$('[role=link]')).click()
  await back()
  await frames(page)
  assert.equal(await topOf(topmost), place)

  await send('One more?')
  await text('Hello there.').waitFor()
  await replyEnds()
  await atEnd(page)
  assert.ok(await button(JUMP).isHidden())
})

test('scrolling up reaches the first message', async (context) => {
  const { page, text } = await inChat(context, { messages: longChat(12) })
  await atEnd(page)
  await page.waitForFunction(() => {
    const list = document.querySelector('[data-testid=thread]')
    list.scrollTop = 0
    return list.textContent.includes('Question 0:')
  })
  assert.ok(await text('Question 0:').isVisible())
})

test('finished blocks stay mounted while a reply grows and ends', async (context) => {
  const { text, send, openai, replyEnds } = await inChat(context)
  const rest = hold()
  openai.script.push({ chunks: ['First block.\n\n1. An item\n2. Gro', rest, 'wing\n\n', EXPLANATION] })
  await send('Well?')
  const blocks = [await text('First block.').elementHandle(), await text('An item').elementHandle()]
  rest.release()
  await replyEnds()
  for (const block of blocks) assert.ok(await block.evaluate((element) => element.isConnected))
})

test('a double tap sends once and does not stop the reply', async (context) => {
  const { button, composer, text, openai } = await inChat(context)
  openai.script.push({ chunks: ['Going on'], finish: 'stall' })
  await composer.fill('Well?')
  await button('assistant.composer.send').click({ trial: true })
  await button('assistant.composer.send').evaluate(async (send) => {
    send.click()
    await Promise.resolve()
    send.click()
  })
  await text('Going on').waitFor()
  assert.ok(await button('assistant.composer.stop').isVisible())
  assert.equal(openai.chats.length, 1)
})

test('Enter sends, except with Shift, in Japanese input, or past the length limit', async (context) => {
  const { page, composer, text, button, openai, replyEnds } = await inChat(context)
  await composer.fill('x'.repeat(8001))
  await text('Too long to send').waitFor()
  await composer.press('Enter')
  assert.ok(await button('assistant.composer.send').isDisabled())

  await composer.fill('**日本語**')
  await composer.dispatchEvent('keydown', { key: 'Enter', isComposing: true })
  await composer.press('Shift+Enter')
  await page.keyboard.type('<b>two</b>')
  await composer.press('Enter')
  await replyEnds()
  assert.deepEqual(openai.chats.map(turnsOf), [['**日本語**\n<b>two</b>']])
  assert.ok(await text('**日本語** <b>two</b>').isVisible())
  assert.equal(await composer.inputValue(), '')
})

test('lists, tables and code are drawn, and a reply or its code can be copied', async (context) => {
  const { page, button, text, send, openai, replyEnds, lastReply } = await inChat(context)
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write'])
  const reply =
    '1. Fix [Viewport](check:viewport)\n1. これは**「重要」**です\n\n| A | B |\n|-|-|\n| 1 | 2 |\n\n```\n<a href="/">\n```'
  openai.script.push({ chunks: inChunks(reply) })
  await send('Well?')
  await replyEnds()
  assert.match(await lastReply.innerText(), /2\.\s+これは「重要」です/)
  assert.deepEqual(await page.getByRole('cell').allTextContents(), ['1', '2'])

  const clipboard = () => page.evaluate(() => navigator.clipboard.readText())
  await button('assistant.reply.copyCode').click()
  await text('Copied').waitFor()
  assert.equal(await clipboard(), '<a href="/">')
  await button('assistant.reply.copy').click()
  await button('assistant.reply.copy').getByText('Copied').waitFor()
  assert.equal(await clipboard(), reply.replace('[Viewport](check:viewport)', 'Viewport'))
})

test('a reply loads no image, renders no HTML, and opens only a web address that it has shown', async (context) => {
  const { page, button, text, send, openai, replyEnds, lastReply } = await inChat(context)
  const outside = await serveDuring(context, (_, response) => response.end('Outside'))
  const html = `<img src="${outside.url.slice(5)}/tag.png"><script>"a"</script>`
  const refused = '[one](javascript:void(0)) [two](tel:123) [three](file:///notes.txt) [four](https://a@b.example)'
  const chunks = [
    `![A chart](${outside.url}/pixel.png)\n\n${html}\n\n${refused}\n\n[bank.example](${outside.url}/real)`,
  ]
  openai.script.push({ chunks })
  await send('Well?')
  await replyEnds()
  for (const words of ['A chart', html, 'one two three four']) assert.ok(await text(words).isVisible(), words)
  assert.equal(await lastReply.locator('img, script, a').count(), 0)
  assert.deepEqual(await page.getByRole('link').allTextContents(), ['bank.example'])

  await page.getByRole('link').click()
  assert.equal(await page.getByTestId('verbatim').textContent(), `${outside.url}/real`)
  assert.deepEqual(outside.requests, [])
  const [opened] = await Promise.all([page.context().waitForEvent('page'), button('assistant.link.open').click()])
  await opened.waitForURL(`${outside.url}/real`)
})

test('a chat that was drawn ahead opens at its end, and takes a question from Check detail once', async (context) => {
  const { t, page, button, row, back, openai, thread, replyEnds } = await inChat(context, { messages: longChat(20) })
  await back()
  await thread.waitFor({ state: 'hidden' })
  await page.waitForFunction(() => document.querySelector('[data-testid=thread]')?.clientHeight === 0)
  await button('result.ask').click()
  await atEnd(page)

  await back()
  await page.waitForFunction(() => document.querySelector('[data-testid=thread]')?.clientHeight === 0)
  await row(t('sections.metadata')).click()
  await row(t('checks.canonical.name')).click()
  await button('check.ask').click()
  await page.getByText('Hello there.').waitFor()
  await replyEnds()
  assert.equal(openai.chats.length, 1)
  await back()
  await page.getByRole('heading', { name: 'How to fix' }).waitFor()
})
