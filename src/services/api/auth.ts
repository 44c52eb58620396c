import { signedInSchema, type Credentials, type SignedIn } from '@/domain/account'
import { request, type Http } from './http'

export type Entrance = 'sign-in' | 'sign-up'

export function authenticate(http: Http, entrance: Entrance, data: Credentials): Promise<SignedIn> {
  return request(http, signedInSchema, { method: 'POST', url: `/auth/${entrance}`, data })
}

export async function revokeToken(http: Http): Promise<void> {
  await http.post('/auth/sign-out', {})
}
