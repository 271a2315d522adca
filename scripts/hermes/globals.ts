import { fromBase64 } from '@exodus/bytes/base64.js'
import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js'
import { latin1toString } from '@exodus/bytes/single-byte.js'

/** What React Native and Expo add to Hermes, and its bare VM lacks. */
Object.assign(globalThis, { TextDecoder, TextEncoder, atob: (text: string) => latin1toString(fromBase64(text)) })
