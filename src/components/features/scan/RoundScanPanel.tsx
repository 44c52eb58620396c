import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { GloveButton, GloveRow, GloveText } from '@/components/glove'
import { colors, tones } from '@/constants/theme'
import { findTag, type TagMiss } from '@/domain/tags/findTag'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { goToQuickLog } from '@/hooks/useQuickLogScreen'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { TagCamera } from './TagCamera'

interface RoundScanPanelProps {
  apiaryId: string
  onJump: (hiveId: string) => void
  onBack: () => void
}

export function RoundScanPanel({ apiaryId, onJump, onBack }: RoundScanPanelProps): ReactElement {
  const { t } = useTranslation()
  const { logbook } = useSession()
  // The last tag read that is not of this round.
  const [stray, setStray] = useState<HiveRecord | TagMiss | null>(null)

  function scan(text: string): boolean {
    const hive = findTag(hiveIndexOf(logbook.state.getState()), text)
    const found = typeof hive === 'object' && hive.data.apiaryId === apiaryId && isActive(hive)
    if (found) onJump(hive.id)
    else setStray(hive)
    return found
  }

  function message(): string {
    if (!stray) return t('scan.aim')
    if (typeof stray === 'string') return t(`scan.${stray}`)
    return t('scan.notOnRound', { hive: stray.data.name })
  }

  return (
    <>
      <GloveText
        role={stray ? 'alert' : 'heading'}
        size={18}
        lines={3}
        color={stray ? tones.bad.text : colors.ink}
      >
        {message()}
      </GloveText>
      <TagCamera
        style={styles.camera}
        onCode={scan}
        renderTrouble={() => (
          <GloveText role="alert" size={18} lines={6} color={tones.bad.text} style={styles.camera}>
            {t('scan.noCameraOnRound')}
          </GloveText>
        )}
      />
      <GloveRow>
        {stray && typeof stray === 'object' && isActive(stray) && (
          <GloveButton
            size={16}
            lines={2}
            label={t('quickLog.title')}
            name={t('quickLog.open', { hive: stray.data.name })}
            onPress={() => goToQuickLog({ hiveId: stray.id })}
          />
        )}
        <GloveButton filled size={16} label={t('common.back')} onPress={onBack} />
      </GloveRow>
    </>
  )
}

const styles = StyleSheet.create({ camera: { flex: 1 } })
