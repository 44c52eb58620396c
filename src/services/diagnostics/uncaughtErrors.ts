import { logError } from './errorLog'

/** Logs what nothing else has caught, until the returned function is called. */
export function logUncaughtErrors(): () => void {
  const usual = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logError('uncaught', error)
    usual(error, isFatal)
  })
  return () => ErrorUtils.setGlobalHandler(usual)
}
