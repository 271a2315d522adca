import { spawn } from 'node:child_process'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))

/** Tools are started by their script, since the shims in `node_modules/.bin` need a shell on Windows. */
export const tool = (script, ...args) => [join(ROOT, 'node_modules', script), ...args]
export const expo = (...args) => tool('expo/bin/cli', ...args)
export const tsx = (...args) => ['--import', 'tsx', ...args]

/** Runs Node in the project's folder and gives its exit code. It ends when this process is told to. */
export function runNode(args, defaults = {}) {
  const env = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...defaults, ...process.env }
  const child = spawn(process.execPath, [...process.execArgv, ...args], { cwd: ROOT, env, stdio: 'inherit' })
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP']
  const stop = () => child.kill()
  for (const signal of signals) process.on(signal, stop)
  return new Promise((resolve, reject) => {
    child.on('error', reject).on('exit', (code) => {
      for (const signal of signals) process.off(signal, stop)
      resolve(code ?? 1)
    })
  })
}
