import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pill } from '@/components/ui'
import { useQuickLog } from '@/hooks/useQuickLog'
import { holdsAnswers } from '@/stores/quickLog/quickLogState'

/** Marks a hive whose Quick Log was left unsaved. It sleeps through Quick Log, to cost a tap nothing. */
export function DraftPill({ hiveId }: { hiveId: string }): ReactElement | null {
  const { t } = useTranslation()
  const unsaved = useQuickLog(({ drafts, screen }) => !screen && holdsAnswers(drafts[hiveId]))
  return unsaved ? <Pill tone="warning" icon="pencil-outline" label={t('hive.unsaved')} /> : null
}
