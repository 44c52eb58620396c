import {
  codeDeliverySchema,
  signedInSchema,
  type CodeDelivery,
  type Credentials,
  type PasswordReset,
  type SignedIn,
} from '@/domain/account/account'
import { deviceDefaults } from '../device/locale'
import { request, type Http } from './http'

export type Entrance = 'sign-in' | 'sign-up'

export function authenticate(http: Http, entrance: Entrance, data: Credentials): Promise<SignedIn> {
  return request(http, signedInSchema, { method: 'POST', url: `/auth/${entrance}`, data })
}

export function requestResetCode(
  http: Http,
  email: string,
  language: string,
): Promise<CodeDelivery> {
  return request(http, codeDeliverySchema, {
    method: 'POST',
    url: '/auth/reset-code',
    data: { email, ...(language !== deviceDefaults.locale && { language }) },
    headers: { 'Accept-Language': language },
  })
}

export function redeemResetCode(http: Http, data: PasswordReset): Promise<SignedIn> {
  return request(http, signedInSchema, { method: 'POST', url: '/auth/reset-password', data })
}

export async function revokeToken(http: Http): Promise<void> {
  await http.post('/auth/sign-out', {})
}
