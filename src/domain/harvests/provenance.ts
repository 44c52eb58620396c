import { z } from 'zod'

export const PUBLIC_ADDRESS_PATH = '/honey/address'

/** The server's `PUBLIC_URL`, if it has one. */
export const publicAddressSchema = z.object({ publicUrl: z.string().nullable() })

export type PublicAddress = z.infer<typeof publicAddressSchema>

export function provenanceUrl(base: string, token: string): string {
  return `${base}/honey/${token}`
}

const PRIVATE_HOSTS = [
  /^(0|10|127)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+){2}$/,
  /^\[(::1?\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/,
  /^[^.[]*$/,
  /\.(localhost|local|lan|home|internal|home\.arpa)$/,
]

/** Whether an address works only on one machine or network, and so not for a buyer. */
export function isPrivateAddress(url: string): boolean {
  const [, host = ''] = /^https?:\/\/(?:[^/@]*@)?(\[[^\]]*\]|[^/:]*)/.exec(url.toLowerCase()) ?? []
  return PRIVATE_HOSTS.some(pattern => pattern.test(host))
}
