import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { test } from 'node:test'
import { BRIDGE_PATH } from '../../src/api/bridgeProtocol'
import { ROOT } from '../../tests/support/cli'
import { serve, serveDuring } from '../../tests/support/server'

test(
  '`npm run web` serves the bridge on the given port, and stops with the launcher',
  { timeout: 120_000 },
  async (t) => {
    const site = await serveDuring(t, (_, response) => response.end('from the site'))
    const { url: preview, close } = await serve(() => {})
    await close()

    const launcher = spawn(process.execPath, ['scripts/launch.mjs', 'web', '--port', new URL(preview).port], {
      cwd: ROOT,
    })
    t.after(() => launcher.kill())
    let output = ''
    await new Promise((resolve, reject) => {
      launcher.stderr.on('data', (text) => (output += text))
      launcher.stdout.on('data', (text) => (output += text).includes('Waiting on') && resolve(null))
      launcher.on('exit', () => reject(new Error(output)))
    })

    const body = JSON.stringify({ url: site.url, method: 'GET', accept: '*/*' })
    const ask = (origin) => fetch(preview + BRIDGE_PATH, { method: 'POST', body, headers: { origin } })
    assert.equal(await (await ask(preview)).text(), 'from the site')
    assert.equal((await ask(site.url)).status, 403)

    launcher.kill()
    await once(launcher, 'exit')
    await assert.rejects(ask(preview))
  },
)
