import { getBOMEncoding, labelToName, TextDecoder } from '@exodus/bytes/encoding.js'
import sniffEncoding from 'html-encoding-sniffer'

import type { Work } from '../work'
import type { CharsetSource } from './facts'
import { charsetLabel } from './html/metadata'
import { scanHtml } from './html/scanHtml'

const CHUNK_BYTES = 32 * 1024
const UNDECLARED = 'undeclared'

/** Turns a page's bytes into text as a browser does, and says where the encoding was declared. */
export function* decodePage(
  bytes: Uint8Array,
  contentType: string | null,
): Work<{ text: string; charset: CharsetSource }> {
  const label = charsetLabel(contentType ?? '')
  const encoding = sniffEncoding(bytes, { transportLayerEncodingLabel: label, defaultEncoding: UNDECLARED })
  const text = yield* decode(bytes, encoding === UNDECLARED ? 'utf-8' : encoding)

  if (getBOMEncoding(bytes)) return { text, charset: 'bom' }
  if (label !== undefined && labelToName(label)) return { text, charset: 'header' }
  if (encoding !== UNDECLARED) return { text, charset: 'early' }
  return { text, charset: (yield* scanHtml(text)).hasMetaCharset ? 'late' : 'none' }
}

function* decode(bytes: Uint8Array, encoding: string): Work<string> {
  // The Encoding Standard reads a few unsafe encodings as one replacement character, and has no decoder for them.
  if (encoding === 'replacement') return '\ufffd'
  const decoder = new TextDecoder(encoding)
  const parts: string[] = []
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    parts.push(decoder.decode(bytes.subarray(at, at + CHUNK_BYTES), { stream: true }))
    yield
  }
  parts.push(decoder.decode())
  return parts.join('')
}
