import { useState, type ReactElement } from 'react'
import {
  GloveButton,
  GloveChoice,
  GloveGrid,
  GloveRow,
  type GloveButtonProps,
} from '@/components/glove'
import { chosen } from '@/domain/quickLog/answers'
import { JOB_KINDS } from '@/domain/records/work'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useTranslation } from '@/hooks/useTranslation'
import { useWorkText } from '@/hooks/useWorkText'
import { raiseShield } from '@/stores/shieldStore'
import { JobTextPanel } from './JobTextPanel'
import type { PanelProps } from './panels'
import { PanelTitle } from './PanelTitle'
import { TILE_COLUMNS, workTile } from './workTile'

const DAYS_AHEAD = [3, 7, 14, 21]

/** The date comes first, so that the tap on a job can close the panel. */
export function JobsPanel({ hive, show }: PanelProps): ReactElement {
  const { t } = useTranslation()
  const workText = useWorkText()
  const { answers, give } = useQuickAnswers(hive.id)
  const [inDays, setInDays] = useState<number>()
  const [writing, setWriting] = useState(false)
  const close = (): void => show('answers')
  if (writing) return <JobTextPanel hive={hive} inDays={inDays} onDone={close} />

  const tiles = JOB_KINDS.map((kind): GloveButtonProps => {
    const noted = answers.jobs?.[kind]
    const redated = inDays !== undefined && inDays !== noted?.inDays
    return {
      ...workTile(kind),
      label: workText.job({ kind, text: '' }),
      checked: !!noted,
      onPress() {
        give({ jobs: { [kind]: noted && !redated ? null : { inDays: inDays ?? null } } })
        close()
      },
    }
  })
  const other: GloveButtonProps = {
    ...workTile('other'),
    label: t('job.somethingElse'),
    checked: !!answers.jobs?.other,
    onPress() {
      raiseShield()
      setWriting(true)
    },
  }

  /** A date chosen with no job after it is for the job noted last. */
  function finish(): void {
    const [key, job] = chosen(answers.jobs).at(-1) ?? []
    if (key && inDays) give({ jobs: { [key]: { ...job, inDays } } })
    close()
  }

  return (
    <>
      <PanelTitle>{t('job.title')}</PanelTitle>
      <GloveChoice<number | undefined>
        label={t('quickLog.due')}
        options={[
          { value: undefined, label: '—', name: t('quickLog.noDate'), size: 28 },
          ...DAYS_AHEAD.map(count => ({
            value: count,
            label: String(count),
            name: t('quickLog.inDays', { count }),
            size: 28,
          })),
        ]}
        value={inDays}
        onChange={setInDays}
      />
      <GloveGrid columns={TILE_COLUMNS} buttons={[...tiles, other]} />
      <GloveRow>
        <GloveButton filled label={t('common.done')} onPress={finish} />
      </GloveRow>
    </>
  )
}
