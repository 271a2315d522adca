import { spawnSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { dirname, join, resolve } from 'node:path'

import { build, type Plugin } from 'esbuild'

const load = createRequire(resolve('package.json'))
const RESULT = 'RESULT '
const BINARIES: Record<string, string | undefined> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
}

/** Why the engine can't run on Hermes on this computer, or false if it can. */
export const hermesMissing =
  process.platform === 'linux' && process.arch.startsWith('arm') && 'hermes-engine-cli has no VM for Linux on Arm'

/** Applies a package's `react-native` map of files, as Metro does. */
const nativeFiles: Plugin = {
  name: 'react-native-files',
  setup(bundler) {
    bundler.onLoad({ filter: /node_modules.*\.js$/ }, ({ path }) => {
      const [, root, file] = /^(.*node_modules\/(?:@[^/]+\/)?[^/]+)\/(.*)$/.exec(path.replaceAll('\\', '/'))!
      const swapped = JSON.parse(readFileSync(`${root}/package.json`, 'utf8'))['react-native']?.[`./${file}`]
      return swapped ? { contents: `export * from ${JSON.stringify(join(root!, swapped))}`, resolveDir: root } : null
    })
  },
}

async function compile(module: string): Promise<string> {
  const bundle = await build({
    stdin: {
      resolveDir: resolve('.'),
      contents: `
        import './scripts/hermes/prelude'
        import * as jobs from ${JSON.stringify(resolve(module))}
        Promise.resolve().then(() => jobs[JOB](JSON.parse(INPUT))).then(
          (result) => print(${JSON.stringify(RESULT)} + JSON.stringify(result)),
          (error) => print(error.stack),
        )`,
    },
    bundle: true,
    write: false,
    platform: 'neutral',
    format: 'iife',
    mainFields: ['react-native', 'module', 'main'],
    conditions: ['react-native'],
    plugins: [nativeFiles],
    logLevel: 'error',
  })
  return load('@babel/core').transformSync(bundle.outputFiles[0]!.text, {
    filename: 'engine.js',
    babelrc: false,
    configFile: false,
    compact: false,
    presets: [['@react-native/babel-preset', { enableBabelRuntime: false, dev: false }]],
    plugins: ['@babel/plugin-transform-class-static-block'],
  }).code
}

const compiled = new Map<string, Promise<string>>()

/** Calls a module's exported function on the Hermes VM. Its input and result travel as JSON. */
export async function runOnHermes<T>(module: string, job: string, input: unknown): Promise<T> {
  if (!compiled.has(module)) compiled.set(module, compile(module))
  const code = await compiled.get(module)
  const json = JSON.stringify(input).replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  )
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'))
  try {
    const file = join(folder, 'job.js')
    writeFileSync(file, `var JOB = ${JSON.stringify(job)}, INPUT = ${JSON.stringify(json)};\n${code}`)
    const vm = join(dirname(load.resolve('hermes-engine-cli/package.json')), BINARIES[process.platform] ?? '')
    const { stdout, stderr, error } = spawnSync(vm, ['-w', '-O', '-Xmicrotask-queue', file], {
      encoding: 'utf8',
      maxBuffer: 2 ** 28,
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    })
    // An unhandled rejection exits with 0, so only the closing line shows that the job finished.
    const line = stdout?.split('\n').find((text) => text.startsWith(RESULT))
    if (line === undefined) throw new Error(`Hermes gave no result.\n${error ?? ''}${stdout}${stderr}`)
    return JSON.parse(line.slice(RESULT.length))
  } finally {
    rmSync(folder, { recursive: true, force: true })
  }
}
