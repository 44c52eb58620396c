import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { Pill } from '@/components/ui'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { draftedHives } from '@/stores/draftedHives'
import { holdsAnswers } from '@/stores/quickLog/quickLogState'

/** Marks a hive with a draft of either kind. It sleeps through Quick Log, to cost a tap nothing. */
export function DraftPill({ hiveId }: { hiveId: string }): ReactElement | null {
  const { t } = useTranslation()
  const quick = useQuickLog(
    ({ drafts, oldDrafts, screen }) =>
      !screen && (holdsAnswers(drafts[hiveId]) || oldDrafts.some(old => old.hiveId === hiveId)),
  )
  const full = useStore(draftedHives(useSession().logbook), drafted => !!drafted[hiveId])
  return quick || full ? (
    <Pill tone="warning" icon="pencil-outline" label={t('hive.unsaved')} />
  ) : null
}
