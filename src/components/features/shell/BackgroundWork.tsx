import { useQuickLogRecovery } from '@/hooks/useQuickLogRecovery'

/** What runs for as long as a session is open, whichever screen shows. */
export function BackgroundWork(): null {
  useQuickLogRecovery()
  return null
}
