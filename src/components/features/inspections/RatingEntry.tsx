import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { RatingChoice } from '@/components/glove'
import type { InspectionEntryProps } from './inspectionForm'
import { NotCheckedButton } from './NotCheckedButton'

export type Scale = 'temperament' | 'strength' | 'broodPattern'

interface RatingEntryProps extends InspectionEntryProps {
  scale: Scale
  previous?: number
}

export function RatingEntry({ form, scale, previous }: RatingEntryProps): ReactElement {
  const { value, onChange } = useController({ control: form.control, name: scale }).field
  return (
    <>
      <RatingChoice scale={scale} previous={previous} value={value} onChange={onChange} />
      <NotCheckedButton value={value} onChange={onChange} />
    </>
  )
}
