import { readdirSync } from 'node:fs'
import { join, sep } from 'node:path'
import { expo, ROOT, runNode, tool, tsx } from './run.mjs'

/** Node 20's test runner takes no globs. */
function testFiles(...folders) {
  return folders
    .flatMap((folder) => readdirSync(join(ROOT, folder), { recursive: true }).map((file) => join(folder, file)))
    .map((file) => file.replaceAll(sep, '/'))
    .filter((file) => file.endsWith('.test.ts'))
    .sort()
}

/** The engine has to fit a phone, so the tests get a small heap. */
const nodeTest = (files) => tsx('--max-old-space-size=512', '--test', '--test-reporter=spec', ...files)
const isUnitTest = (file) => !/^tests\/(shared|browser|native)\//.test(file)

/** Hermes' bytecode compiler has no build for Linux or Windows on Arm. */
const bytecode = process.arch === 'arm64' && process.platform !== 'darwin' ? ['--no-bytecode'] : []

const STEPS = {
  format: () => tool('prettier/bin/prettier.cjs', '--check', '.'),
  lint: () => tool('eslint/bin/eslint.js', '--max-warnings=0', '.'),
  types: () => tool('typescript/bin/tsc', '--noEmit'),
  unit: () => nodeTest(testFiles('src', 'scripts', 'tests').filter(isUnitTest)),
  native: () => tool('jest/bin/jest.js'),
  export: () => expo('export', '--platform', 'all', '--output-dir', process.env.WEB_BUILD ?? 'dist', ...bytecode),
  chrome: () => tsx('tests/support/chrome.ts'),
  browser: () => nodeTest(testFiles('tests/browser')),
  shared: () => nodeTest(testFiles('tests/shared')),
}

/** Runs the named steps, or all that need nothing from outside the repository, up to the first that fails. */
export async function runSteps(names) {
  const known = Object.keys(STEPS)
  if (!names.every((name) => known.includes(name))) {
    console.error(`Usage: npm test -- [${known.join('] [')}]`)
    return 2
  }
  for (const name of names.length > 0 ? names : known.filter((step) => step !== 'shared')) {
    console.log(`\n== ${name}`)
    const code = await runNode(STEPS[name]())
    if (code !== 0) {
      console.error(`\nFailed. To repeat this step: npm test -- ${name}`)
      return code
    }
  }
  return 0
}
