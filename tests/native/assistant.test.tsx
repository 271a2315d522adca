import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AccessibilityInfo, Keyboard } from 'react-native'
import App from '../../App'
import { assistantClient } from '../../src/api/assistant'
import { providers } from '../../src/stores/providerStore'
import { EXPLANATION } from '../support/replies'
import { startSloppySite } from '../support/sites'

const PATIENCE = { timeout: 60_000 }
const button = (name) => screen.findByRole('button', { name }, PATIENCE)

let site
beforeAll(async () => (site = await startSloppySite()))
afterAll(() => site.close())

test('a reply is drawn and announced, and its check links are read with their status', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  let finish
  jest.spyOn(assistantClient, 'reply').mockImplementation(({ onText }) => {
    onText(EXPLANATION)
    return new Promise((resolve) => (finish = resolve))
  })

  render(<App />)
  fireEvent.changeText(await screen.findByLabelText('Page URL', {}, PATIENCE), site.url)
  await act(() => providers.setKey('openai', 'sk-test'))
  fireEvent.press(await button('Analyze'))
  fireEvent.press(await button('Ask assistant'))
  fireEvent.changeText(await screen.findByLabelText('Message', {}, PATIENCE), 'Well?')
  dismiss.mockClear()
  fireEvent.press(await button('Send'))
  expect(dismiss).toHaveBeenCalled()

  await screen.findByLabelText(/^Meta description \(Failed\) is missing/, {}, PATIENCE)
  await act(async () => finish(null))
  await button('Regenerate')
  expect(announce.mock.calls.map(([words]) => words)).toEqual(['The assistant is replying', 'The reply is complete'])

  fireEvent.press(screen.getByRole('link', { name: 'Meta description (Failed)' }))
  await screen.findByText('How to fix', {}, PATIENCE)

  // Back on Result, the chat is drawn ahead out of sight, and opens from there.
  fireEvent.press(await button('Back'))
  await button('Regenerate')
  fireEvent.press(await button('Back'))
  await button('Ask assistant')
  await screen.findByTestId('thread', { includeHiddenElements: true }, PATIENCE)
  fireEvent.press(await button('Ask assistant'))
  await button('Regenerate')
})
