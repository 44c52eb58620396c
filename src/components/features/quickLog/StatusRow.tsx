import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { GloveButton, GloveRow, GloveText } from '@/components/glove'
import { colors, glove, radii, space, tones } from '@/constants/theme'
import { useLogbook } from '@/hooks/useLogbook'
import { useQuickLog } from '@/hooks/useQuickLog'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { syncStateOfSave } from '@/services/logbook/logbookState'
import type { QuickSave } from '@/stores/quickLog/quickLogState'

interface StatusRowProps {
  /** Shown until there is something to confirm. */
  title: string
  onClose: () => void
  onUndo?: (save: QuickSave) => void
}

/** The confirmation has this row to itself, so it covers no control and moves none. */
export function StatusRow({ title, onClose, onUndo }: StatusRowProps): ReactElement {
  const { t } = useTranslation()
  const failure = useQuickLog(state => state.failure)
  const save = useQuickLog(state => state.lastSave)
  const syncState = useLogbook(state => save && syncStateOfSave(state, save))
  const hiveName = useLogbook(
    state => save && hiveIndexOf(state).hiveById.get(save.hiveId)?.data.name,
  )

  const failureText = failure && t(`quickLog.failure.${failure}`)
  const spoken = failureText ?? (hiveName && `${t('saveState.local')}: ${hiveName}`)
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken)
  }, [spoken])

  const confirming = !failure && syncState
  return (
    <GloveRow style={styles.row}>
      <GloveButton share={0} icon="close" label={t('glove.close')} onPress={onClose} />
      <View
        role="status"
        style={[styles.status, confirming && styles.confirming, failure && styles.failed]}
      >
        {confirming ? (
          <>
            <GloveText size={18} color={colors.white}>
              {t(`glove.saveState.${syncState}`)}
            </GloveText>
            <GloveText size={(hiveName?.length ?? 0) > 20 ? 12 : 16} lines={2} color={colors.white}>
              {hiveName}
            </GloveText>
          </>
        ) : (
          <GloveText size={failure ? 14 : 16} lines={3} color={failure ? colors.white : undefined}>
            {failureText ?? title}
          </GloveText>
        )}
      </View>
      {save && onUndo && (!failure || failure === 'undo') && (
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
  failed: { backgroundColor: tones.bad.text },
})
