import { useState, type ReactElement } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { NotesEntry, TextEntry } from '@/components/forms'
import { Banner, Button } from '@/components/ui'
import {
  typedPosition,
  type ApiaryTyped,
  type ApiaryValues,
  type Position,
} from '@/domain/apiaries/apiaryForm'
import { useTranslation } from '@/hooks/useTranslation'
import { findCurrentLocation } from '@/services/device/location'
import { PinPicker } from './PinPicker'

// About a metre.
const COORDINATE_DIGITS = 5

interface ApiaryFieldsProps {
  form: UseFormReturn<ApiaryTyped, unknown, ApiaryValues>
}

export function ApiaryFields({ form }: ApiaryFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { control, setValue, clearErrors } = form
  const [lat, lon] = useWatch({ control, name: ['lat', 'lon'] })
  const [search, setSearch] = useState<'searching' | 'denied' | 'unavailable' | null>(null)

  function movePin(position: Position): void {
    for (const axis of ['lat', 'lon'] as const) {
      setValue(axis, position[axis].toFixed(COORDINATE_DIGITS), { shouldDirty: true })
      clearErrors(axis)
    }
  }

  async function locate(): Promise<void> {
    setSearch('searching')
    const fix = await findCurrentLocation()
    setSearch(typeof fix === 'string' ? fix : null)
    if (typeof fix !== 'string') movePin(fix)
  }

  return (
    <>
      <TextEntry control={control} name="name" label={t('apiary.name')} autoCapitalize="words" />
      <Button
        look="secondary"
        icon="crosshairs-gps"
        label={t('apiary.useLocation')}
        busy={search === 'searching'}
        onPress={locate}
      />
      {search && search !== 'searching' && (
        <Banner tone="warning" text={t(`apiary.location.${search}`)} />
      )}
      <PinPicker position={typedPosition(lat, lon)} onChange={movePin} />
      {/* The decimal keypad has no minus sign. */}
      <TextEntry
        control={control}
        name="lat"
        label={t('apiary.latitude')}
        keyboardType="numbers-and-punctuation"
      />
      <TextEntry
        control={control}
        name="lon"
        label={t('apiary.longitude')}
        help={t('apiary.locationHelp')}
        keyboardType="numbers-and-punctuation"
      />
      <NotesEntry control={control} name="notes" label={t('common.notes')} />
    </>
  )
}
