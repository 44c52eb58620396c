import type { ReactElement } from 'react'
import { Banner, Button } from '@/components/ui'
import { useLogbook } from '@/hooks/useLogbook'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { notifyFailure } from '@/stores/noticeStore'

/** How a repair ended. A loss is told at once, while the keeper still remembers the visit. */
export function RepairNotice(): ReactElement | null {
  const { t } = useTranslation()
  const { logbook } = useSession()
  const repair = useLogbook(state => state.repair)
  const isDone = useLogbook(state => state.isComplete)
  if (!repair || !(isDone || repair.hasLoss)) return null
  return (
    <Banner
      tone={repair.hasLoss ? 'warning' : 'info'}
      text={t(repair.hasLoss ? 'sync.repairLoss' : 'sync.repaired')}
    >
      {isDone && (
        <Button
          look="secondary"
          label={t('common.close')}
          onPress={() => logbook.dismissRepair().catch(notifyFailure)}
        />
      )}
    </Banner>
  )
}
