import { useRef, useState } from 'react'
import { describeError } from '@/lib/errorText'

interface Attempt {
  /** Runs the work unless the last is still running, so that repeated taps do it once. */
  attempt: (work: () => Promise<unknown>) => Promise<void>
  busy: boolean
  /** Why the last attempt failed, in the keeper's words. */
  failure: string | null
}

export function useAttempt(): Attempt {
  const running = useRef(false)
  const [state, setState] = useState<Omit<Attempt, 'attempt'>>({ busy: false, failure: null })
  async function attempt(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return
    running.current = true
    setState({ busy: true, failure: null })
    const failure = await work().then(() => null, describeError)
    running.current = false
    setState({ busy: false, failure })
  }
  return { ...state, attempt }
}
