const dateFormats = new Map<string, Intl.DateTimeFormat>()

/** Making a formatter is slow on the phones, and a list formats a date per row. */
export function formatDate(iso: string, language: string, withTime = true): string {
  const key = `${language} ${withTime}`
  const time = withTime ? ({ hour: 'numeric', minute: '2-digit' } as const) : {}
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(language, { year: 'numeric', month: 'short', day: 'numeric', ...time })
  dateFormats.set(key, format)
  return format.format(new Date(iso))
}

export function formatDelta(delta: number): string {
  return delta > 0 ? `+${delta}` : String(delta)
}
