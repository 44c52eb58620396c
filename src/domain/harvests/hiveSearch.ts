import { hivesForListing, type HiveRecord, type Yards } from '../yards'

/** Hives that have every typed word in their own name or their apiary's, in listing order. */
export function searchHives(yards: Yards, typed: string): HiveRecord[] {
  const words = typed.toLowerCase().split(/\s+/)
  return yards.apiaries.flatMap(apiary =>
    hivesForListing(yards, apiary.id).filter(hive => {
      const names = `${hive.data.name} ${apiary.data.name}`.toLowerCase()
      return words.every(word => names.includes(word))
    }),
  )
}
