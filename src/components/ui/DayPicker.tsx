import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import dayjs from 'dayjs'
import { useState, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { dayOf } from '@/domain/time/days'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import { AppText } from './AppText'
import { Button } from './Button'
import { FieldFrame, type FieldNote } from './FieldFrame'
import { Sheet } from './Sheet'
import { Pressable } from './Pressable'

export interface DayPickerProps extends FieldNote {
  label: string
  /** `YYYY-MM-DD`, or empty. */
  value: string
  onChange: (day: string) => void
}

export function DayPicker({ value, onChange, ...frame }: DayPickerProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const [picked, setPicked] = useState<Date | null>(null)
  const shown = value ? formats.day(value) : t('common.choose')

  function open(): void {
    // Noon exists on every date, whatever the clocks do that night.
    const start = dayjs(value || undefined)
      .hour(12)
      .toDate()
    if (Platform.OS !== 'android') return setPicked(start)
    DateTimePickerAndroid.open({ value: start, onValueChange: (_, date) => onChange(dayOf(date)) })
  }

  function confirm(date: Date): void {
    onChange(dayOf(date))
    setPicked(null)
  }

  return (
    <>
      <Pressable role="button" aria-label={`${frame.label}: ${shown}`} onPress={open}>
        <FieldFrame {...frame}>
          <AppText>{shown}</AppText>
        </FieldFrame>
      </Pressable>
      {picked && (
        <Sheet title={frame.label} onClose={() => setPicked(null)}>
          <DateTimePicker
            display="inline"
            locale={formats.locale}
            value={picked}
            onValueChange={(_, date) => setPicked(date)}
          />
          <Button label={t('common.done')} onPress={() => confirm(picked)} />
        </Sheet>
      )}
    </>
  )
}
