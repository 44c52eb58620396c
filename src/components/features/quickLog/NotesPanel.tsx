import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from '@/lib/keyboard'
import { GloveButton, GloveRow, GloveText } from '@/components/glove'
import { DictationInput } from '@/components/ui'
import { colors, fonts, glove, radii, space, tones } from '@/constants/theme'
import { notesOverflow } from '@/domain/quickLog/answers'
import { NOTES_LIMIT } from '@/domain/records/fields'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import type { PanelProps } from './panels'
import { SaveButton } from './SaveButton'
import { PanelTitle } from './PanelTitle'

export function NotesPanel({ hive, show, save }: PanelProps): ReactElement {
  const { t } = useTranslation()
  const { answers, give } = useQuickAnswers(hive.id)
  const excess = notesOverflow(answers.notes)
  const line = (question: string, answer?: string | number | null): string =>
    t('common.pair', { name: question, value: answer ?? '—' })
  const soFar = [
    line(t('quickLog.queenSeen'), answers.queen && t(`common.${answers.queen}`)),
    line(t('rating.temperament.name'), answers.temperament),
    line(t('rating.strength.name'), answers.strength),
  ]
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={glove.gap}
      style={styles.panel}
    >
      <PanelTitle>{hive.data.name}</PanelTitle>
      <DictationInput
        autoFocus
        label={t('common.notes')}
        placeholder={t('quickLog.dictate')}
        initialText={answers.notes ?? ''}
        onChangeText={notes => give({ notes })}
        style={styles.input}
      />
      {excess > 0 ? (
        <GloveText role="alert" size={16} lines={2} color={tones.bad.text}>
          {t('quickLog.notesTooLong', { excess, limit: NOTES_LIMIT })}
        </GloveText>
      ) : (
        <GloveText size={16} lines={2}>
          {soFar.map(part => part.replaceAll(' ', '\u00A0')).join(' · ')}
        </GloveText>
      )}
      <GloveRow>
        <GloveButton label={t('common.done')} onPress={() => show('answers')} />
        <SaveButton onPress={save} />
      </GloveRow>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: glove.gap },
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
