import { FEEDS, type Action, type Feed } from '../records/work'
import { dayOf } from '../time/days'
import { seasonOf, type Hemisphere } from '../time/seasons'

/** Litres of syrup and kilograms of the rest. `times` also counts feeds that gave no amount. */
type FeedTotal = Partial<Record<Feed, number>> & { times: number }

export interface FeedSummary {
  /** Each kind of feed with the last amount given of it, the most recently used first. */
  last: { feed: Feed; amount: number | null }[]
  /** The last two half years with a feed ("2027-01", "2027-07"), which make either season. */
  halves: Record<string, FeedTotal>
}

function add(total: FeedTotal, feed: Feed, amount: number | null | undefined): void {
  if (amount) total[feed] = Number(((total[feed] ?? 0) + amount).toFixed(4))
}

export function summarizeFeed(newestFirst: readonly Action[]): FeedSummary | undefined {
  const feeds = newestFirst.filter(({ kind }) => kind === 'fed')
  if (feeds.length === 0) return undefined
  const halves: FeedSummary['halves'] = {}
  for (const { at, feed, amount } of feeds) {
    const day = dayOf(at)
    const half = `${day.slice(0, 4)}-${day.slice(5, 7) < '07' ? '01' : '07'}`
    if (!halves[half] && Object.keys(halves).length === 2) break
    const total = (halves[half] ??= { times: 0 })
    total.times++
    if (feed) add(total, feed, amount)
  }
  const last = [...new Set(feeds.flatMap(({ feed }) => feed ?? []))].map(feed => ({
    feed,
    amount: feeds.find(given => given.feed === feed && given.amount)?.amount ?? null,
  }))
  return { last, halves }
}

/** Null if the hive was not fed in the season that `today` falls in. */
export function seasonFeed(
  summary: FeedSummary | undefined,
  today: string,
  hemisphere: Hemisphere,
): FeedTotal | null {
  const total: FeedTotal = { times: 0 }
  for (const [half, fed] of Object.entries(summary?.halves ?? {})) {
    if (seasonOf(half, hemisphere) !== seasonOf(today, hemisphere)) continue
    total.times += fed.times
    for (const feed of FEEDS) add(total, feed, fed[feed])
  }
  return total.times > 0 ? total : null
}
