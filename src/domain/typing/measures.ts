import { z } from 'zod'
import type { Units } from '../records/settings'
import { fromMetric, toMetric } from '../display/units'
import { optionalNumber } from './formFields'

/** A stored weight as its field first shows it. */
export function typedWeight(kg: number | null | undefined, units: Units): string {
  return kg == null ? '' : String(Number(fromMetric('weight', kg, units).toFixed(2)))
}

/**
 * Reads a weight typed in the keeper's units, as kilograms; blank is null. If the text still
 * shows `storedKg`, that comes back exactly, and not its rounded display.
 */
export function optionalWeight(
  field: z.ZodNumber,
  units: Units,
  storedKg?: number | null,
): z.ZodType<number | null, string> {
  const most = Math.floor(fromMetric('weight', field.maxValue ?? Infinity, units))
  const least = field.safeParse(0).success ? z.number().min(0) : z.number().positive()
  return optionalNumber(least.max(most)).transform(typed => {
    if (typed === null) return null
    const unchanged = storedKg != null && typed === Number(typedWeight(storedKg, units))
    return unchanged ? storedKg : toMetric('weight', typed, units)
  })
}
