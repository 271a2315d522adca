/** A hidden tab keeps running. A page that is being left has its requests failed while its code still runs. */
export function watchSuspension(onSuspend: () => void): void {
  window.addEventListener('beforeunload', onSuspend)
}
