import NetInfo from '@react-native-community/netinfo'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import App from '../../App'
import { startGoodSite } from '../support/sites'

// With a cold cache, React Native is compiled piece by piece while the app renders.
const PATIENCE = { timeout: 120_000 }

let site
beforeAll(async () => (site = await startGoodSite({ secure: false })))
afterAll(() => site.close())

test('the app goes from a typed address to a Result', async () => {
  render(<App />)
  fireEvent.changeText(await screen.findByLabelText('Page URL', {}, PATIENCE), site.url)
  fireEvent.press(screen.getByRole('button', { name: 'Analyze' }))

  // Only https and HSTS are amiss. On Android this score needs the second request for the page's encoding.
  await screen.findByLabelText(/^Score 95\b/, {}, PATIENCE)
  expect(site.requests.filter((line) => line === 'GET /')).toHaveLength(Platform.OS === 'android' ? 2 : 1)

  const { configure, addEventListener } = NetInfo
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false)
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(addEventListener.mock.invocationCallOrder[0])
})
