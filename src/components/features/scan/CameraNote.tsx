import type { ReactElement } from 'react'
import { Linking, Platform } from 'react-native'
import { Banner, Button } from '@/components/ui'
import type { CameraTrouble } from '@/hooks/useTagCamera'
import { useTranslation } from '@/hooks/useTranslation'

interface CameraNoteProps {
  trouble: CameraTrouble
  onRetry: () => void
}

export function CameraNote({ trouble, onRetry }: CameraNoteProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Banner tone="warning" text={t(`scan.camera.${trouble}`)}>
      {trouble === 'denied' && Platform.OS !== 'web' && (
        <Button label={t('scan.openSettings')} onPress={() => Linking.openSettings()} />
      )}
      <Button look="secondary" label={t('common.retry')} onPress={onRetry} />
    </Banner>
  )
}
