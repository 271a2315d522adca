import { request, type IncomingHttpHeaders, type IncomingMessage } from 'node:http'
import { createGunzip } from 'node:zlib'

/**
 * Stand-ins for `expo/fetch` and React Native's `XMLHttpRequest` that misbehave as their source says the phones do
 * (see docs/development.md). They reach loopback servers over http, and nothing else.
 */
export function standInPhone(os: 'ios' | 'android') {
  const cookies = new Map<string, string>()
  const cache = new Map<string, { status: number; headers: IncomingHttpHeaders; chunks: Buffer[] }>()
  /** The addresses that were answered from the device's own files. */
  const filesRead: string[] = []
  const plainError = () => new Error(os === 'ios' ? 'ネットワーク接続が切れました。' : 'fetch failed: Canceled')

  interface Call {
    method: string
    headers: Record<string, string>
    signal?: AbortSignal
    sendsCookies: boolean
    follows: boolean
  }

  async function send(url: string, call: Call): Promise<{ url: string; message: IncomingMessage }> {
    const { host, hostname } = new URL(url)
    if (hostname !== '127.0.0.1') throw plainError()
    const headers = {
      'User-Agent': os === 'ios' ? 'CFNetwork/1568 Darwin/24.0.0' : 'okhttp/4.12.0',
      'Accept-Encoding': 'gzip',
      ...(call.sendsCookies && cookies.has(host) ? { Cookie: cookies.get(host) } : {}),
      ...call.headers,
    }
    const message = await new Promise<IncomingMessage>((resolve, reject) => {
      const sent = request(url, { method: call.method, headers, agent: false }, resolve)
      call.signal?.addEventListener('abort', () => sent.destroy())
      sent.on('error', () => reject(plainError())).end()
    })
    const { location, 'set-cookie': [cookie] = [] } = message.headers
    if (call.sendsCookies && cookie) cookies.set(host, cookie)
    if (!call.follows || !location) return { url, message }
    message.destroy()
    return send(new URL(location, url).href, call)
  }

  async function* bodyOf(message: IncomingMessage, onWhole: (chunks: Buffer[]) => void) {
    const chunks: Buffer[] = []
    const gunzip = message.headers['content-encoding'] === 'gzip' ? createGunzip() : null
    if (gunzip) message.on('error', (error) => gunzip.destroy(error)).pipe(gunzip)
    try {
      for await (const chunk of gunzip ?? message) {
        chunks.push(chunk)
        yield chunk
      }
      onWhole(chunks)
    } catch {
      // Android ends a cut body as if it were whole. On iOS the read never settles, even after an abort.
      if (os === 'ios') await new Promise(() => {})
    }
  }

  function responseOf(status: number, sent: IncomingHttpHeaders, chunks: Iterator<Buffer> | AsyncIterator<Buffer>) {
    const headers = new Headers(Object.entries(sent).map(([name, value]) => [name, [value].flat().join(', ')]))
    if (os === 'android' && headers.has('content-encoding')) {
      headers.delete('content-encoding')
      headers.delete('content-length')
    }
    // `cancel` leaves the download running.
    const reader = { read: async () => chunks.next(), cancel: async () => {} }
    return { status, headers, body: { getReader: () => reader } }
  }

  async function fetch(url: string, init: RequestInit & { headers?: Record<string, string> } = {}) {
    if (url.startsWith('file:') || (os === 'android' && new URL(url).hostname === 'filesystem.local')) {
      filesRead.push(url)
      return responseOf(200, {}, [Buffer.from('private')].values())
    }
    const { method = 'GET', headers = {}, signal } = init
    const cacheControl = headers['Cache-Control'] ?? ''
    const cached = method === 'GET' && !cacheControl.includes('no-cache') && cache.get(url)
    if (cached) return responseOf(cached.status, cached.headers, cached.chunks.values())

    const options = { sendsCookies: init.credentials !== 'omit', follows: init.redirect !== 'manual' }
    const { message } = await send(url, { method, headers, signal: signal ?? undefined, ...options })
    const head = { status: message.statusCode ?? 0, headers: message.headers }
    const keep = (chunks: Buffer[]) => {
      if (method === 'GET' && !cacheControl.includes('no-store')) cache.set(url, { ...head, chunks })
    }
    return responseOf(head.status, head.headers, bodyOf(message, keep))
  }

  class XMLHttpRequest {
    static HEADERS_RECEIVED = 2
    readyState = 0
    status = 0
    responseURL?: string
    withCredentials = true
    onreadystatechange: (() => void) | null = null
    private call = { method: 'GET', url: '', headers: {} as Record<string, string> }
    private answered: IncomingHttpHeaders = {}
    private controller = new AbortController()

    open(method: string, url: string) {
      this.call = { method, url, headers: {} }
    }
    setRequestHeader(name: string, value: string) {
      this.call.headers[name] = value
    }
    getResponseHeader(name: string) {
      const isHidden = name === 'content-encoding' && !this.call.headers['Accept-Encoding']
      return isHidden ? null : (this.answered[name] ?? null)
    }
    abort() {
      this.controller.abort()
    }
    send() {
      const options = { signal: this.controller.signal, sendsCookies: this.withCredentials, follows: true }
      void send(this.call.url, { ...this.call, ...options })
        .then(
          ({ url, message }) => ({
            readyState: 2,
            responseURL: url,
            status: message.statusCode,
            answered: message.headers,
          }),
          () => ({ readyState: 4 }),
        )
        .then((state) => Object.assign(this, state).onreadystatechange?.())
    }
  }

  return { fetch, XMLHttpRequest, filesRead }
}
