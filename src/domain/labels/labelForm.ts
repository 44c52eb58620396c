import { z } from 'zod'
import { labelSchema, type Label } from '../records/harvests'
import { optionalNumber, problem, requiredNumber, typedDayWithin } from '../typing/formFields'
import { typedNumber } from '../typing/numbers'
import type { LabelFacts } from './facts'
import { converted } from './netWeight'
import type { LabelDraft } from './wording'

const COPIES_LIMIT = 200

// Beside the other fields' errors, and not in a second round after them.
const always = (): boolean => true

const { shape } = labelSchema

const fields = labelSchema.omit({ published: true }).extend({
  productName: shape.productName.unwrap(),
  producerName: shape.producerName.unwrap(),
  producerAddress: shape.producerAddress.unwrap(),
  netWeight: requiredNumber(shape.netWeight),
  bestBefore: z
    .string()
    .transform(day => day || null)
    .pipe(typedDayWithin(10).nullable()),
  copies: optionalNumber(z.number().int().min(1).max(COPIES_LIMIT)),
})

export type LabelTyped = z.input<typeof fields>
export type LabelValues = z.output<typeof fields>

export function labelFormSchema(
  fits: (label: LabelDraft) => boolean,
  lastHarvestOn = '',
): z.ZodType<LabelValues, LabelTyped> {
  return fields
    .refine(({ market, bestBefore }) => market === 'us' || !!bestBefore, {
      ...problem('required', 'bestBefore'),
      when: always,
    })
    .refine(({ bestBefore }) => !bestBefore || bestBefore > lastHarvestOn, {
      ...problem('beforeHarvest', 'bestBefore'),
      when: always,
    })
    .refine(({ market, country }) => market === 'us' || !!country, {
      ...problem('required', 'country'),
      when: always,
    })
    .refine(
      ({ weightUnit, netWeight }) => weightUnit === 'oz' || Number.isInteger(netWeight),
      problem('notWhole', 'netWeight'),
    )
    .pipe(z.custom<LabelValues>().refine(fits, problem('labelOverflow', 'sheet')))
}

/** What the preview shows of a form that may not be complete. */
export function draftOf(typed: LabelTyped): LabelDraft {
  return { ...typed, netWeight: fields.shape.netWeight.safeParse(typed.netWeight).data ?? null }
}

/** Text that is no weight yet stays as it is. */
export function weightInOtherUnit(typed: LabelTyped): string {
  const { netWeight, weightUnit } = draftOf(typed)
  return netWeight === null ? typed.netWeight : String(converted({ netWeight, weightUnit }))
}

interface Sources {
  /** This batch's label, if it has one. */
  own?: Label
  last?: Label
  facts: LabelFacts
  inUnitedStates: boolean
}

/** A new label takes after the last one, except in what belongs to its honey. */
export function typedLabel({ own, last, facts, inUnitedStates }: Sources): LabelTyped {
  const model = own ?? last
  return {
    template: model?.template ?? 'plain',
    market: model?.market ?? (inUnitedStates ? 'us' : 'eu'),
    sheet: model?.sheet ?? (inUnitedStates ? '5163' : 'L7163'),
    productName: own?.productName ?? facts.productName,
    netWeight: typedNumber(model?.netWeight),
    weightUnit: model?.weightUnit ?? (inUnitedStates ? 'oz' : 'g'),
    bestBefore: own?.bestBefore ?? '',
    producerName: model?.producerName ?? facts.producerName,
    producerAddress: model?.producerAddress ?? facts.producerAddress,
    country: model?.country ?? '',
    region: model?.region ?? '',
    copies: '',
  }
}
