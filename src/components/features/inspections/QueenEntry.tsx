import type { ReactElement, ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { YesNoChoice } from '@/components/glove'
import { QUEEN_STATUSES, type QueenStatus } from '@/domain/records/inspection'
import { useTranslation } from '@/hooks/useTranslation'
import { GlovePairs } from './GlovePairs'
import type { InspectionEntryProps } from './inspectionForm'
import { NotCheckedButton } from './NotCheckedButton'

interface QueenEntryProps extends InspectionEntryProps {
  /** Goes under the queen's answers, before the question about swarm cells. */
  children?: ReactNode
}

export function QueenEntry({
  form: { control, setValue },
  children,
}: QueenEntryProps): ReactElement {
  const { t } = useTranslation()
  const { field } = useController({ control, name: 'queenStatus' })
  const swarm = useController({ control, name: 'swarmCells' }).field
  function choose(status: QueenStatus | null): void {
    // "Eggs seen" also answers the question about eggs, and taking it back takes that back.
    if (status === 'eggs_only') setValue('eggsSeen', true, { shouldDirty: true })
    else if (field.value === 'eggs_only' && status !== 'seen')
      setValue('eggsSeen', null, { shouldDirty: true })
    field.onChange(status)
  }
  return (
    <>
      <GlovePairs
        role="radio"
        label={t('inspection.step.queen')}
        buttons={QUEEN_STATUSES.map(status => ({
          label: t(`queenStatus.${status}`),
          checked: field.value === status,
          onPress: () => choose(status),
        }))}
      />
      <NotCheckedButton value={field.value} onChange={choose} />
      {children}
      <YesNoChoice
        label={t('flag.swarmCells')}
        value={swarm.value ?? undefined}
        onChange={seen => swarm.onChange(seen ?? null)}
      />
    </>
  )
}
