import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { GloveButton, GloveRow, GloveText } from '@/components/glove'
import { DictationInput } from '@/components/ui'
import { colors, glove, radii, space, tones } from '@/constants/theme'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { jobSchema } from '@/domain/records/work'
import { cleanNotes } from '@/domain/typing/notes'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useTranslation } from '@/hooks/useTranslation'
import { PanelTitle } from './PanelTitle'

const LIMIT = jobSchema.shape.text.maxLength ?? Infinity

interface JobTextPanelProps {
  hive: HiveRecord
  inDays: number | undefined
  onDone: () => void
}

/** A job in the keeper's own words. All of it stays in the top half, clear of the keyboard. */
export function JobTextPanel({ hive, inDays, onDone }: JobTextPanelProps): ReactElement {
  const { t } = useTranslation()
  const { answers, give } = useQuickAnswers(hive.id)
  const [tooLong, setTooLong] = useState(false)
  const job = answers.jobs?.other

  function write(typed: string): void {
    const text = cleanNotes(typed)
    setTooLong(text.length > LIMIT)
    if (text.length > LIMIT) return
    give({ jobs: { other: text ? { text, inDays: inDays ?? job?.inDays } : null } })
  }

  function finish(): void {
    if (job && inDays) give({ jobs: { other: { ...job, inDays } } })
    onDone()
  }

  return (
    <>
      <PanelTitle>{t('job.text')}</PanelTitle>
      <DictationInput
        autoFocus
        label={t('job.text')}
        initialText={job?.text ?? ''}
        onChangeText={write}
        style={styles.input}
      />
      <GloveRow>
        <GloveButton
          filled={!tooLong}
          disabled={tooLong}
          label={t('common.done')}
          onPress={finish}
        />
      </GloveRow>
      {tooLong && (
        <GloveText role="alert" size={16} lines={2} color={tones.bad.text}>
          {t('invalid.tooLong', { limit: LIMIT })}
        </GloveText>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  input: {
    height: 2 * glove.target,
    fontSize: 20,
    lineHeight: 26,
    padding: space.sm,
    borderRadius: radii.card,
    borderColor: colors.ink,
    borderWidth: glove.border,
  },
})
