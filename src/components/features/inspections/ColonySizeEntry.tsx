import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { RatingChoice } from '@/components/glove'
import { CountsEntry, type Count } from './CountsEntry'
import type { InspectionEntryProps } from './inspectionForm'
import { LastTime, type Earlier } from './LastTime'
import { NotCheckedButton } from './NotCheckedButton'

interface ColonySizeEntryProps extends InspectionEntryProps {
  frames: Count
  earlier: Earlier
  previous?: number
}

/** A small phone has room for the keypad or for "Not checked". A new rating puts the keypad away. */
export function ColonySizeEntry({
  form,
  frames,
  earlier,
  previous,
}: ColonySizeEntryProps): ReactElement {
  const { value, onChange } = useController({ control: form.control, name: 'strength' }).field
  return (
    <>
      <RatingChoice scale="strength" previous={previous} value={value} onChange={onChange} />
      <CountsEntry key={value} form={form} counts={[frames]} earlier={earlier}>
        <NotCheckedButton value={value} onChange={onChange} />
        <LastTime earlier={earlier} fields={['strength']} />
      </CountsEntry>
    </>
  )
}
