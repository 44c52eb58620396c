import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { useTranslation } from '@/hooks/useTranslation'

export function Progress({ share }: { share: number }): ReactElement {
  const { t } = useTranslation()
  return (
    // In a browser the bar would take all of its parent's height.
    <View>
      <ProgressBar aria-label={t('common.loading')} animatedValue={share} />
    </View>
  )
}
