import { memo, useRef, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { GloveButton, GloveText } from '@/components/glove'
import { glove, space, tones } from '@/constants/theme'
import { notesOverflow, type QuickAnswers } from '@/domain/quickLog/answers'
import { NOTES_LIMIT } from '@/domain/records/fields'
import { useAnswerWords } from '@/hooks/useAnswerWords'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useTranslation } from '@/hooks/useTranslation'
import { raiseShield } from '@/stores/shieldStore'

interface FactListProps {
  /** Changes whenever the list or what a tap does has changed. */
  version: string
  answers: QuickAnswers
  onDrop: (undo: QuickAnswers) => void
}

function FactList({ answers, onDrop }: FactListProps): ReactElement | null {
  const { t } = useTranslation()
  const list = useRef<ScrollView>(null)
  const facts = useAnswerWords()(answers)
  if (facts.length === 0) return null

  function drop(undo: QuickAnswers): void {
    // The next fact moves in under the finger.
    raiseShield()
    onDrop(undo)
  }

  return (
    <ScrollView
      ref={list}
      role="group"
      aria-label={t('dictation.heard')}
      persistentScrollbar
      keyboardShouldPersistTaps="always"
      onContentSizeChange={() => list.current?.scrollToEnd()}
      style={styles.list}
      contentContainerStyle={styles.facts}
    >
      {facts.map(({ text, undo }) => (
        <GloveButton
          key={JSON.stringify(undo)}
          share={0}
          lines={2}
          size={18}
          label={text}
          name={t('dictation.drop', { fact: text })}
          onPress={() => drop(undo)}
          style={styles.fact}
        />
      ))}
    </ScrollView>
  )
}

// Most words change no fact.
const SteadyFactList = memo(FactList, (before, after) => before.version === after.version)

/** Everything that Save would keep, as it is spoken. A tap drops a fact. */
export function HeardFacts({ hiveId }: { hiveId: string }): ReactElement {
  const { t } = useTranslation()
  const { unsaved, saved, takeBack } = useQuickAnswers(hiveId)
  const { notes, ...facts } = unsaved
  const excess = notesOverflow(notes)
  if (excess > 0) {
    return (
      <GloveText role="alert" size={16} lines={2} color={tones.bad.text}>
        {t('quickLog.notesTooLong', { excess, limit: NOTES_LIMIT })}
      </GloveText>
    )
  }
  const version = JSON.stringify([hiveId, facts, saved])
  return <SteadyFactList version={version} answers={facts} onDrop={takeBack} />
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: glove.gap },
  fact: {
    width: 'auto',
    minWidth: glove.target,
    maxWidth: '100%',
    flexGrow: 1,
    paddingHorizontal: space.xs,
    borderColor: tones.info.text,
  },
})
