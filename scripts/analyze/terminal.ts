/** What would move the cursor, start an escape sequence, break a line or reorder the text around it. */
const UNSAFE = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu

/** Makes one line that holds a page's own words safe to print. */
export function printable(line: string): string {
  return line.replace(UNSAFE, ' ')
}

/** The value as JSON with nothing lost, and with the characters escaped that `JSON.stringify` would leave raw. */
export function jsonLine(value: unknown): string {
  return JSON.stringify(value).replace(UNSAFE, (unsafe) => `\\u${unsafe.charCodeAt(0).toString(16).padStart(4, '0')}`)
}
