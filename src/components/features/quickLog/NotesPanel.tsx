import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from '@/lib/keyboard'
import { GloveButton, GloveRow, GloveText } from '@/components/glove'
import { DictationInput } from '@/components/ui'
import { colors, fonts, glove, radii, space, tones } from '@/constants/theme'
import { notesOverflow, QUESTIONS, unanswered } from '@/domain/quickLog/answers'
import { NOTES_LIMIT } from '@/domain/records/fields'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useSession } from '@/hooks/useSession'
import { hiveOnScreen } from '@/stores/quickLog/dictation'
import { openRound } from '@/stores/quickLog/quickLogState'
import { HeardFacts } from '../dictation/HeardFacts'
import { useCaretGuard } from '../dictation/useCaretGuard'
import { useDictation } from '../dictation/useDictation'
import type { PanelProps } from './panels'
import { SaveButton } from './SaveButton'
import { PanelTitle } from './PanelTitle'

export function NotesPanel({ hive, show, save, onSaved }: PanelProps): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const { answers, unsaved, takeBack } = useQuickAnswers(hive.id)
  const inRound = useQuickLog(state => !!openRound(state))
  const dictation = useDictation(hive.id, onSaved)
  const caretGuard = useCaretGuard(dictation)
  const excess = notesOverflow(unsaved.notes)
  const missing = unanswered(answers).map(question =>
    t(question === 'queen' ? 'quickLog.queenSeen' : `rating.${question}.name`),
  )
  const notSaid = t('common.pair', { name: t('dictation.notSaid'), value: missing.join(', ') })

  async function saveOnce(): Promise<void> {
    // "Save hive" may just have been said too, and the tap must not then save the next hive.
    await dictation.settle()
    if (hiveOnScreen(quickLog) === hive.id) save()
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={glove.gap}
      style={styles.panel}
    >
      <GloveRow style={styles.heading}>
        <View style={styles.title}>
          <PanelTitle>{hive.data.name}</PanelTitle>
        </View>
        {missing.length < QUESTIONS.length && (
          <GloveText size={14} lines={2} style={styles.hint}>
            {missing.length > 0 ? notSaid : t('dictation.tapToDrop')}
          </GloveText>
        )}
      </GloveRow>
      <DictationInput
        {...caretGuard}
        autoFocus
        label={t('common.notes')}
        placeholder={t('quickLog.dictate') + (inRound ? ` ${t('dictation.commands')}` : '')}
        initialText={unsaved.notes ?? ''}
        onChangeText={text => dictation.hear(text)}
        style={styles.input}
      />
      {excess > 0 ? (
        <GloveText role="alert" size={16} lines={2} color={tones.bad.text}>
          {t('quickLog.notesTooLong', { excess, limit: NOTES_LIMIT })}
        </GloveText>
      ) : (
        <HeardFacts answers={unsaved} onDrop={takeBack} />
      )}
      <GloveRow>
        <GloveButton label={t('common.done')} onPress={() => show('answers')} />
        <SaveButton onPress={saveOnce} />
      </GloveRow>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: glove.gap },
  heading: { alignItems: 'center', minHeight: 34 },
  title: { maxWidth: '60%' },
  hint: { flex: 1, textAlign: 'right' },
  input: {
    flex: 1,
    minHeight: glove.target,
    padding: space.sm,
    fontFamily: fonts.medium,
    fontSize: 20,
    lineHeight: 26,
    borderWidth: glove.border,
    borderColor: colors.ink,
    borderRadius: radii.card,
  },
})
