import { useState, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import { GloveRow } from '@/components/glove'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { QUESTIONS } from '@/domain/quickLog/answers'
import { useHardwareBack } from '@/hooks/useHardwareBack'
import { useQuickLog, useSpeechReader } from '@/hooks/useQuickLog'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { haptics } from '@/services/device/haptics'
import type { QuickSave } from '@/stores/quickLog/quickLogState'
import { saveDraft } from '@/stores/quickLog/saveActions'
import { raiseShield } from '@/stores/shieldStore'
import { AnswerRows } from './AnswerRows'
import { BriefPanel } from './BriefPanel'
import { ExceptionsPanel } from './ExceptionsPanel'
import { HiveBrief } from './HiveBrief'
import { JobsPanel } from './JobsPanel'
import { KeypadPanel } from './KeypadPanel'
import { NotesPanel } from './NotesPanel'
import { OldDraftPanel } from './OldDraftPanel'
import type { Panel } from './panels'
import { PhotoPanel } from './PhotoPanel'
import { SaveButton } from './SaveButton'
import { ToolRow } from './ToolRow'
import { WorkPanel } from './WorkPanel'

const PANELS = {
  notes: NotesPanel,
  photo: PhotoPanel,
  exceptions: ExceptionsPanel,
  brief: BriefPanel,
  work: WorkPanel,
  jobs: JobsPanel,
  broodFrames: KeypadPanel,
  framesBees: KeypadPanel,
  miteCount: KeypadPanel,
  miteDropPerDay: KeypadPanel,
}

interface HivePadProps {
  hive: HiveRecord
  onSaved?: (save: QuickSave | 'unchanged') => void
  /** The screen is closing on its own save, so the questions are not worth drawing again. */
  leaving?: boolean
  /** Buttons to the left of Save. */
  children?: ReactNode
}

/** One hive's questions. It stays mounted from hive to hive, which is what makes a round fast. */
export function HivePad({ hive, onSaved, leaving, children }: HivePadProps): ReactElement | null {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const readSpeech = useSpeechReader(hive.id)
  const [open, setOpen] = useState<{ hiveId: string; panel: Panel } | null>(null)
  // The notes stay open from hive to hive, because remounting their field ends dictation.
  const stays = open?.hiveId === hive.id || open?.panel === 'notes'
  const panel = open && stays ? open.panel : 'answers'
  if (open && !stays) setOpen(null)
  const oldDraft = useQuickLog(({ oldDrafts }) => oldDrafts.find(old => old.hiveId === hive.id))

  function show(next: Panel): void {
    raiseShield()
    setOpen({ hiveId: hive.id, panel: next })
  }
  useHardwareBack(panel === 'answers' ? undefined : () => show('answers'))

  async function save(): Promise<void> {
    if (quickLog.busy) return
    const saved = await saveDraft(quickLog, hive.id, readSpeech)
    if (saved) {
      haptics.success()
      setOpen(null)
      return onSaved?.(saved)
    }
    haptics.failure()
    const { problems, failure } = quickLog.state.getState()
    const missing = QUESTIONS.find(question => problems.includes(question))
    if (missing && !failure) {
      // A phone's screen reader does not speak an alert that merely appears.
      const row = t(missing === 'queen' ? 'quickLog.queenSeen' : `rating.${missing}.name`)
      AccessibilityInfo.announceForAccessibility(`${row}: ${t('quickLog.chooseOne')}`)
    }
    const needed =
      problems.find(problem => problem === 'notes' || problem === 'miteCount') ?? 'answers'
    if (!failure && needed !== panel) show(needed)
  }

  if (panel !== 'answers') {
    const OpenPanel = PANELS[panel]
    return <OpenPanel hive={hive} panel={panel} show={show} save={save} onSaved={onSaved} />
  }
  if (leaving) return null
  if (oldDraft)
    return (
      <OldDraftPanel hive={hive} draft={oldDraft}>
        {children}
      </OldDraftPanel>
    )
  return (
    <>
      <HiveBrief hive={hive} onOpen={() => show('brief')} />
      <AnswerRows hiveId={hive.id} />
      <ToolRow hive={hive} show={show} />
      <GloveRow>
        {children}
        <SaveButton share={2.4} onPress={save} />
      </GloveRow>
    </>
  )
}
