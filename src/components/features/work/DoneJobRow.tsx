import { router } from 'expo-router'
import type { ReactElement } from 'react'
import type { JobRecord } from '@/domain/work/jobs'
import { useTranslation } from '@/hooks/useTranslation'
import { useWorkText } from '@/hooks/useWorkText'
import { TimelineLine } from '../hives/TimelineLine'

export function DoneJobRow({ record, day }: { record: JobRecord; day: string }): ReactElement {
  const { t } = useTranslation()
  const text = useWorkText()
  return (
    <TimelineLine
      record={record}
      day={day}
      head={t('common.pair', { name: t('job.done'), value: text.job(record.data) })}
      onPress={() => router.push(`/hive/${record.data.hiveId}/job/${record.id}`)}
    />
  )
}
