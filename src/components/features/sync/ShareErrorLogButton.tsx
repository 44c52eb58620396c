import Constants from 'expo-constants'
import { useState, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { Banner, Button } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'
import { shareFile } from '@/services/device/documents'
import { errorLogText, logged } from '@/services/diagnostics/errorLog'

export function ShareErrorLogButton(): ReactElement {
  const { t } = useTranslation()
  const [hasFailed, setFailed] = useState(false)

  async function share(): Promise<void> {
    const app = `Beekeeping Log ${Constants.expoConfig?.version ?? ''} on ${Platform.OS}`
    const text = `${app}\n\n${errorLogText() || 'Nothing has failed.\n'}`
    const sharing = shareFile('beekeeping-log-errors.txt', 'text/plain', text)
    setFailed(await sharing.then(() => false, logged('sharing this log', true)))
  }

  return (
    <>
      <Button look="link" label={t('errorLog.share')} onPress={share} />
      {hasFailed && <Banner tone="bad" text={t('account.downloadFailed')} />}
    </>
  )
}
