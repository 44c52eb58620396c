import type { Apiary } from '../records/apiary'
import type { Settings } from '../records/settings'

export type Hemisphere = 'N' | 'S'

/** The keeper's override, else the apiary's latitude, else north. */
export function hemisphereOf(
  apiary: Pick<Apiary, 'lat'> | undefined,
  { hemisphere }: Pick<Settings, 'hemisphere'>,
): Hemisphere {
  if (hemisphere === 'N' || hemisphere === 'S') return hemisphere
  return (apiary?.lat ?? 0) < 0 ? 'S' : 'N'
}

/** The calendar year in the north ("2027"), and July to June in the south ("2026/27"). */
export function seasonOf(day: string, hemisphere: Hemisphere): string {
  const year = Number(day.slice(0, 4))
  if (hemisphere === 'N') return String(year)
  const first = day.slice(5, 7) >= '07' ? year : year - 1
  return `${first}/${String(first + 1).slice(2)}`
}
