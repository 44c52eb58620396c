import type { ReactElement } from 'react'
import { Banner } from '@/components/ui'
import { phaseOn } from '@/domain/treatments/summary'
import { useFormats } from '@/hooks/useFormats'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { CalendarOffer } from '../reminders/CalendarOffer'

export function TreatmentBanner({ hiveId }: { hiveId: string }): ReactElement | null {
  const { t } = useTranslation()
  const formats = useFormats()
  const today = useToday()
  const windows = useHiveSummary(hiveId)?.treatments ?? []
  const banners = windows.flatMap(window => {
    const phase = phaseOn(window, today)
    if (phase === 'over') return []
    const text = t(`treatment.banner.${phase}`, {
      product: window.product,
      start: formats.day(window.startAt),
      end: formats.day(window.endAt),
      day: formats.day(window.lastDay),
    })
    return <Banner key={window.id} tone={phase === 'planned' ? 'info' : 'warning'} text={text} />
  })
  if (banners.length === 0) return null
  return (
    <>
      {banners}
      <CalendarOffer hiveId={hiveId} />
    </>
  )
}
