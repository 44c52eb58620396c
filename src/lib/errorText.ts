import type { ParseKeys } from 'i18next'
import type { z } from 'zod'
import { ApiFailure } from '@/services/api/http'
import { ReadOnlyError } from '@/services/logbook/logbook'
import { InvalidRecordError } from '@/services/writes/recordWrites'
import { logError } from '@/services/diagnostics/errorLog'
import { i18n } from './i18n'

function lookUp(key: string, fallback: ParseKeys, values?: Record<string, unknown>): string {
  return i18n.t((i18n.exists(key) ? key : fallback) as 'invalid.other', { replace: values })
}

/** Logs a failed save or call, and gives its words. A server code reads `rejection.<code>`. */
export function describeError(error: unknown): string {
  logError('shown to the keeper', error)
  if (error instanceof ApiFailure)
    return lookUp(`rejection.${error.code}`, 'rejection.server_error')
  if (error instanceof ReadOnlyError) return i18n.t('failure.readOnly')
  if (error instanceof InvalidRecordError) return i18n.t('failure.invalidRecord')
  return i18n.t('failure.storage')
}

/** Words for a field's error. A custom issue reads `invalid.<params.key>`. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  const blank = issue.input === '' || issue.input == null
  if (issue.code === 'custom') {
    return lookUp(`invalid.${issue.params?.key}`, 'invalid.other', issue.params)
  }
  if (blank) return i18n.t('invalid.required')
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum)
    if (issue.origin === 'array') return i18n.t('invalid.required')
    if (issue.origin === 'string') return i18n.t('invalid.tooShort', { limit })
    return i18n.t(issue.inclusive ? 'invalid.tooSmall' : 'invalid.notAbove', { limit })
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum)
    return i18n.t(issue.origin === 'string' ? 'invalid.tooLong' : 'invalid.tooBig', { limit })
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') return i18n.t('invalid.notWhole')
  if (issue.code === 'invalid_format') return lookUp(`invalid.${issue.format}`, 'invalid.other')
  return i18n.t('invalid.other')
}
