import { readFile } from 'node:fs/promises'
import { z } from 'zod'
import { readSettings, webAddress, type Environment } from '../config'

export const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i

/** A store's answer is trusted because of who sent it, so only this machine may skip TLS. */
export const storeAddress = webAddress.refine(
  url => url.startsWith('https:') || LOOPBACK.test(new URL(url).hostname),
  'Use https://',
)

const schema = z.object({
  /** Unset, it is on only in a local trial. */
  LOCAL_BILLING: z.stringbool().optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: z.string().optional(),
  APPLE_API_URL: storeAddress.default('https://api.storekit.apple.com'),
  /** Asked about purchases that the first does not know. Unset, test purchases give nothing. */
  APPLE_SANDBOX_URL: storeAddress.optional(),
  GOOGLE_PACKAGE_NAME: z.string().optional(),
  GOOGLE_KEY_FILE: z.string().optional(),
  GOOGLE_API_URL: storeAddress.default('https://androidpublisher.googleapis.com'),
})

export type BillingSettings = z.infer<typeof schema>

const CREDENTIALS = [
  ['APPLE_BUNDLE_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE'],
  ['GOOGLE_PACKAGE_NAME', 'GOOGLE_KEY_FILE'],
] as const

/** Reads a key at start-up, so that a wrong one stops the server and not a buyer's purchase. */
export async function readKeyFile<T>(
  file: string,
  parse: (text: string) => Promise<T>,
): Promise<T> {
  try {
    return await parse(await readFile(file, 'utf8'))
  } catch {
    // The cause is left out because a parser's message may quote the key.
    throw new Error(`${file} is not a readable store key.`)
  }
}

export function readBillingSettings(environment: Environment): BillingSettings {
  const settings = readSettings(schema, environment)
  for (const names of CREDENTIALS) {
    const missing = names.filter(name => !settings[name])
    if (missing.length > 0 && missing.length < names.length) {
      throw new Error(`Store billing also needs ${missing.join(', ')}.`)
    }
  }
  return settings
}

export function hasStoreCredentials(settings: BillingSettings): boolean {
  return CREDENTIALS.flat().some(name => settings[name])
}
