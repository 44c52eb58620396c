import { z } from 'zod'
import { batchSchema, harvestSchema, type Harvest } from '../records/harvests'
import type { AnyRecord, RecordOf } from '../records/record'
import type { Units } from '../records/settings'
import { optionalNumber, problem, requiredNumber, typedDay } from '../typing/formFields'
import { optionalWeight, typedWeight } from '../typing/measures'
import { readNumber, typedNumber } from '../typing/numbers'
import { treatmentsCovering } from './warnings'

const { shape } = harvestSchema
const moistureField = shape.moisturePct.unwrap().unwrap()

/** The EU's limits, in per cent. */
export const MOISTURE_LIMITS = { usual: 20, heather: 23 }

export interface HarvestTyped {
  at: string
  weightKg: string
  honeyType: string
  moisturePct: string
  /** Blank starts a new batch. */
  batchId: string
  /** The `confirmationOf` each warning that the keeper has accepted. */
  confirmed: string[]
}

export type HarvestValues = Omit<Harvest, 'hiveId'> & Pick<HarvestTyped, 'confirmed'>

const typedMoisture = optionalNumber(moistureField, text => readNumber(text.replace(/%\s*$/, '')))

export function confirmationOf(treatmentId: string, day: string): string {
  return `${treatmentId}/${day}`
}

/** `history` must be the hive's whole history: a harvest inside a window needs confirming. */
export function harvestFormSchema(
  units: Units,
  history: readonly AnyRecord[],
  stored?: Harvest,
): z.ZodType<HarvestValues, HarvestTyped> {
  return z
    .object({
      at: typedDay,
      weightKg: optionalWeight(shape.weightKg, units, stored?.weightKg).pipe(z.number()),
      honeyType: shape.honeyType,
      moisturePct: typedMoisture,
      batchId: z.string(),
      confirmed: z.array(z.string()),
    })
    .refine(
      ({ at, confirmed }) =>
        treatmentsCovering(history, at).every(({ id }) =>
          confirmed.includes(confirmationOf(id, at)),
        ),
      problem('withdrawalUnconfirmed', 'confirmed'),
    )
}

/** Another hive's harvest for this batch starts with the batch's date and honey. */
export function startOfNext({ id, data }: RecordOf<'batch'>): Partial<Harvest> {
  return { batchId: id, at: data.at ?? undefined, honeyType: data.honeyType ?? undefined }
}

export function typedHarvest(
  harvest: Partial<Harvest> | undefined,
  units: Units,
  today: string,
): Omit<HarvestTyped, 'confirmed'> {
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
