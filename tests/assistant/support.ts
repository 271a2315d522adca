import { setImmediate as nextTurn } from 'node:timers/promises'
import { createAssistantClient } from '../../src/api/assistantClient'
import { PROVIDER_FACTS } from '../../src/assistant/client'
import { startProviders } from '../support/providers'

export const QUESTION = { instruction: 'Be brief.', turns: [{ role: 'user', content: 'Why?' }] }

/** Asks for one reply, and gives its text with its outcome. */
export async function replyOf(client, access, request = {}) {
  let text = ''
  const onText = (piece) => (text += piece)
  const failure = await client.reply({ ...QUESTION, access, signal: new AbortController().signal, onText, ...request })
  return { text, failure }
}

/** The real client against a provider's stand-in, which closes with the test. */
export async function connect(t, provider) {
  const providers = await startProviders()
  t.after(providers.close)
  const standIn = providers[provider]
  const client = createAssistantClient({ fetch: providers.fetch })
  const access = { provider, key: standIn.key, model: PROVIDER_FACTS[provider].defaultModel }
  const play = (scripted, request = {}) => {
    if (scripted) standIn.script.push(scripted)
    return replyOf(client, access, request)
  }
  return { providers, standIn, client, access, play }
}

/** Lets every pending promise run. */
export const settle = () => nextTurn()

export async function until(isTrue) {
  while (!isTrue()) await nextTurn()
}
