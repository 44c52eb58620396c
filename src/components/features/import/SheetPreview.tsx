import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { OptionRow, SectionTitle } from '@/components/ui'
import { withColumn, type Column } from '@/domain/import/columns'
import { doubtsOf, isSettled, readingOf, type Replies } from '@/domain/import/doubts'
import type { Table } from '@/domain/import/table'
import type { OwnWords } from '@/domain/import/words/ownWords'
import { useHiveIndex } from '@/hooks/useLogbook'
import { usePlan } from '@/hooks/usePlan'
import { useSession } from '@/hooks/useSession'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { paced, type OnProgress } from '@/services/pacing'
import { planSheet } from '@/services/import/planSheet'
import { ColumnCard } from './ColumnCard'
import { NewHives } from './NewHives'
import { PreviewPage, type Source } from './PreviewPage'
import { Questions } from './Questions'
import { SheetSummary } from './SheetSummary'
import { useLongWork } from './useLongWork'

interface SheetPreviewProps {
  source: Source
  table: Table
  suggested: Column[]
  own: OwnWords
  above: ReactNode
  children: ReactNode
}

export function SheetPreview({
  source,
  table,
  suggested,
  own,
  above,
  children,
}: SheetPreviewProps): ReactElement {
  const { t } = useTranslation()
  const { logbook } = useSession()
  const { apiaries } = useHiveIndex()
  const plan = usePlan()
  const today = useToday()
  const [columns, setColumns] = useState(suggested)
  const [replies, setReplies] = useState((): Replies => {
    const [only] = apiaries
    if (apiaries.length > 1) return {}
    return { apiary: { id: only?.id, name: only?.data.name ?? t('reports.column.apiary') } }
  })
  const doubting = useMemo(() => paced(doubtsOf(table, columns, today)), [table, columns, today])
  const { result: doubts } = useLongWork(useCallback(() => doubting, [doubting]))
  const planning = useLongWork(
    useCallback(
      async (onProgress: OnProgress) =>
        planSheet(
          logbook,
          { table, own, plan, columns, ...readingOf(await doubting, replies, today) },
          onProgress,
        ),
      [logbook, table, own, plan, columns, today, doubting, replies],
    ),
  )
  const { result } = planning
  // Nothing can be imported before the plan is made, and that waits for the doubts.
  const settled = !doubts || isSettled(doubts, replies)
  const reply = (given: Replies): void => setReplies({ ...replies, ...given })
  const change = useCallback((column: Column) => setColumns(all => withColumn(all, column)), [])

  return (
    <PreviewPage source={source} unit="rows" planning={planning} waiting={!settled}>
      {above}
      {doubts && <Questions doubts={doubts} replies={replies} onReply={reply} onColumn={change} />}
      {result && <SheetSummary plan={result} settled={settled} />}
      {result && <NewHives hives={result.newHives} />}
      {result?.hasNamesakes && (
        <OptionRow
          role="checkbox"
          label={t('import.anywhere')}
          checked={!!replies.anywhere}
          onPress={() => reply({ anywhere: !replies.anywhere })}
        />
      )}
      <SectionTitle>{t('import.columns')}</SectionTitle>
      {columns
        .filter(({ values }) => values.length > 0)
        .map(column => (
          <ColumnCard key={column.index} column={column} own={own} onChange={change} />
        ))}
      {children}
    </PreviewPage>
  )
}
