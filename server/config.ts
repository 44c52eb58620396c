import path from 'node:path'
import { z } from 'zod'

export const IN_MEMORY = ':memory:'

export const webAddress = z.url({ protocol: /^https?$/, abort: true })

const proxyAddress = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Give the proxy’s IP address or range, or "loopback"',
})

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  /** Where buyers and phones reach this server, such as https://bees.example.org. */
  PUBLIC_URL: webAddress.transform(url => url.replace(/\/+$/, '')).optional(),
  DATA_DIR: z
    .string()
    .default('data')
    .transform(folder => path.resolve(folder)),
  /** Without it, the database is a SQLite file in `DATA_DIR`. */
  DATABASE_URL: z
    .string()
    .regex(/^(postgres(ql)?:\/\/|:memory:$)/, 'Give a postgres:// address, or :memory:')
    .optional(),
  /** The proxies whose `X-Forwarded-For` is believed. Anyone can send that header. */
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxyAddress))
    .optional(),
  SIGN_UP: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['open', 'closed']))
    .default('open'),
  /** For each account's records, their older versions and its photo files together. */
  STORAGE_LIMIT_MB: z.coerce.number().positive().default(10_000),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info']))
    .default('warn'),
})

export type Environment = Record<string, string | undefined>
export type Config = z.infer<typeof settingsSchema>

/** Reads the settings that a schema names. One that is set but blank counts as not set. */
export function readSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  )
  const parsed = schema.safeParse(Object.fromEntries(given))
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error))
  return parsed.data
}

export function readConfig(environment: Environment): Config {
  return readSettings(settingsSchema, environment)
}
