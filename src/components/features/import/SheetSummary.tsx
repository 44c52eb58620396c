import type { ReactElement } from 'react'
import { AppText, Banner, Card } from '@/components/ui'
import type { UnreadRow } from '@/domain/import/visits'
import { dayOf } from '@/domain/time/days'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import type { SheetPlan } from '@/services/import/planSheet'
import { Lines } from './Lines'
import { useCounted } from './useCounted'

const LONGEST_QUOTE = 80

/** The dates are shown only once they are `settled`. */
export function SheetSummary({
  plan,
  settled,
}: {
  plan: SheetPlan
  settled: boolean
}): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const counted = useCounted()
  const { span, inspections, actions, known, unread } = plan
  const days = new Set(span?.map(time => formats.day(dayOf(time))))
  const describe = ({ row, cause, text }: UnreadRow): string =>
    t('common.pair', {
      name: [row.heading.sheet, t('import.row', { number: row.number })]
        .filter(Boolean)
        .join(' · '),
      value: t(`import.cause.${cause}`, { text: text.slice(0, LONGEST_QUOTE) }),
    })
  return (
    <>
      {span && (
        <Card title={settled ? [...days].join(' – ') : undefined}>
          {inspections > 0 && (
            <AppText>{counted(t('reports.kind.inspections'), inspections)}</AppText>
          )}
          {actions > 0 && <AppText>{counted(t('import.actions'), actions)}</AppText>}
          {known > 0 && <AppText>{counted(t('import.known'), known)}</AppText>}
        </Card>
      )}
      {unread.length > 0 && (
        <Banner tone="warning" text={counted(t('import.unread'), unread.length)}>
          <Lines
            items={unread}
            render={(row, index) => <AppText key={index}>{describe(row)}</AppText>}
          />
        </Banner>
      )}
    </>
  )
}
