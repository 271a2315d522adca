import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import { createServer as createSecureServer, type ServerOptions } from 'node:https'
import type { AddressInfo } from 'node:net'
import type { TestContext } from 'node:test'

export interface LocalServer {
  /** The origin, with no closing slash. */
  url: string
  /** Every request so far, such as `'GET /robots.txt'`. */
  requests: string[]
  /** The requests that have been neither answered in full nor hung up on. */
  unfinished(): string[]
  close(): Promise<void>
}

/** Serves on a free loopback port; over https when given a key and a certificate. */
export async function serve(listener: RequestListener, tls?: ServerOptions): Promise<LocalServer> {
  const requests: string[] = []
  const open = new Map<object, string>()
  const server = tls ? createSecureServer(tls) : createServer()
  server.on('request', (request, response) => {
    const line = `${request.method} ${request.url}`
    requests.push(line)
    open.set(response, line)
    response.on('close', () => open.delete(response))
    listener(request, response)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `${tls ? 'https' : 'http'}://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    unfinished: () => [...open.values()],
    async close() {
      const closed = new Promise((resolve) => server.close(resolve))
      server.closeAllConnections()
      await closed
    },
  }
}

/** Serves until the test ends. */
export async function serveDuring(test: TestContext, listener: RequestListener): Promise<LocalServer> {
  const server = await serve(listener)
  test.after(server.close)
  return server
}
