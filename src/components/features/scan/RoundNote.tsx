import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Button } from '@/components/ui'
import { isResumable } from '@/domain/quickLog/round'
import { findLiveApiary } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useSession } from '@/hooks/useSession'
import { finishRound } from '@/stores/quickLog/roundActions'

/** Says why a scan will open Quick Log and not the hive, and offers to end that. */
export function RoundNote(): ReactElement | null {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const apiaryId = useQuickLog(({ round }) =>
    round && isResumable(round, round.apiaryId, Date.now()) ? round.apiaryId : '',
  )
  const apiary = findLiveApiary(useHiveIndex(), apiaryId)
  if (!apiary) return null
  return (
    <Banner tone="info" text={t('scan.roundUnderWay', { apiary: apiary.data.name })}>
      <Button
        look="secondary"
        label={t('round.end')}
        onPress={() => finishRound(quickLog, apiary.id)}
      />
    </Banner>
  )
}
