import { logError } from './errorLog'

export function logUncaughtErrors(): () => void {
  const listening = new AbortController()
  const { signal } = listening
  addEventListener('error', ({ error }) => logError('uncaught', error), { signal })
  addEventListener('unhandledrejection', ({ reason }) => logError('uncaught', reason), { signal })
  return () => listening.abort()
}
