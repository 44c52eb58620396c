import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useFormats } from '@/hooks/useFormats'
import type { EntryProps } from './entryProps'
import { TextEntry } from './TextEntry'

/** A stored number shows with the keeper's decimal mark. Either mark can be typed. */
export function DecimalEntry<Typed extends FieldValues, Values>(
  props: EntryProps<Typed, Values>,
): ReactElement {
  const mark = useFormats().number(0.5).includes(',') ? ',' : '.'
  return <TextEntry {...props} inputMode="decimal" showStored={text => text.replace('.', mark)} />
}
