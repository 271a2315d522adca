import * as v from 'valibot'
import { FORMAT } from './records'

/** The part of AsyncStorage that we use. */
export interface Disk {
  getAllKeys(): Promise<readonly string[]>
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  multiRemove(keys: string[]): Promise<void>
}

/** Null if there is no such record. Rejects if there is one and it can't be read. */
export async function readRecord<T>(disk: Disk, key: string, schema: v.GenericSchema<unknown, T>): Promise<T | null> {
  const text = await disk.getItem(key)
  return text === null ? null : v.parse(v.object({ format: v.literal(FORMAT), data: schema }), JSON.parse(text)).data
}

export function writeRecord(disk: Disk, key: string, data: unknown): Promise<void> {
  return disk.setItem(key, JSON.stringify({ format: FORMAT, data }))
}

/** What follows `prefix` in each key that has it. */
export function idsIn(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length))
}
