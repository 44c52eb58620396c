import { useState, type ReactElement } from 'react'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useInspectionDraft } from '@/hooks/useInspectionDraft'
import { useToday } from '@/hooks/useToday'
import { InspectionSteps } from './InspectionSteps'
import { OldDraftChoice } from './OldDraftChoice'

function OpenedInspection({ hive }: { hive: HiveRecord }): ReactElement | null {
  const { opened, reopen } = useInspectionDraft(hive.id)
  const [kept, setKept] = useState(false)
  if (!opened) return null
  if (opened.isOld && !kept) {
    return (
      <OldDraftChoice
        hive={hive}
        opened={opened}
        onKept={() => setKept(true)}
        onDiscarded={reopen}
      />
    )
  }
  return (
    <InspectionSteps
      key={opened.draft.inspectionId}
      hive={hive}
      opened={opened}
      onDiscarded={reopen}
    />
  )
}

/** Opened anew each day, so that a form left on screen since the last visit asks about its date too. */
export function InspectPage({ hive }: { hive: HiveRecord }): ReactElement {
  return <OpenedInspection key={useToday()} hive={hive} />
}
