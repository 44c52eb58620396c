import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Button } from '@/components/ui'
import { EraseSheet } from './EraseSheet'

export function AccountGoneNotice(): ReactElement {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  return (
    <Banner tone="warning" text={t('account.gone')}>
      <Button label={t('erase.open')} onPress={() => setAsking(true)} />
      {asking && <EraseSheet onClose={() => setAsking(false)} />}
    </Banner>
  )
}
