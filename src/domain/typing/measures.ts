import { z } from 'zod'
import type { Units } from '../records/settings'
import { fromMetric, toMetric, type Quantity } from '../display/units'
import { optionalNumber } from './formFields'

interface Measure {
  /** A stored value as its field first shows it. */
  typed: (stored: number | null | undefined, units: Units) => string
  /**
   * Reads a value typed in the keeper's units, as metric; blank is null. If the text still shows
   * `stored`, that comes back exactly, and not its rounded display.
   */
  optional: (
    field: z.ZodNumber,
    units: Units,
    stored?: number | null,
  ) => z.ZodType<number | null, string>
}

function measure(quantity: Quantity): Measure {
  const typed: Measure['typed'] = (stored, units) =>
    stored == null ? '' : String(Number(fromMetric(quantity, stored, units).toFixed(2)))
  const optional: Measure['optional'] = (field, units, stored) => {
    const most = Math.floor(fromMetric(quantity, field.maxValue ?? Infinity, units))
    const least = field.safeParse(0).success ? z.number().min(0) : z.number().positive()
    return optionalNumber(least.max(most)).transform(value => {
      if (value === null) return null
      const unchanged = stored != null && value === Number(typed(stored, units))
      return unchanged ? stored : toMetric(quantity, value, units)
    })
  }
  return { typed, optional }
}

export const { typed: typedWeight, optional: optionalWeight } = measure('weight')
export const { typed: typedVolume, optional: optionalVolume } = measure('volume')
