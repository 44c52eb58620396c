import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LinkRow } from '@/components/ui'
import type { AnyRecord } from '@/domain/records/record'
import { actionsNewestFirst } from '@/domain/work/actions'
import { settledAt, type JobRecord } from '@/domain/work/jobs'
import { useFormats } from '@/hooks/useFormats'
import { useWorkText } from '@/hooks/useWorkText'

interface DoneJobRowProps {
  record: JobRecord
  history: readonly AnyRecord[]
}

export function DoneJobRow({ record, history }: DoneJobRowProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const text = useWorkText()
  const doneAt = settledAt(
    record,
    actionsNewestFirst(history).map(({ data }) => data),
  )
  return (
    <LinkRow
      title={t('common.pair', { name: t('job.done'), value: text.job(record.data) })}
      detail={doneAt ? formats.moment(doneAt) : undefined}
      onPress={() => router.push(`/hive/${record.data.hiveId}/job/${record.id}`)}
    />
  )
}
