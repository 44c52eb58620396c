import type { ReactElement } from 'react'
import { Banner } from '@/components/ui'
import { countInUse, PLANS } from '@/domain/billing/plans'
import { useHiveIndex } from '@/hooks/useLogbook'
import { usePlan } from '@/hooks/usePlan'
import { useTranslation } from '@/hooks/useTranslation'

/** Over the cap, as after Pro has lapsed, a hive that stops being active cannot come back. */
export function ArchiveWarning(): ReactElement | null {
  const { t } = useTranslation()
  const limit = PLANS[usePlan()].hives
  const isOverCap = countInUse(useHiveIndex(), 'hives') > limit
  return isOverCap ? <Banner tone="warning" text={t('plan.archiveOverCap', { limit })} /> : null
}
