import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { GloveButton } from '@/components/glove'
import { glove, space, tones } from '@/constants/theme'
import type { QuickAnswers } from '@/domain/quickLog/answers'
import { useAnswerWords } from '@/hooks/useAnswerWords'
import { raiseShield } from '@/stores/shieldStore'

interface HeardFactsProps {
  answers: QuickAnswers
  onDrop: (undo: QuickAnswers) => void
}

/** Everything that Save would keep, as it is spoken. A tap drops a fact. */
export function HeardFacts({ answers, onDrop }: HeardFactsProps): ReactElement | null {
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
