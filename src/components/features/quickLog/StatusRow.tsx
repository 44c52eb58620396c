import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { fittingSize, GloveButton, GloveRow, GloveText, useGloveWidth } from '@/components/glove'
import { colors, glove, radii, space, tones } from '@/constants/theme'
import type { Gone } from '@/domain/quickLog/round'
import { useLogbook } from '@/hooks/useLogbook'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useTranslation } from '@/hooks/useTranslation'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { syncStateOfSave } from '@/services/logbook/logbookState'
import { offeredUndo, type QuickSave } from '@/stores/quickLog/quickLogState'
import { useCommandNotice } from '../dictation/useCommandNotice'

interface StatusRowProps {
  /** Shown until there is something to confirm. */
  title: string
  /** What has become of the hive on screen. */
  gone?: Gone | null
  /** The screen is closing on its own save. */
  leaving?: boolean
  onClose: () => void
  onUndo?: (save: QuickSave) => void
}

/** The confirmation has this row to itself, so it covers no control and moves none. */
export function StatusRow({ title, gone, leaving, onClose, onUndo }: StatusRowProps): ReactElement {
  const { t } = useTranslation()
  const failure = useQuickLog(state => state.failure)
  const save = useQuickLog(state => (leaving ? state.lastSave : offeredUndo(state)))
  const pointing = useQuickLog(state => state.mayLeaveBlanks)
  const syncState = useLogbook(state => save && syncStateOfSave(state, save))
  const hiveName = useLogbook(
    state => save && hiveIndexOf(state).hiveById.get(save.hiveId)?.data.name,
  )

  const command = useCommandNotice()
  const failureText = failure && t(`quickLog.failure.${failure}`)
  const goneText = gone && `${t(`quickLog.gone.${gone}`)} ${t('quickLog.answersKept')}`
  const warning = pointing ? t('quickLog.saveAgain') : goneText
  const message = failureText ?? command?.text ?? warning
  // Not the hint about blanks, which would talk over the name of the first blank row.
  const spoken =
    failureText ?? command?.text ?? goneText ?? (hiveName && `${t('saveState.local')}: ${hiveName}`)
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken)
  }, [spoken])

  const confirming = !message && syncState
  // Beside "Skipped", Undo would seem to take back the skip.
  const undoable = save && onUndo && !command && (!failure || failure === 'undo')
  const width = useGloveWidth() - (undoable ? 2 : 1) * (glove.target + glove.gap) - 2 * space.sm
  const text = message ?? (syncState ? t(`glove.saveState.${syncState}`) : title)
  return (
    <GloveRow style={styles.row}>
      <GloveButton share={0} icon="close" label={t('glove.close')} onPress={onClose} />
      <View
        role="status"
        style={[
          styles.status,
          confirming && styles.confirming,
          !!warning && styles.warning,
          command && styles.obeyed,
          (failure || command?.rejected) && styles.failed,
        ]}
      >
        {confirming ? (
          <>
            <GloveText size={fittingSize(text, 18, { width, lines: 1 })} color={colors.white}>
              {text}
            </GloveText>
            <GloveText size={(hiveName?.length ?? 0) > 20 ? 12 : 16} lines={2} color={colors.white}>
              {hiveName}
            </GloveText>
          </>
        ) : (
          <GloveText
            size={fittingSize(text, command ? 22 : 16, { width, height: glove.target })}
            lines={4}
            color={failure || command ? colors.white : undefined}
          >
            {text}
          </GloveText>
        )}
      </View>
      {undoable && (
        <GloveButton share={0} icon="undo" label={t('glove.undo')} onPress={() => onUndo(save)} />
      )}
    </GloveRow>
  )
}

const styles = StyleSheet.create({
  row: { height: glove.target },
  status: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.card,
  },
  confirming: { backgroundColor: tones.good.text },
  warning: { backgroundColor: tones.warning.ground },
  obeyed: { backgroundColor: colors.primaryDeep },
  failed: { backgroundColor: tones.bad.text },
})
