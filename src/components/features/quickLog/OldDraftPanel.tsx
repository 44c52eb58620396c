import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { fittingSize, GloveRow, GloveText, useGloveWidth } from '@/components/glove'
import { fonts, glove, radii, space, tones } from '@/constants/theme'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { inEffect, withSpeech } from '@/domain/quickLog/answers'
import { dayOf } from '@/domain/time/days'
import { useAnswerWords } from '@/hooks/useAnswerWords'
import { useFormats } from '@/hooks/useFormats'
import { useSpeechReader } from '@/hooks/useQuickLog'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { haptics } from '@/services/device/haptics'
import { discardOldDraft } from '@/stores/quickLog/draftActions'
import type { OldDraft } from '@/stores/quickLog/quickLogState'
import { saveOldDraft } from '@/stores/quickLog/saveActions'
import { OldDraftButtons } from './OldDraftButtons'
import { PanelTitle } from './PanelTitle'

const FACT_LINES = 6

interface OldDraftPanelProps {
  hive: HiveRecord
  draft: OldDraft
  /** A round's ways past this hive, which leave the choice for later. */
  children?: ReactNode
}

/** Shows all that an earlier day's draft holds, so that none of it is saved or lost unseen. */
export function OldDraftPanel({ hive, draft, children }: OldDraftPanelProps): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const readSpeech = useSpeechReader(hive.id)
  const wordsFor = useAnswerWords()
  const width = useGloveWidth() - 2 * space.md
  const day = useFormats().day(dayOf(draft.touchedAt))
  const { notes = '' } = draft.answers
  const facts = wordsFor(inEffect(withSpeech(draft.answers, readSpeech(notes))))
    .map(({ text }) => text)
    .concat(draft.photo ? t('quickLog.photo') : [])
    .join(' · ')

  async function save(): Promise<void> {
    if (await saveOldDraft(quickLog, draft, readSpeech)) haptics.success()
    else haptics.failure()
  }

  return (
    <>
      <PanelTitle>{hive.data.name}</PanelTitle>
      <View style={styles.draft}>
        <GloveText role="alert" size={22} lines={3} color={tones.warning.text}>
          {t('quickLog.oldDraft', { day })}
        </GloveText>
        <GloveText size={fittingSize(facts, 20, { width, lines: FACT_LINES })} lines={FACT_LINES}>
          {facts}
        </GloveText>
        <GloveText
          testID="excerpt"
          size={18}
          lines={2}
          adjustsFontSizeToFit={false}
          style={styles.notes}
        >
          {notes}
        </GloveText>
      </View>
      <OldDraftButtons
        keepLabel={t('quickLog.saveUnder', { day })}
        onKeep={save}
        onDiscard={() => discardOldDraft(quickLog, draft)}
      />
      {children && <GloveRow>{children}</GloveRow>}
    </>
  )
}

const styles = StyleSheet.create({
  draft: {
    flex: 1,
    justifyContent: 'center',
    gap: glove.gap,
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: tones.warning.ground,
  },
  notes: { fontFamily: fonts.medium },
})
