import type { ReactElement } from 'react'
import { RoundButton } from '@/components/ui'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import type { TimelineEntry } from '@/domain/inspection/timeline'
import { useAttempt } from '@/hooks/useAttempt'
import { useFormats } from '@/hooks/useFormats'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { useOutlook } from '@/hooks/useWarnings'
import { sharePdf } from '@/services/device/documents'
import { paced } from '@/services/pacing'
import { notify, notifyFailure } from '@/stores/noticeStore'

const loadCard = (): Promise<typeof import('@/lib/printedCard')> => import('@/lib/printedCard')

interface PrintCardButtonProps {
  hive: HiveRecord
  timeline: readonly TimelineEntry[]
}

export function PrintCardButton(card: PrintCardButtonProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const outlook = useOutlook()
  const { logbook } = useSession()
  const { attempt } = useAttempt()

  async function print(): Promise<void> {
    const { isComplete, stuck } = logbook.state.getState()
    if (!isComplete || stuck > 0)
      return notify({ failed: true, text: t(isComplete ? 'sync.stuck' : 'sync.exportLater') })
    const { printedCard } = await loadCard()
    const steps = printedCard({ ...card, outlook, t, formats, isSample: logbook.readOnly })
    await sharePdf(await paced(steps))
  }

  return (
    <RoundButton
      icon="printer-outline"
      label={t('hiveCard.print')}
      onPress={() => attempt(() => print().catch(notifyFailure))}
    />
  )
}
