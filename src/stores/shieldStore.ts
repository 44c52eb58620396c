import { create } from 'zustand'

// Longer than a glove's bounce or a double tap, shorter than a look at the next hive.
const SHIELD_MS = 350

export const useShieldStore = create<{ raised: boolean }>(() => ({ raised: false }))

let timer: ReturnType<typeof setTimeout> | undefined

/** Swallows taps for a moment. Call it when a tap changes what lies under the finger. */
export function raiseShield(): void {
  clearTimeout(timer)
  timer = setTimeout(() => useShieldStore.setState({ raised: false }), SHIELD_MS)
  useShieldStore.setState({ raised: true })
}
