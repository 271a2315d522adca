const DAY = { year: 'numeric', month: 'short', day: 'numeric' } as const
const TIME = { hour: 'numeric', minute: '2-digit' } as const
const PARTS = { day: DAY, time: TIME, both: { ...DAY, ...TIME } }

const dateFormats = new Map<string, Intl.DateTimeFormat>()

/** Making a formatter is slow on the phones, and a list formats a date per row. */
export function formatDate(iso: string, language: string, part: keyof typeof PARTS = 'both'): string {
  const key = `${language} ${part}`
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(language, PARTS[part])
  dateFormats.set(key, format)
  return format.format(new Date(iso))
}

export function formatDelta(delta: number): string {
  return delta > 0 ? `+${delta}` : String(delta)
}
