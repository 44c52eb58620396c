import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GloveButton, GloveRow, PagedGrid } from '@/components/glove'
import { isUnwalked, type Round } from '@/domain/quickLog/round'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useLoggedHives } from '@/hooks/useLoggedHives'
import { useSummaries } from '@/hooks/useSummaries'
import { useTranslation } from '@/hooks/useTranslation'
import { raiseShield } from '@/stores/shieldStore'
import { RoundScanPanel } from '../scan/RoundScanPanel'
import { PanelTitle } from './PanelTitle'

// Names up to this long fit four to a row.
const SHORT_NAME = 8

interface JumpPanelProps {
  round: Round
  /** Null ends the round. */
  onJump: (hiveId: string | null) => void
}

export function JumpPanel({ round, onJump }: JumpPanelProps): ReactElement {
  const { t } = useTranslation()
  const { hiveById } = useHiveIndex()
  const hives = round.hiveIds.flatMap(id => hiveById.get(id) ?? [])
  const logged = useLoggedHives(round)
  const summaries = useSummaries()
  const isDone = (id: string): boolean => logged.has(id) && !isUnwalked(round, id, summaries)
  const [scanning, setScanning] = useState(false)

  function showCamera(shown: boolean): void {
    raiseShield()
    setScanning(shown)
  }

  if (scanning) {
    return (
      <RoundScanPanel apiaryId={round.apiaryId} onJump={onJump} onBack={() => showCamera(false)} />
    )
  }
  return (
    <>
      <GloveRow>
        <View style={styles.title}>
          <PanelTitle>{t('round.jump')}</PanelTitle>
        </View>
        <GloveButton icon="qrcode-scan" label={t('tabs.scan')} onPress={() => showCamera(true)} />
      </GloveRow>
      <PagedGrid
        items={hives}
        columns={hives.every(({ data }) => data.name.length <= SHORT_NAME) ? 4 : 2}
        startAt={round.hiveIds.indexOf(round.current ?? '')}
        buttonFor={({ id, data: { name } }) => ({
          label: name,
          name: isDone(id) ? `${name}, ${t('round.logged')}` : name,
          checked: isDone(id),
          size: name.length > 18 ? 13 : 17,
          inset: name.length > SHORT_NAME,
          lines: 3,
          onPress: () => onJump(id),
        })}
      >
        <GloveButton
          abreast={3.7}
          size={16}
          lines={2}
          label={t('round.end')}
          onPress={() => onJump(null)}
        />
        <GloveButton
          filled
          abreast={3.7}
          size={16}
          label={t('glove.back')}
          onPress={() => onJump(round.current)}
        />
      </PagedGrid>
    </>
  )
}

const styles = StyleSheet.create({ title: { flex: 2.4, justifyContent: 'center' } })
