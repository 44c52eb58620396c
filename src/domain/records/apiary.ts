import { z } from 'zod'
import { dayField, instantField, nameField, notesField } from './fields'

export const latitudeField = z.number().min(-90).max(90)
export const longitudeField = z.number().min(-180).max(180)

export const apiarySchema = z.object({
  name: nameField(60),
  // Optional, so that a denied permission or a missing GPS fix never blocks a new apiary.
  lat: latitudeField.nullish(),
  lon: longitudeField.nullish(),
  notes: notesField,
  createdAt: instantField,
  /** The keeper's own start of winter. Its month and day come round every year. */
  winterDate: dayField.nullish(),
  /** On a deleted apiary, the `idHash` of each hive that went with it. Without this, all did. */
  deletedHives: z.array(z.string()).nullish(),
})

export type Apiary = z.infer<typeof apiarySchema>
