import { z } from 'zod'
import { fromMetric } from '../display/units'
import { batchSchema, HEAVIEST_HARVEST_KG, harvestSchema, type Harvest } from '../records/harvests'
import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { Units } from '../records/settings'
import { optionalNumber, problem, requiredNumber, typedDay } from '../typing/formFields'
import { optionalWeight, typedWeight } from '../typing/measures'
import { readNumber, typedNumber } from '../typing/numbers'
import type { BatchHeading } from './batches'
import { treatmentsCovering } from './warnings'

const { shape } = harvestSchema
const moistureField = shape.moisturePct.unwrap().unwrap()

/** The EU's limits, in per cent. */
export const MOISTURE_LIMITS = { usual: 20, heather: 23 }

export interface HarvestTyped {
  hiveIds: string[]
  at: string
  /** Of all those hives together. */
  weightKg: string
  honeyType: string
  moisturePct: string
  /** Blank starts a new batch. */
  batchId: string
  /** The `confirmationOf` each warning that the keeper has accepted. */
  confirmed: string[]
}

export interface HarvestValues extends Omit<HarvestTyped, 'weightKg' | 'moisturePct'> {
  weightKg: number
  moisturePct: number | null
}

const typedMoisture = optionalNumber(moistureField, text => readNumber(text.replace(/%\s*$/, '')))

export function confirmationOf(treatmentId: string, day: string): string {
  return `${treatmentId}/${day}`
}

/** The treatments that a harvest from these hives on this day needs confirming for. */
export function treatmentsToConfirm(
  history: readonly AnyRecord[],
  { at, hiveIds }: Pick<HarvestTyped, 'at' | 'hiveIds'>,
): RecordOf<'treatment'>[] {
  return treatmentsCovering(history, at).filter(({ data }) => hiveIds.includes(data.hiveId))
}

function repeats({ hiveIds, at, batchId, weightKg }: HarvestValues, other: Harvest): boolean {
  const sameWeight = Math.abs(other.weightKg - weightKg / hiveIds.length) < 0.005
  return (
    sameWeight && other.at === at && other.batchId === batchId && hiveIds.includes(other.hiveId)
  )
}

/** `history` must hold all the treatments and harvests of the hives that can be chosen. */
export function harvestFormSchema(
  units: Units,
  history: readonly AnyRecord[],
  stored?: Harvest,
): z.ZodType<HarvestValues, HarvestTyped> {
  return z
    .object({
      hiveIds: z.array(shape.hiveId).min(1),
      at: typedDay,
      weightKg: optionalWeight(z.number().positive(), units, stored?.weightKg).pipe(z.number()),
      honeyType: shape.honeyType,
      moisturePct: typedMoisture,
      batchId: z.string(),
      confirmed: z.array(z.string()),
    })
    .superRefine(({ hiveIds, weightKg }, context) => {
      const most = HEAVIEST_HARVEST_KG * hiveIds.length
      if (weightKg <= most || most === 0) return
      const maximum = Math.floor(fromMetric('weight', most, units))
      context.addIssue({
        code: 'too_big',
        origin: 'number',
        maximum,
        inclusive: true,
        path: ['weightKg'],
      })
    })
    .refine(
      values =>
        treatmentsToConfirm(history, values).every(({ id }) =>
          values.confirmed.includes(confirmationOf(id, values.at)),
        ),
      problem('withdrawalUnconfirmed', 'confirmed'),
    )
    .refine(
      values =>
        (stored && repeats(values, stored)) ||
        !liveOfType(history, 'harvest').some(({ data }) => repeats(values, data)),
      problem('harvestTwice', 'weightKg'),
    )
}

/** Another harvest for this batch starts with its last date, and its honey unless it is a blend. */
export function startOfNext(batchId: string, { days, honeyTypes }: BatchHeading): Partial<Harvest> {
  return { batchId, at: days.at(-1), honeyType: honeyTypes.length === 1 ? honeyTypes[0] : '' }
}

export function typedHarvest(
  harvest: Partial<Harvest> | undefined,
  units: Units,
  today: string,
): Omit<HarvestTyped, 'hiveIds' | 'confirmed'> {
  return {
    at: harvest?.at ?? today,
    weightKg: typedWeight(harvest?.weightKg, units),
    honeyType: harvest?.honeyType ?? '',
    moisturePct: typedNumber(harvest?.moisturePct),
    batchId: harvest?.batchId ?? '',
  }
}

/** `heatherWords` is the keeper's language's names for heather, parted by "|". */
export function isTooMoist(typed: string, honeyType: string, heatherWords: string): boolean {
  const type = honeyType.toLowerCase()
  const heather = heatherWords.split('|').some(word => type.includes(word.toLowerCase()))
  const moisture = typedMoisture.safeParse(typed).data ?? 0
  return moisture > MOISTURE_LIMITS[heather ? 'heather' : 'usual']
}

export const jarsFormSchema = z.object({ jarsFilled: requiredNumber(batchSchema.shape.jarsFilled) })
