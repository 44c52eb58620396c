import { useState, type ReactElement } from 'react'
import { ActivityIndicator } from 'react-native-paper'
import { AppText, Banner, Button } from '@/components/ui'
import type { ProductId } from '@/domain/billing/wire'
import { useAttempt } from '@/hooks/useAttempt'
import { useBilling } from '@/hooks/useBilling'
import { useTranslation } from '@/hooks/useTranslation'
import { describeError } from '@/lib/errorText'
import type { Billing, PurchaseOutcome } from '@/services/billing/billing'
import { syncNow } from '@/stores/syncStore'
import { RestoreButton } from './RestoreButton'

/** The sheet closes by itself when the next sync brings the new plan. */
export function Offers(): ReactElement {
  const { t } = useTranslation()
  const { data, error, isFetching, refetch } = useBilling()
  const { attempt, busy, failure } = useAttempt()
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null)

  async function buy(billing: Billing, productId: ProductId): Promise<void> {
    setOutcome(null)
    setOutcome(await billing.purchase(productId))
    syncNow()
  }

  if (data === null) return <Banner tone="info" text={t('billing.notHere')} />
  if (!data && isFetching) return <ActivityIndicator aria-label={t('common.loading')} />
  if (!data?.offers.length) {
    return (
      <Banner tone="bad" text={error ? describeError(error) : t('rejection.store_unreachable')}>
        <Button look="secondary" label={t('common.retry')} onPress={() => void refetch()} />
      </Banner>
    )
  }

  const { billing, offers } = data
  const paid = outcome === 'active' || outcome === 'unconfirmed'
  return (
    <>
      {failure && <Banner tone="bad" text={failure} />}
      {outcome && (
        <Banner
          tone={outcome === 'refused' ? 'bad' : 'info'}
          text={t(`billing.outcome.${outcome}`)}
        />
      )}
      {offers.map(({ productId, price }) => (
        <Button
          key={productId}
          label={price ? t(`billing.price.${productId}`, { price }) : t(`plan.source.${productId}`)}
          disabled={busy || paid}
          onPress={() => attempt(() => buy(billing, productId))}
        />
      ))}
      <AppText variant="caption">{t(`billing.terms.${billing.kind}`)}</AppText>
      {billing.kind === 'store' && <RestoreButton billing={billing} />}
    </>
  )
}
