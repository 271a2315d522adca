/** The value that a JSON text holds, or undefined if it doesn't parse. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}
