import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Banner, Icon, Pressable } from '@/components/ui'
import { colors, radii, sizes, space } from '@/constants/theme'
import { liveOfType, type AnyRecord } from '@/domain/records/record'
import { useAttempt } from '@/hooks/useAttempt'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { useWorkText } from '@/hooks/useWorkText'
import { tickedJob } from '@/services/writes/workWrites'
import { raiseShield } from '@/stores/shieldStore'
import { cardStyles } from '../hives/cardStyles'

interface JobListProps {
  hiveId: string
  history: readonly AnyRecord[]
}

/** The hive's standing jobs, each to tick off or edit. */
export function JobList({ hiveId, history }: JobListProps): ReactElement | null {
  const { t } = useTranslation()
  const save = useSave()
  const text = useWorkText()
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
    <View style={[cardStyles.part, styles.jobs]}>
      <AppText variant="caption" style={cardStyles.label}>
        {t('job.title')}
      </AppText>
      {jobs.map(job => (
        <View key={job.id} style={styles.row}>
          <Pressable
            role="checkbox"
            aria-label={text.dueJob(job)}
            aria-checked={false}
            onPress={() => attempt(() => tick(job.id))}
            style={({ pressed }) => [styles.target, styles.job, pressed && cardStyles.pressed]}
          >
            <Icon name="checkbox-blank-outline" color={colors.outline} />
            <AppText style={styles.text}>{text.dueJob(job)}</AppText>
          </Pressable>
          <Pressable
            role="button"
            aria-label={t('common.pair', { name: t('job.edit'), value: text.job(job) })}
            onPress={() => router.push(`/hive/${hiveId}/job/${job.id}`)}
            style={({ pressed }) => [styles.target, pressed && cardStyles.pressed]}
          >
            <Icon name="pencil-outline" size={20} color={colors.muted} />
          </Pressable>
        </View>
      ))}
      {failure && <Banner tone="bad" text={failure} />}
    </View>
  )
}

const styles = StyleSheet.create({
  jobs: { paddingRight: 0, paddingBottom: 0 },
  row: { flexDirection: 'row' },
  target: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  job: { flex: 1, gap: space.sm },
  text: { flex: 1 },
})
