import { useEffect, useState } from 'react'
import type { Analysis } from '../storage/records'
import { loadAnalysis } from '../stores/historyStore'

/** Undefined while it loads, and null if it is gone or unreadable. */
export function useAnalysis(id: string): Analysis | null | undefined {
  const [loaded, setLoaded] = useState<{ id: string; analysis: Analysis | null }>()
  useEffect(() => {
    let wanted = true
    void loadAnalysis(id).then((analysis) => wanted && setLoaded({ id, analysis }))
    return () => {
      wanted = false
    }
  }, [id])
  return loaded?.id === id ? loaded.analysis : undefined
}
