import { useState, type ReactElement } from 'react'
import { Banner, Button } from '@/components/ui'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { useSessionStore } from '@/stores/sessionStore'
import { EraseSheet } from './EraseSheet'
import { SendToNewAccountButton } from './SendToNewAccountButton'

export function AccountGoneNotice(): ReactElement {
  const { t } = useTranslation()
  const { userId } = useSession()
  const email = useSessionStore(({ account }) => account?.user.email)
  const [asking, setAsking] = useState(false)
  return (
    <Banner tone="warning" text={t('account.gone')}>
      <SendToNewAccountButton goneId={userId} email={email} />
      <Button look="secondary" label={t('erase.open')} onPress={() => setAsking(true)} />
      {asking && <EraseSheet onClose={() => setAsking(false)} />}
    </Banner>
  )
}
