import { randomUUID } from 'node:crypto'
import { analyze } from '../../src/analysis/analyze'
import { cannedFetcher } from '../../src/analysis/gather/cannedFetcher'
import type { Report } from '../../src/analysis/report'
import type { Disk } from '../../src/storage/disk'
import type { Run } from '../../src/storage/records'
import { SLOPPY_HTML } from './pages'

export function sloppyReport(): Promise<Report> {
  const page = { headers: { 'content-type': 'text/html' }, body: SLOPPY_HTML }
  return analyze('https://bakery.example/', { fetcher: cannedFetcher({ 'https://bakery.example/': page }) })
}

export function runOf(report: Report, url: string, changes: Partial<Report> = {}): Run {
  const target = { id: url, normalizedUrl: url, displayName: url.replace('https://', ''), createdAt: report.startedAt }
  const analysis = { ...report, requestedUrl: url, finalUrl: url, ...changes }
  return { target, analysis: { ...analysis, id: randomUUID(), targetId: target.id, source: 'user' } }
}

/** AsyncStorage over a map. As on iOS, a write of several keys is several writes. */
export function memoryDisk(values: Map<string, string>, beforeWrite = (): void => {}): Disk & { reads: string[] } {
  const reads: string[] = []
  return {
    reads,
    getAllKeys: async () => [...values.keys()],
    async getItem(key) {
      reads.push(key)
      return values.get(key) ?? null
    },
    async setItem(key, value) {
      beforeWrite()
      values.set(key, value)
    },
    async multiRemove(keys) {
      for (const key of keys) {
        beforeWrite()
        values.delete(key)
      }
    },
  }
}
