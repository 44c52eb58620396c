import type { ReactElement, ReactNode } from 'react'
import { AppText, Button, Card, EmptyState } from '@/components/ui'
import { colors } from '@/constants/theme'
import { PLANS, type PaidFeature } from '@/domain/billing/plans'
import { usePlan } from '@/hooks/usePlan'
import { useTranslation } from '@/hooks/useTranslation'
import { openUpgrade } from '@/stores/planStore'

interface ProGateProps {
  feature: PaidFeature
  /** The keeper has records here already, which a lapsed plan never hides. */
  hasRecords?: boolean
  children?: ReactNode
}

/** Shows its children on the paid plan, and otherwise offers it. */
export function ProGate({ feature, hasRecords, children }: ProGateProps): ReactElement {
  const { t } = useTranslation()
  const plan = usePlan()
  if (hasRecords || PLANS[plan].paidFeatures) return <>{children}</>
  const title = t(`plan.feature.${feature}`)
  const offer = (
    <Button look="secondary" label={t('plan.seePro')} onPress={() => openUpgrade('offer')} />
  )
  // Trends are one part of a hive's page. The others are whole pages.
  return feature === 'trends' ? (
    <Card title={title}>
      <AppText color={colors.muted}>{t('plan.needsPro')}</AppText>
      {offer}
    </Card>
  ) : (
    <EmptyState icon="lock-outline" title={title} text={t('plan.needsPro')}>
      {offer}
    </EmptyState>
  )
}
