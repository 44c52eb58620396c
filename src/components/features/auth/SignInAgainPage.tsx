import { router } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { FormScroll } from '@/components/forms'
import { AppText, Button, Page } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { useSessionStore } from '@/stores/sessionStore'
import { checkAccount, useSyncStore } from '@/stores/syncStore'
import { AccountGoneNotice } from '../account/AccountGoneNotice'
import { CredentialsForm } from './CredentialsForm'

export function SignInAgainPage(): ReactElement {
  const { t } = useTranslation()
  const email = useSessionStore(({ account }) => account?.user.email)
  const isGone = useSyncStore(({ isAccountGone }) => isAccountGone)
  useEffect(checkAccount, [])
  return (
    <Page white title={t('auth.signIn')}>
      <FormScroll>
        {isGone ? (
          <AccountGoneNotice />
        ) : (
          <>
            <AppText>{t('auth.expired')}</AppText>
            <CredentialsForm entrance="sign-in" email={email} onDone={() => goBack()} />
            <Button
              look="link"
              label={t('passwordReset.link')}
              onPress={() => router.replace('/reset-password')}
            />
          </>
        )}
      </FormScroll>
    </Page>
  )
}
