import { useNavigation } from 'expo-router'
import { useState, type ReactElement } from 'react'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useQuickLog } from '@/hooks/useQuickLog'
import { goToQuickLog, useQuickLogScreen } from '@/hooks/useQuickLogScreen'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { afterPaint } from '@/lib/afterPaint'
import { goBack } from '@/lib/navigation'
import { notify } from '@/stores/noticeStore'
import type { QuickSave } from '@/stores/quickLog/quickLogState'
import { undoSave } from '@/stores/quickLog/saveActions'
import { raiseShield } from '@/stores/shieldStore'
import { HivePad } from './HivePad'
import { QuickLogFrame } from './QuickLogFrame'
import { StatusRow } from './StatusRow'

/** Quick Log for one hive. Saving goes back to where it was opened, with Undo on offer there. */
export function QuickLogPage({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const navigation = useNavigation()
  useQuickLogScreen('hiveId', hive.id)
  // A save made here closes the screen, so only an earlier one is undone from it.
  const [earlierSave] = useState(() => quickLog.state.getState().lastSave)
  const leaving = useQuickLog(({ lastSave, screen }) => !screen && lastSave !== earlierSave)
  const { status } = hive.data

  function close(): void {
    // Close may be tapped while Save waits for a photo, and Save then closes too.
    if (!navigation.isFocused()) return
    raiseShield()
    goBack(`/hive/${hive.id}`)
  }

  async function undoAndReopen(save: QuickSave): Promise<void> {
    if (await undoSave(quickLog, save)) goToQuickLog({ hiveId: hive.id })
    else notify({ failed: true, text: t('quickLog.failure.undo') })
  }

  function leave(save: QuickSave | 'unchanged'): void {
    if (save === 'unchanged') return close()
    const undo = { label: t('common.undo'), run: () => void undoAndReopen(save) }
    // The confirmation is painted here first, so that it does not wait for the screen behind.
    afterPaint(() => {
      notify({ receipt: save, text: hive.data.name, action: undo })
      close()
    })
  }

  return (
    <QuickLogFrame>
      <StatusRow
        title={t('quickLog.title')}
        gone={leaving || status === 'active' ? null : status}
        leaving={leaving}
        onClose={close}
        onUndo={leaving ? undefined : save => void undoSave(quickLog, save)}
      />
      <HivePad hive={hive} leaving={leaving} onSaved={leave} />
    </QuickLogFrame>
  )
}
