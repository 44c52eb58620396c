import { z } from 'zod'

export const NOTES_LIMIT = 4000

/** A uuid, or a deterministic id for records that two phones may both make. */
export const idField = z.string().regex(/^[\w:.-]{1,100}$/)
export const instantField = z.iso.datetime({ offset: true })
export const dayField = z.iso.date()
export const notesField = z.string().max(NOTES_LIMIT)
export const ratingField = z.number().int().min(1).max(5)

export const nameField = (limit: number): z.ZodString => z.string().trim().min(1).max(limit)
export const textField = (limit: number): z.ZodString => z.string().trim().max(limit)
