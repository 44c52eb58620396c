import { z } from 'zod'

/** Every device writes the same record, so the newest choice wins. */
export const SETTINGS_ID = 'settings'

export const settingsSchema = z.object({
  locale: z.string().min(2).max(12),
  units: z.enum(['metric', 'imperial']),
  hemisphere: z.enum(['auto', 'N', 'S']).nullish(),
})

export type Settings = z.infer<typeof settingsSchema>
export type Units = Settings['units']
