import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { Banner } from '@/components/ui'
import { colors } from '@/constants/theme'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import type { Download } from '@/services/logbook/download'

export function DownloadProgress({ received, total }: Download): ReactElement {
  const { t } = useTranslation()
  const { number } = useFormats()
  const text = t('sync.downloading', { received: number(received), total: number(total) })
  return (
    <Banner tone="info" text={text}>
      <View aria-hidden>
        <ProgressBar animatedValue={received / total} color={colors.primary} />
      </View>
    </Banner>
  )
}
