import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Figure } from '@/components/ui'
import { lifetimeKg } from '@/domain/harvests/yields'
import { useFormats } from '@/hooks/useFormats'
import { useHiveSummary } from '@/hooks/useLogbook'

export function LifetimeYield({ hiveId }: { hiveId: string }): ReactElement | null {
  const { t } = useTranslation()
  const formats = useFormats()
  const harvests = useHiveSummary(hiveId)?.harvests
  if (!harvests) return null
  return (
    <Card>
      <Figure
        name={t('harvest.lifetime')}
        value={formats.measure('weight', lifetimeKg(harvests))}
      />
    </Card>
  )
}
