import type { ReactElement } from 'react'
import { colors, fonts } from '@/constants/theme'
import type { DayPickerProps } from './DayPicker'
import { FieldFrame } from './FieldFrame'

const STYLE = {
  border: 0,
  padding: 0,
  minHeight: 28,
  background: 'none',
  color: colors.ink,
  fontFamily: fonts.regular,
  fontSize: 16,
}

export function DayPicker({ value, onChange, ...frame }: DayPickerProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={frame.label}
        value={value}
        onChange={event => onChange(event.target.value)}
        style={STYLE}
      />
    </FieldFrame>
  )
}
