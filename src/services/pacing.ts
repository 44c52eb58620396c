/** Hears how far long work is, from 0 to 1. It may throw, to stop that work. */
export type OnProgress = (share: number) => void

const TURN_MS = 40

/** Gives a function for long work to await often. Now and then it lets the screen have a turn. */
export function pacer(onProgress?: OnProgress): (share: number) => Promise<void> {
  let since = Date.now()
  return async share => {
    if (Date.now() - since < TURN_MS) return
    onProgress?.(share)
    await new Promise(resolve => setTimeout(resolve))
    since = Date.now()
  }
}

const ITEMS_PER_STEP = 200

export async function pacedMap<T, R>(
  items: readonly T[],
  map: (item: T) => R,
  onProgress: OnProgress,
): Promise<R[]> {
  const pace = pacer(onProgress)
  const results: R[] = []
  for (let done = 0; done < items.length; done += ITEMS_PER_STEP) {
    results.push(...items.slice(done, done + ITEMS_PER_STEP).map(item => map(item)))
    await pace(done / items.length)
  }
  return results
}
