import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { YesNoChoice } from '@/components/glove'
import { FieldMessage } from '@/components/ui'
import { QUEEN_STATUSES } from '@/domain/records/inspection'
import { GlovePairs } from './GlovePairs'
import type { InspectionEntryProps } from './inspectionForm'

export function QueenEntry({ form: { control } }: InspectionEntryProps): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: 'queenStatus' })
  const swarm = useController({ control, name: 'swarmCells' }).field
  return (
    <>
      <GlovePairs
        role="radio"
        label={t('inspection.step.queen')}
        buttons={QUEEN_STATUSES.map(status => ({
          label: t(`queenStatus.${status}`),
          checked: field.value === status,
          invalid: fieldState.invalid,
          onPress: () => field.onChange(status),
        }))}
      />
      {fieldState.invalid && <FieldMessage error={t('quickLog.chooseOne')} />}
      <YesNoChoice
        label={t('flag.swarmCells')}
        value={swarm.value ?? undefined}
        onChange={seen => swarm.onChange(seen ?? null)}
      />
    </>
  )
}
