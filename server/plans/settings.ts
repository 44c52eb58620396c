import { z } from 'zod'
import { readSettings, SettingsError, type Environment } from '../config'

const address = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ''))

const schema = z.object({
  /** Unset, it is on only in a local trial. */
  LOCAL_BILLING: z.stringbool().optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: z.string().optional(),
  APPLE_API_URL: address.default('https://api.storekit.itunes.apple.com'),
  /** Asked about purchases that the first does not know. Unset, test purchases give nothing. */
  APPLE_SANDBOX_URL: address.optional(),
  GOOGLE_PACKAGE_NAME: z.string().optional(),
  GOOGLE_KEY_FILE: z.string().optional(),
  GOOGLE_API_URL: address.default('https://androidpublisher.googleapis.com'),
})

export type BillingSettings = z.infer<typeof schema>

const CREDENTIALS = [
  ['APPLE_BUNDLE_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE'],
  ['GOOGLE_PACKAGE_NAME', 'GOOGLE_KEY_FILE'],
] as const

export function readBillingSettings(environment: Environment): BillingSettings {
  const settings = readSettings(schema, environment)
  for (const names of CREDENTIALS) {
    const missing = names.filter(name => !settings[name])
    if (missing.length > 0 && missing.length < names.length) {
      throw new SettingsError(`Store billing also needs ${missing.join(', ')}.`)
    }
  }
  return settings
}

export function hasStoreCredentials(settings: BillingSettings): boolean {
  return CREDENTIALS.flat().some(name => settings[name])
}
