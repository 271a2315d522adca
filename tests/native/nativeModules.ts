/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory can't use imports */

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }))

jest.mock('expo/fetch', () => {
  const { fetch, XMLHttpRequest } = require('../support/phone').standInPhone(process.env.EXPO_OS)
  globalThis.XMLHttpRequest = XMLHttpRequest
  return { fetch }
})

// The decoder takes a global Buffer as a sign of Node, with Node's full TextDecoder. A phone has neither.
const nodeBuffer = globalThis.Buffer
globalThis.Buffer = undefined
require('@exodus/bytes/encoding.js')
globalThis.Buffer = nodeBuffer
