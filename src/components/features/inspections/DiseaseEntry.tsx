import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { YesNoChoice } from '@/components/glove'
import { Banner } from '@/components/ui'
import {
  DISEASE_SIGNS,
  mayBeNotifiable,
  UNNAMED_SIGN,
  withSignToggled,
} from '@/domain/inspection/diseases'
import { useTranslation } from '@/hooks/useTranslation'
import { GlovePairs } from './GlovePairs'
import type { InspectionEntryProps } from './inspectionForm'

export function DiseaseEntry({ form: { control } }: InspectionEntryProps): ReactElement {
  const { t } = useTranslation()
  const { value: signs, onChange } = useController({ control, name: 'diseaseSigns' }).field
  const seen = signs ? signs.length > 0 : undefined
  function answer(next: boolean | undefined): void {
    if (next !== seen) onChange(next === undefined ? null : next ? [UNNAMED_SIGN] : [])
  }
  return (
    <>
      <YesNoChoice label={t('flag.disease')} value={seen} onChange={answer} />
      {signs && seen && (
        <GlovePairs
          role="checkbox"
          label={t('flag.disease')}
          buttons={DISEASE_SIGNS.map(sign => ({
            label: t(`diseaseSign.${sign}`),
            checked: signs.includes(sign),
            onPress: () => onChange(withSignToggled(signs, sign)),
          }))}
        />
      )}
      {mayBeNotifiable(signs) && <Banner tone="bad" text={t('inspection.foulbrood')} />}
    </>
  )
}
