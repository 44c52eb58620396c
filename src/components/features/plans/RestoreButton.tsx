import { useState, type ReactElement } from 'react'
import { Banner, Button } from '@/components/ui'
import type { Plan } from '@/domain/billing/plans'
import { useAttempt } from '@/hooks/useAttempt'
import { useTranslation } from '@/hooks/useTranslation'
import type { Billing } from '@/services/billing/billing'
import { syncNow } from '@/stores/syncStore'

export function RestoreButton({ billing }: { billing: Billing }): ReactElement {
  const { t } = useTranslation()
  const { attempt, busy, failure } = useAttempt()
  const [found, setFound] = useState<Plan | null>(null)

  async function restore(): Promise<void> {
    setFound(null)
    await billing.restore()
    setFound((await billing.getPlan()).plan)
    syncNow()
  }

  return (
    <>
      {failure && <Banner tone="bad" text={failure} />}
      {found && (
        <Banner
          tone="info"
          text={t(found === 'pro' ? 'billing.outcome.active' : 'billing.nothingToRestore')}
        />
      )}
      <Button
        look="link"
        label={t('billing.restore')}
        busy={busy}
        onPress={() => attempt(restore)}
      />
    </>
  )
}
