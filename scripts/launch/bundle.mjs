import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { ROOT } from './run.mjs'

const require = createRequire(import.meta.url)

function stampOf(source) {
  const stats = statSync(join(ROOT, source), { throwIfNoEntry: false })
  return `${stats?.mtimeMs} ${stats?.size}`
}

function isFresh(bundle, stampFile) {
  if (!existsSync(bundle) || !existsSync(stampFile)) return false
  const stamps = JSON.parse(readFileSync(stampFile, 'utf8'))
  return Object.entries(stamps).every(([source, stamp]) => stampOf(source) === stamp)
}

/** Another run may be reading the file at this moment. */
function replaceFile(path, content) {
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(`${path}.${process.pid}`, content)
  renameSync(`${path}.${process.pid}`, path)
}

/** Loads a TypeScript module as one cached bundle, which starts many times faster than compiling file by file. */
export async function loadBundled(entry) {
  const bundle = join(ROOT, 'build', `${entry}.cjs`)
  const stampFile = `${bundle}.json`
  if (!isFresh(bundle, stampFile)) {
    const { outputFiles, metafile } = await require('esbuild').build({
      absWorkingDir: ROOT,
      entryPoints: [entry],
      bundle: true,
      platform: 'node',
      mainFields: ['module', 'main'],
      metafile: true,
      write: false,
    })
    const stamps = Object.keys(metafile.inputs).map((source) => [source, stampOf(source)])
    replaceFile(bundle, outputFiles[0].contents)
    replaceFile(stampFile, JSON.stringify(Object.fromEntries(stamps)))
  }
  return require(bundle)
}
