import { useEffect, useEffectEvent, useState } from 'react'
import { openInspectionDraft, type OpenDraft } from '@/stores/inspectionDraft'
import { useSession } from './useSession'
import { useSettings } from './useSettings'

/** `opened` is null until the device has been read. */
export function useInspectionDraft(hiveId: string): {
  opened: OpenDraft | null
  reopen: () => void
} {
  const { logbook } = useSession()
  const { units } = useSettings()
  const [opened, setOpened] = useState<OpenDraft | null>(null)
  const reopen = (): void => void openInspectionDraft(logbook, hiveId, units).then(setOpened)
  const open = useEffectEvent(reopen)
  useEffect(() => open(), [])
  return { opened, reopen }
}
