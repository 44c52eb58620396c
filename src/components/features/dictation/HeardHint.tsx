import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { GloveText } from '@/components/glove'
import { QUESTIONS, unanswered } from '@/domain/quickLog/answers'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useTranslation } from '@/hooks/useTranslation'

/** Names the questions that are still open, since "save hive" does not stop for them. */
export function HeardHint({ hiveId }: { hiveId: string }): ReactElement | null {
  const { t } = useTranslation()
  const missing = unanswered(useQuickAnswers(hiveId).answers)
  if (missing.length === QUESTIONS.length) return null
  const names = missing.map(one => t(one === 'queen' ? 'quickLog.queenSeen' : `rating.${one}.name`))
  return (
    <GloveText size={14} lines={2} style={styles.hint}>
      {names.length > 0
        ? t('common.pair', { name: t('dictation.notSaid'), value: names.join(', ') })
        : t('dictation.tapToDrop')}
    </GloveText>
  )
}

const styles = StyleSheet.create({ hint: { flex: 1, textAlign: 'right' } })
