import { parseArgs } from 'node:util'
import { analyze } from '../../src/analysis/analyze'
import type { Report } from '../../src/analysis/report'
import { fetcherOver } from '../../src/api/fetcherOver'
import { jsonLine } from './terminal'

const USAGE = `Usage: npm run -s analyze -- [--json] URL...

Scores each page by the app's 49 checks, and stores nothing.
  --json  print one line of JSON for each URL
Exits with 1 if any analysis failed.`

const OPTIONS = { json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } } as const

function print(stream: NodeJS.WriteStream, text: string): Promise<unknown> {
  return new Promise((resolve) => stream.write(`${text}\n`, resolve))
}

async function reportOn(urls: string[], json: boolean): Promise<number> {
  const fetcher = fetcherOver(fetch)
  const format = async (report: Report): Promise<string> =>
    json ? jsonLine(report) : (await import('./readable')).readableReport(report)
  let exitCode = 0
  // One page at a time, so that a site never gets more than six requests at once.
  for (const url of urls) {
    const report = await analyze(url, { fetcher })
    if (report.status !== 'done') exitCode = 1
    const readerLeft = await print(process.stdout, await format(report))
    if (readerLeft) break
  }
  return exitCode
}

async function run(args: string[]): Promise<number> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true, strict: false })
  if (values.help) return print(process.stdout, USAGE).then(() => 0)
  const isUnknown = Object.keys(values).some((name) => !(name in OPTIONS))
  if (isUnknown || positionals.length === 0) return print(process.stderr, USAGE).then(() => 2)
  return reportOn(positionals, Boolean(values.json))
}

export async function main(args: string[]): Promise<never> {
  // A reader such as `head` may leave early, which `print` reports.
  process.stdout.on('error', () => {})
  // An aborted request that was still connecting would keep the process alive.
  process.exit(await run(args))
}
