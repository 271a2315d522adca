import { execFileSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { extname, join, resolve } from 'node:path'
import { withBridge } from '../../scripts/preview/bridge'
import { serve, type LocalServer } from './server'

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
  '.svg': 'image/svg+xml',
}

/** Serves an exported web build and the real bridge. */
export async function startPreview(build = process.env.WEB_BUILD ?? 'dist'): Promise<LocalServer> {
  const folder = resolve(__dirname, '../..', build)
  if (!existsSync(join(folder, 'index.html'))) throw new Error(`No web build in ${folder}. Run: npm test -- export`)
  return serve(
    withBridge((request, response) => {
      const path = decodeURI(new URL(request.url ?? '/', 'http://preview').pathname)
      const file = join(folder, extname(path) ? path : 'index.html')
      readFile(file).then(
        (body) =>
          response.writeHead(200, { 'content-type': TYPES[extname(file)] ?? 'application/octet-stream' }).end(body),
        () => response.writeHead(404).end(),
      )
    }),
  )
}

/** Exports today's source for `startPreview`, unless `WEB_BUILD` already names a build. */
export function exportPreview(): void {
  if (process.env.WEB_BUILD) return
  const command = ['scripts/launch.mjs', 'export', '--platform', 'web', '--output-dir', 'build/web']
  execFileSync(process.execPath, command, { cwd: resolve(__dirname, '../..'), stdio: ['ignore', 2, 2] })
  process.env.WEB_BUILD = 'build/web'
}
