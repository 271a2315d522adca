import { judgeAll } from './checks'
import { plainText } from './checks/measured'
import type { PageFetcher } from './gather/fetcher'
import { gatherEvidence } from './gather/gatherEvidence'
import { acceptPage, fetchPage } from './gather/page'
import { Session } from './gather/session'
import { noticesOf } from './notices'
import { progressReporter, type Progress, type ProgressReporter } from './progress'
import { startReport, type Report } from './report'
import { scoreOf, sectionScores } from './score'
import { parseInput } from './url'

export type { Progress }

export interface AnalyzeOptions {
  fetcher: PageFetcher
  signal?: AbortSignal
  onProgress?: (progress: Progress) => void
}

async function run(
  session: Session,
  target: { url: string; schemeAdded: boolean },
  report: ProgressReporter,
): Promise<Partial<Report>> {
  const { requestedUrl, arrival } = await fetchPage(session, target)
  const reached = { requestedUrl, finalUrl: arrival.url, httpStatus: 'status' in arrival ? arrival.status : null }
  const page = acceptPage(arrival)
  if ('errorCode' in page) return { ...reached, ...page, status: 'failed' }

  const evidence = await gatherEvidence(session, page, report)
  const checks = judgeAll(evidence)
  report({ fraction: 1 })
  return {
    ...reached,
    status: 'done',
    score: scoreOf(checks),
    title: plainText(evidence.page.titles[0] ?? '') || null,
    notices: noticesOf(evidence),
    sections: sectionScores(checks),
    checks,
  }
}

/** A refused address as it may be shown: without a user name or password, wherever it has them. */
function withoutCredentials(input: string): string {
  return plainText(input.replace(/^(\s*[a-z]+:\/\/)?[^]*[@＠]/i, '$1').trim())
}

/** Analyzes the page at a typed address. A failure or a cancellation is a report too. */
export async function analyze(input: string, { fetcher, signal, onProgress }: AnalyzeOptions): Promise<Report> {
  const target = parseInput(input)
  if ('problem' in target) {
    const refused = startReport(withoutCredentials(input))
    return { ...refused, status: 'failed', errorCode: 'invalidUrl', errorDetail: target.problem }
  }
  const started = startReport(target.url)
  if (signal?.aborted) return { ...started, status: 'cancelled' }

  const session = new Session(fetcher)
  let cancel = (): void => {}
  const cancelled = new Promise<Partial<Report>>((resolve) => {
    cancel = () => {
      resolve({ status: 'cancelled' })
      session.close()
    }
  })
  signal?.addEventListener('abort', cancel)
  try {
    const report = progressReporter(onProgress ?? (() => {}), () => !session.closed)
    const outcome = await Promise.race([cancelled, run(session, target, report)])
    return { ...started, ...outcome, durationMs: Math.max(0, Date.now() - Date.parse(started.startedAt)) }
  } finally {
    signal?.removeEventListener('abort', cancel)
    session.close()
  }
}
