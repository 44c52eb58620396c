import { z } from 'zod'
import { labelSchema, type Label } from '../records/harvests'
import type { Settings } from '../records/settings'
import { optionalNumber, problem, requiredNumber, typedDayWithin } from '../typing/formFields'
import type { LabelDraft } from './wording'

const COPIES_LIMIT = 200

// Beside the other fields' errors, and not in a second round after them.
const always = (): boolean => true

const fields = labelSchema.extend({
  netWeight: requiredNumber(labelSchema.shape.netWeight),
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
): z.ZodType<LabelValues, LabelTyped> {
  return fields
    .refine(({ market, bestBefore }) => market === 'us' || !!bestBefore, {
      ...problem('required', 'bestBefore'),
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

/** "Waldhonig" and "çam balı" say honey. "Honeydew" and "miellat" do not. */
export function saysHoney(honeyType: string, honey: string): boolean {
  const stem = honey.toLowerCase()
  const words = honeyType.toLowerCase().split(/[\s,.()/-]+/)
  return words.some(word => word.endsWith(stem) || word.slice(0, -1) === stem)
}

interface Sources {
  /** This batch's label, if it has one. */
  own?: Label
  last?: Label
  settings: Settings
  productName: string
  inUnitedStates: boolean
}

/** A new label takes after the last one, except in what belongs to its honey. */
export function typedLabel({
  own,
  last,
  settings,
  productName,
  inUnitedStates,
}: Sources): LabelTyped {
  const model = own ?? last
  return {
    template: model?.template ?? 'plain',
    market: model?.market ?? (inUnitedStates ? 'us' : 'eu'),
    sheet: model?.sheet ?? (inUnitedStates ? '5163' : 'L7163'),
    productName: own?.productName ?? productName,
    netWeight: String(model?.netWeight ?? ''),
    weightUnit: model?.weightUnit ?? (inUnitedStates ? 'oz' : 'g'),
    bestBefore: own?.bestBefore ?? '',
    producerName: model?.producerName ?? settings.keeperName ?? '',
    producerAddress:
      model?.producerAddress ?? settings.keeperAddress?.replace(/,?\s*\n\s*/g, ', ') ?? '',
    country: model?.country ?? '',
    region: model?.region ?? '',
    copies: '',
  }
}
