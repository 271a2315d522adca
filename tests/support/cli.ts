import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { scripts } from '../../package.json'
import type { Report } from '../../src/analysis/report'

export const ROOT = join(__dirname, '../..')

export interface Outcome {
  code: number
  stdout: string
  stderr: string
}

/** Runs what `npm run analyze` runs, with a heap of 512 MB. */
export function runAnalyze(args: string[], env: Record<string, string> = {}): Promise<Outcome> {
  const command = ['--max-old-space-size=512', ...scripts.analyze.split(' ').slice(1), ...args]
  const options = { cwd: ROOT, env: { ...process.env, ...env }, maxBuffer: Infinity }
  return new Promise((resolve) => {
    const child = execFile(process.execPath, command, options, (_, stdout, stderr) =>
      resolve({ code: child.exitCode ?? -1, stdout, stderr }),
    )
  })
}

export function reportsIn(stdout: string): Report[] {
  return stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line))
}
