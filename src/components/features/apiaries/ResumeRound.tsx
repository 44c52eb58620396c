import type { ReactElement } from 'react'
import { AppText } from '@/components/ui'
import { findLiveApiary } from '@/domain/hives/hiveIndex'
import { loggedHives, type Round } from '@/domain/quickLog/round'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useSummaries } from '@/hooks/useSummaries'
import { useTranslation } from '@/hooks/useTranslation'
import { useClockStore } from '@/stores/clockStore'
import { resumableRound } from '@/stores/quickLog/resumableRound'
import { StartRoundButton } from '../quickLog/StartRoundButton'

/** The round that was left last. */
export function useLeftRound(): Round | undefined {
  const hiveIndex = useHiveIndex()
  const kept = useQuickLog(state => state)
  return useClockStore(
    ({ now }) =>
      Object.keys(kept.rounds)
        .filter(apiaryId => findLiveApiary(hiveIndex, apiaryId))
        .flatMap(apiaryId => resumableRound(kept, apiaryId, now) ?? [])
        .sort((a, b) => b.touchedAt - a.touchedAt)[0],
  )
}

export function ResumeRound({ round }: { round: Round }): ReactElement {
  const { t } = useTranslation()
  const name = useHiveIndex().apiaryById.get(round.apiaryId)?.data.name
  const done = loggedHives(round, useSummaries()).size
  const value = t('round.doneCount', { done, total: round.hiveIds.length })
  return (
    <>
      <AppText>{t('common.pair', { name, value })}</AppText>
      <StartRoundButton apiaryId={round.apiaryId} />
    </>
  )
}
