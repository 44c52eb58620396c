import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslation } from '@/hooks/useTranslation'
import { KeyboardAvoidingView } from '@/lib/keyboard'
import { GloveButton, GloveRow } from '@/components/glove'
import { DictationInput } from '@/components/ui'
import { colors, fonts, glove, radii, space } from '@/constants/theme'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useSession } from '@/hooks/useSession'
import { hiveOnScreen, notesOf } from '@/stores/quickLog/dictation'
import { openRound } from '@/stores/quickLog/quickLogState'
import { HeardFacts } from '../dictation/HeardFacts'
import { HeardHint } from '../dictation/HeardHint'
import { useCaretGuard } from '../dictation/useCaretGuard'
import { useDictation } from '../dictation/useDictation'
import type { PanelProps } from './panels'
import { SaveButton } from './SaveButton'
import { PanelTitle } from './PanelTitle'

export function NotesPanel({ hive, show, save, onSaved }: PanelProps): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const inRound = useQuickLog(state => !!openRound(state))
  const dictation = useDictation(hive.id, onSaved)
  const caretGuard = useCaretGuard(dictation)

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
        <HeardHint hiveId={hive.id} />
      </GloveRow>
      <DictationInput
        {...caretGuard}
        autoFocus
        label={t('common.notes')}
        placeholder={t('quickLog.dictate') + (inRound ? ` ${t('dictation.commands')}` : '')}
        initialText={notesOf(quickLog, hive.id)}
        onChangeText={text => dictation.hear(text)}
        style={styles.input}
      />
      <HeardFacts hiveId={hive.id} />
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
