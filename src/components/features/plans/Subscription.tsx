import type { ReactElement } from 'react'
import { AppText, Banner, Button } from '@/components/ui'
import type { ProductId } from '@/domain/billing/wire'
import { useAttempt } from '@/hooks/useAttempt'
import { useBilling } from '@/hooks/useBilling'
import { useTranslation } from '@/hooks/useTranslation'
import { syncNow } from '@/stores/syncStore'
import { RestoreButton } from './RestoreButton'

/** The ways to end or restore Pro from this device. `source` is the product in force. */
export function Subscription({ source }: { source?: ProductId | null }): ReactElement | null {
  const { t } = useTranslation()
  const { data, isPending } = useBilling()
  const { attempt, busy, failure } = useAttempt()
  const renews = source === 'monthly' || source === 'yearly'
  if (!data) {
    return renews && !isPending ? (
      <AppText variant="caption">{t('billing.manageInStore')}</AppText>
    ) : null
  }
  const { billing } = data
  const isLocal = billing.kind === 'local'
  return (
    <>
      {isLocal && <AppText variant="caption">{t('billing.terms.local')}</AppText>}
      {failure && <Banner tone="bad" text={failure} />}
      {source && (renews || isLocal) && (
        <Button
          look="secondary"
          label={t(isLocal ? 'billing.backToFree' : 'billing.manage')}
          busy={busy}
          onPress={() => attempt(() => billing.cancel(source).then(syncNow))}
        />
      )}
      {!isLocal && <RestoreButton billing={billing} />}
    </>
  )
}
