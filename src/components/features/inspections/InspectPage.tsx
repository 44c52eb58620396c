import type { ReactElement } from 'react'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useInspectionDraft } from '@/hooks/useInspectionDraft'
import { InspectionSteps } from './InspectionSteps'

export function InspectPage({ hive }: { hive: HiveRecord }): ReactElement | null {
  const { opened, reopen } = useInspectionDraft(hive.id)
  if (!opened) return null
  return (
    <InspectionSteps
      key={opened.draft.inspectionId}
      hive={hive}
      opened={opened}
      onDiscarded={reopen}
    />
  )
}
