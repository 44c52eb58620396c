import type { ReactElement } from 'react'
import { Banner, Button } from '@/components/ui'
import { roundUnderWay } from '@/domain/quickLog/round'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { useClockStore } from '@/stores/clockStore'
import { finishRound } from '@/stores/quickLog/roundActions'

/** Says why a scan will open Quick Log and not the hive, and offers to end that. */
export function RoundNote(): ReactElement[] {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const rounds = useQuickLog(state => state.rounds)
  const now = useClockStore(clock => clock.now)
  const apiaries = useHiveIndex().apiaries.filter(({ id }) => roundUnderWay(rounds, id, now))
  return apiaries.map(({ id, data }) => (
    <Banner key={id} tone="info" text={t('scan.roundUnderWay', { apiary: data.name })}>
      <Button look="secondary" label={t('round.end')} onPress={() => finishRound(quickLog, id)} />
    </Banner>
  ))
}
