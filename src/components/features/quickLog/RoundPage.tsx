import { useEffect, useState, type ReactElement } from 'react'
import { GloveButton } from '@/components/glove'
import { roundUnderWay, whyGone } from '@/domain/quickLog/round'
import type { ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useHardwareBack } from '@/hooks/useHardwareBack'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useQuickLogScreen } from '@/hooks/useQuickLogScreen'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { useClockStore } from '@/stores/clockStore'
import type { QuickSave } from '@/stores/quickLog/quickLogState'
import { finishRound, followHives, jumpToHive, skipHive } from '@/stores/quickLog/roundActions'
import { undoSave } from '@/stores/quickLog/saveActions'
import { raiseShield } from '@/stores/shieldStore'
import { useResumedDictation } from '../dictation/useDictation'
import { HivePad } from './HivePad'
import { JumpPanel } from './JumpPanel'
import { QuickLogFrame } from './QuickLogFrame'
import { RoundSummary } from './RoundSummary'
import { StartRoundButton } from './StartRoundButton'
import { StatusRow } from './StatusRow'

export function RoundPage({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const hiveIndex = useHiveIndex()
  // A screen left open since the last visit must not pass over the hives that were logged then.
  const rounds = useQuickLog(state => state.rounds)
  const round = useClockStore(({ now }) => roundUnderWay(rounds, apiary.id, now))
  const [jumping, setJumping] = useState(false)
  const hive = hiveIndex.hiveById.get(round?.current ?? '')
  useQuickLogScreen('apiaryId', apiary.id)
  useResumedDictation()
  const gone = hive && whyGone(hiveIndex, hive, apiary.id)
  // A hive that has gone stays in the round until the keeper leaves it.
  useEffect(() => followHives(quickLog, apiary.id), [quickLog, apiary.id, hiveIndex, gone])

  function showJump(shown: boolean): void {
    raiseShield()
    setJumping(shown)
  }
  useHardwareBack(jumping ? () => showJump(false) : undefined)

  function jump(hiveId: string | null): void {
    setJumping(false)
    jumpToHive(quickLog, apiary.id, hiveId)
  }

  function undo(save: QuickSave): void {
    setJumping(false)
    void undoSave(quickLog, save)
  }

  function close(): void {
    raiseShield()
    goBack(`/apiary/${apiary.id}`)
    // Closing in mid-round keeps the position; closing its summary ends it.
    if (!hive) void finishRound(quickLog, apiary.id)
  }

  function body(): ReactElement {
    if (!round) return <StartRoundButton apiaryId={apiary.id} inPlace />
    if (!hive) return <RoundSummary round={round} onJump={jump} onFinish={close} />
    if (jumping) return <JumpPanel round={round} onJump={jump} />
    const position = t('round.place', {
      position: round.hiveIds.indexOf(hive.id) + 1,
      total: round.hiveIds.length,
    })
    return (
      <HivePad hive={hive}>
        <GloveButton
          icon="skip-next"
          label={t('glove.skip')}
          onPress={() => skipHive(quickLog, apiary.id)}
        />
        <GloveButton
          share={1.4}
          icon="view-grid"
          size={15}
          label={position}
          name={`${position}, ${t('round.jump')}`}
          onPress={() => showJump(true)}
        />
      </HivePad>
    )
  }

  return (
    <QuickLogFrame>
      <StatusRow
        title={apiary.data.name}
        gone={gone}
        onClose={close}
        onUndo={round ? undo : undefined}
      />
      {body()}
    </QuickLogFrame>
  )
}
