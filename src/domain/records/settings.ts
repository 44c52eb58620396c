import { z } from 'zod'

/** Every device writes the same record, so the newest choice wins. */
export const SETTINGS_ID = 'settings'

export const HEMISPHERE_CHOICES = ['auto', 'N', 'S'] as const

export const settingsSchema = z.object({
  locale: z.string().min(2).max(12),
  units: z.enum(['metric', 'imperial']),
  hemisphere: z.enum(HEMISPHERE_CHOICES).nullish(),
  /** For the head of the treatment register, and for labels. */
  keeperName: z.string().trim().max(120).nullish(),
  keeperAddress: z.string().trim().max(300).nullish(),
})

export type Settings = z.infer<typeof settingsSchema>
export type Units = Settings['units']
