import { fetch } from 'expo/fetch'
import { Platform } from 'react-native'
import { createAssistantClient } from './assistantClient'

export const assistantClient = createAssistantClient({
  fetch,
  // The phones cache whatever they aren't told not to. In a browser the header would need the provider's CORS consent.
  headers: Platform.OS === 'web' ? {} : { 'Cache-Control': 'no-cache, no-store' },
})
