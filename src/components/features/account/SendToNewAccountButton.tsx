import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { AppText, Button, Sheet } from '@/components/ui'
import type { Credentials } from '@/domain/account/account'
import { useTranslation } from '@/hooks/useTranslation'
import type { Entrance } from '@/services/api/auth'
import { ApiFailure } from '@/services/api/http'
import { signInWithRecordsOf } from '@/stores/accountMove'
import { CredentialsForm } from '../auth/CredentialsForm'

interface SendToNewAccountProps {
  goneId: string
  /** To start the form with. */
  email?: string
  /** The only one accepted. Records that were signed out are not for whoever has the device next. */
  requiredEmail?: string | null
}

export function SendToNewAccountButton(props: SendToNewAccountProps): ReactElement {
  const { goneId, email, requiredEmail } = props
  const { t } = useTranslation()
  const [entrance, setEntrance] = useState<Entrance | null>(null)
  const isNew = entrance === 'sign-up'

  async function move(chosen: Entrance, credentials: Credentials): Promise<void> {
    if (requiredEmail && credentials.email !== requiredEmail) throw new ApiFailure('other_email')
    await signInWithRecordsOf(goneId, chosen, credentials)
    router.replace('/')
  }

  return (
    <>
      <Button label={t('account.sendToNew')} onPress={() => setEntrance('sign-up')} />
      {entrance && (
        <Sheet title={t('account.sendToNew')} onClose={() => setEntrance(null)}>
          <AppText>{t('account.sendToNewText')}</AppText>
          <CredentialsForm entrance={entrance} email={email} enter={move} />
          <Button
            look="link"
            label={t(isNew ? 'auth.haveAccount' : 'auth.newHere')}
            onPress={() => setEntrance(isNew ? 'sign-in' : 'sign-up')}
          />
        </Sheet>
      )}
    </>
  )
}
