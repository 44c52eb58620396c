import { useEffect, useState } from 'react'

// Longer than a glove's bounce, shorter than two taps that are meant.
const BOUNCE_MS = 300

/** Whether one button is deaf for the moment after its tap. Its neighbours still answer at once. */
export function useBounceGuard(): [deaf: boolean, deafen: () => void] {
  const [deaf, setDeaf] = useState(false)
  useEffect(() => {
    if (!deaf) return
    const timer = setTimeout(() => setDeaf(false), BOUNCE_MS)
    return () => clearTimeout(timer)
  }, [deaf])
  return [deaf, () => setDeaf(true)]
}
