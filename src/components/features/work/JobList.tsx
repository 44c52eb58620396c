import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner, Card, OptionRow, RoundButton, Row } from '@/components/ui'
import { liveOfType, type AnyRecord } from '@/domain/records/record'
import { useAttempt } from '@/hooks/useAttempt'
import { useFormats } from '@/hooks/useFormats'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useSave } from '@/hooks/useSave'
import { useWorkText } from '@/hooks/useWorkText'
import { tickedJob } from '@/services/writes/workWrites'
import { raiseShield } from '@/stores/shieldStore'

interface JobListProps {
  hiveId: string
  history: readonly AnyRecord[]
}

/** The hive's standing jobs, each to tick off or edit. */
export function JobList({ hiveId, history }: JobListProps): ReactElement | null {
  const { t } = useTranslation()
  const save = useSave()
  const text = useWorkText()
  const formats = useFormats()
  const { attempt, failure } = useAttempt()
  const jobs = useHiveSummary(hiveId)?.work.jobs
  if (!jobs) return null

  async function tick(jobId: string): Promise<void> {
    const job = liveOfType(history, 'job').find(({ id }) => id === jobId)
    if (job) await save(tickedJob(job, new Date().toISOString()), t('job.done'))
    // The next job moves up under the finger.
    raiseShield()
  }

  return (
    <Card title={t('job.title')}>
      {jobs.map(job => (
        <Row key={job.id} spread>
          <View style={styles.job}>
            <OptionRow
              role="checkbox"
              label={
                text.job(job) +
                (job.dueOn ? ` · ${t('job.due', { day: formats.day(job.dueOn) })}` : '')
              }
              checked={false}
              onPress={() => attempt(() => tick(job.id))}
            />
          </View>
          <RoundButton
            icon="pencil-outline"
            label={t('common.pair', { name: t('job.edit'), value: text.job(job) })}
            onPress={() => router.push(`/hive/${hiveId}/job/${job.id}`)}
          />
        </Row>
      ))}
      {failure && <Banner tone="bad" text={failure} />}
    </Card>
  )
}

const styles = StyleSheet.create({ job: { flex: 1 } })
