import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FormScroll } from '@/components/forms'
import { AppText, Page } from '@/components/ui'
import { goBack } from '@/lib/navigation'
import { useSessionStore } from '@/stores/sessionStore'
import { CredentialsForm } from './CredentialsForm'

export function SignInAgainPage(): ReactElement {
  const { t } = useTranslation()
  const email = useSessionStore(({ account }) => account?.user.email)
  return (
    <Page white title={t('auth.signIn')}>
      <FormScroll>
        <AppText>{t('auth.expired')}</AppText>
        <CredentialsForm entrance="sign-in" email={email} onDone={() => goBack()} />
      </FormScroll>
    </Page>
  )
}
