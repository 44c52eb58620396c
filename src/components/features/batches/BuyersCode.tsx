import type { ReactElement } from 'react'
import { View } from 'react-native'
import QrCode from 'react-native-qrcode-svg'
import { useTranslation } from '@/hooks/useTranslation'

// Four modules of the 33 that a usual address needs.
const QUIET_SHARE = 4 / 33

/** `size` includes the quiet zone. */
export function BuyersCode({ url, size }: { url: string; size: number }): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="img"
      aria-label={t('batch.qrCode')}
      style={{ width: size, height: size }}
    >
      <QrCode value={url} size={size} quietZone={size * QUIET_SHARE} ecl="M" />
    </View>
  )
}
