import { z } from 'zod'
import { dayField, notesField } from '../records/fields'
import { addDays, dayOf } from '../time/days'
import { cleanNotes } from './notes'
import { readNumber, type NumberReading } from './numbers'

type Reader = (text: string, mustBeWhole: boolean) => NumberReading

/** A zod issue whose message is `invalid.<key>` in the locale file. */
export function problem(key: string, path?: string): { params: { key: string }; path?: string[] } {
  return { params: { key }, path: path ? [path] : undefined }
}

/** Typed text, read as a number and checked by the record's own field. Blank is null, never 0. */
export function optionalNumber(
  field: z.ZodNumber,
  read: Reader = readNumber,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text, context) => {
      if (!text.trim()) return null
      const reading = read(text, field.format === 'safeint')
      if ('value' in reading) return reading.value
      context.addIssue({ code: 'custom', params: { key: reading.doubt, typed: text.trim() } })
      return z.NEVER
    })
    .pipe(field.nullable())
}

export function requiredNumber(
  field: z.ZodNumber,
  read: Reader = readNumber,
): z.ZodType<number, string> {
  return optionalNumber(field, read).pipe(z.number())
}

export const typedNotes = z.string().transform(cleanNotes).pipe(notesField)

/** Catches 2072 for 2027, and the year 0027 that a browser's date field makes of "27". */
export function typedDayWithin(yearsAhead: number): typeof dayField {
  const tooLate = (): string => addDays(dayOf(Date.now()), yearsAhead * 365)
  return dayField.refine(day => !day || (day >= '1950' && day < tooLate()), problem('unlikelyYear'))
}

export const typedDay = typedDayWithin(1)
