import * as v from 'valibot'
import { idsIn, readRecord, writeRecord, type Disk } from './disk'
import { summarySchema, type RunSummary } from './records'

const PREFIX = 'index:'
const shardSchema = v.array(summarySchema)

/** Run ids are UUIDs, so this spreads them over 256 small values, far from Android's limit of 2 MB a value. */
function shardOf(id: string): string {
  return id.slice(0, 2)
}

/** A summary of every run, so that launch reads no full analysis. It is a cache: the run records are the truth. */
export class RunIndex {
  readonly runs = new Map<string, RunSummary>()
  private readonly stale = new Set<string>()

  constructor(private readonly disk: Disk) {}

  async load(keys: readonly string[]): Promise<void> {
    await Promise.all(
      idsIn(keys, PREFIX).map(async (shard) => {
        const summaries = await readRecord(this.disk, PREFIX + shard, shardSchema).catch(() => null)
        if (!summaries) this.stale.add(shard)
        for (const summary of summaries ?? []) this.runs.set(summary.id, summary)
      }),
    )
  }

  put(summary: RunSummary): void {
    this.runs.set(summary.id, summary)
    this.stale.add(shardOf(summary.id))
  }

  drop(id: string): void {
    this.runs.delete(id)
    this.stale.add(shardOf(id))
  }

  /** Writes what changed. What fails is tried again by the next call. */
  async flush(): Promise<void> {
    const shards = new Map([...this.stale].map((shard): [string, RunSummary[]] => [shard, []]))
    for (const summary of this.runs.values()) shards.get(shardOf(summary.id))?.push(summary)
    for (const [shard, summaries] of shards) {
      if (summaries.length > 0) await writeRecord(this.disk, PREFIX + shard, summaries)
      else await this.disk.multiRemove([PREFIX + shard])
      this.stale.delete(shard)
    }
  }
}
