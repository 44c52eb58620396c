import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios'
import type { z } from 'zod'

// Android has no default time-out.
export const DEADLINE_MS = 20_000

export type Http = AxiosInstance

/** `code` is the server's, or "unreachable" when no answer came from our server. */
export class ApiFailure extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null = null,
    /** A smaller request might have got through. */
    readonly timedOut = false,
  ) {
    super(code)
  }
}

const TIME_OUTS: unknown[] = ['ECONNABORTED', 'ETIMEDOUT', 408, 504]

function toFailure(error: unknown): ApiFailure {
  const cause = isAxiosError<{ code?: unknown } | null>(error) ? error : undefined
  const { status, data } = cause?.response ?? {}
  const timedOut = TIME_OUTS.includes(status) || TIME_OUTS.includes(cause?.code)
  if (typeof data?.code === 'string') return new ApiFailure(data.code, status, timedOut)
  // A reply without our code came from a proxy or a captive portal, whatever its status.
  const failure = new ApiFailure('unreachable', null, timedOut)
  if (cause) failure.message += `: ${cause.message}`
  return failure
}

/** The token is fixed for the instance, so one user's queue can never travel under another's. */
export function createHttp(baseURL: string, token?: string | null): Http {
  const http = create({
    baseURL,
    timeout: DEADLINE_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  })
  http.interceptors.response.use(undefined, (error: unknown) => Promise.reject(toFailure(error)))
  return http
}

/** For a call that answers 204. A captive portal's 200 must not pass for success. */
export async function command(http: Http, config: AxiosRequestConfig): Promise<void> {
  const { status } = await http.request(config)
  if (status !== 204) throw new ApiFailure('unreachable')
}

export async function request<T>(
  http: Http,
  reply: z.ZodType<T>,
  config: AxiosRequestConfig,
): Promise<T> {
  const parsed = reply.safeParse((await http.request<unknown>(config)).data)
  if (!parsed.success) throw new ApiFailure('unreachable')
  return parsed.data
}
