import { useEffect, useState } from 'react'
import { describeError } from '@/lib/errorText'
import type { OnProgress } from '@/services/pacing'

export interface LongWork<T> {
  /** The last outcome, which stays in view while the next is worked out. */
  result?: T
  failure?: string
  /** Null once `result` or `failure` is that of the present work. */
  progress: number | null
}

/** Runs `work` whenever it changes, and stops the run before it. */
export function useLongWork<T>(work: (onProgress: OnProgress) => Promise<T>): LongWork<T> {
  const [outcome, setOutcome] = useState<{ of?: unknown; result?: T; failure?: string }>({})
  const [progress, setProgress] = useState(0)
  useEffect(() => {
    let stopped = false
    work(share => {
      if (stopped) throw new Error('Overtaken by a later change')
      setProgress(share)
    }).then(
      result => stopped || setOutcome({ of: work, result }),
      (error: unknown) => stopped || setOutcome({ of: work, failure: describeError(error) }),
    )
    return () => {
      stopped = true
    }
  }, [work])
  return { ...outcome, progress: outcome.of === work ? null : progress }
}
