/** In Chromium, netinfo listens to `navigator.connection` alone, which can stay silent when the connection returns. */
export function watchConnection(onChange: (online: boolean) => void): void {
  const report = (): void => onChange(navigator.onLine)
  window.addEventListener('online', report)
  window.addEventListener('offline', report)
  report()
}
