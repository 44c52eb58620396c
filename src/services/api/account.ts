import {
  accountStatusSchema,
  type AccountStatus,
  type PasswordChange,
} from '@/domain/account/account'
import { parseJson } from '../storage/keyValue'
import { command, request, type Http } from './http'

// Ten seasons of records are tens of megabytes.
const WHOLE_ACCOUNT_DEADLINE_MS = 300_000

export function changePassword(http: Http, data: PasswordChange): Promise<void> {
  return command(http, { method: 'POST', url: '/account/password', data })
}

/** As JSON text, unparsed and unchecked. */
export async function fetchAccountData(http: Http): Promise<string> {
  const { data } = await http.get<string>('/account/data', {
    timeout: WHOLE_ACCOUNT_DEADLINE_MS,
    responseType: 'text',
    // A refusal must be parsed, for its code.
    transformResponse: (text: string, _, status) => (status === 200 ? text : parseJson(text)),
  })
  return data
}

export function eraseAccount(http: Http, password: string): Promise<void> {
  return command(http, { method: 'DELETE', url: '/account', data: { password } })
}

export function accountStatus(http: Http, userId: string): Promise<AccountStatus> {
  return request(http, accountStatusSchema, { url: `/accounts/${userId}` })
}

export async function accountExists(http: Http, userId: string): Promise<boolean> {
  return (await accountStatus(http, userId)).exists
}
