import Constants from 'expo-constants'
import { lazy, Suspense, useState, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { AppText, Button } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'
import type { PinMapProps } from './PinMap'

const PinMap = lazy(async () => ({ default: (await import('./PinMap')).PinMap }))

/** The map needs signal, so it opens only when asked for. */
export function PinPicker(props: PinMapProps): ReactElement | null {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  // Android's map crashes without a Google key.
  if (Platform.OS === 'android' && Constants.expoConfig?.extra?.hasMapsKey !== true) return null
  if (!open) {
    return (
      <Button
        look="secondary"
        icon="map-marker-outline"
        label={t('apiaryDetail.map')}
        onPress={() => setOpen(true)}
      />
    )
  }
  return (
    <Suspense>
      <PinMap {...props} />
      <AppText variant="caption">{t('apiaryDetail.mapHelp')}</AppText>
    </Suspense>
  )
}
