import { spawnSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT } from './run.mjs'

/** npm writes this last, so an interrupted install lacks it. */
const INSTALL_RECORD = '.package-lock.json'

/** Installs the packages if any is missing, and gives npm's exit code. All it prints goes to standard error. */
export function installMissing() {
  const { dependencies, devDependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'))
  const needed = [INSTALL_RECORD, ...Object.keys({ ...dependencies, ...devDependencies })]
  if (needed.every((name) => existsSync(join(ROOT, 'node_modules', name)))) return 0

  console.error('Installing packages. This happens once, and takes a minute or two.')
  const command = 'npm install --include=dev --no-save --no-audit --no-fund --loglevel=error'
  return spawnSync(command, { cwd: ROOT, shell: true, stdio: ['ignore', 2, 2] }).status ?? 1
}
