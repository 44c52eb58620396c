import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Page, PageScroll } from '@/components/ui'
import { useSessionStore } from '@/stores/sessionStore'
import { SignOutButton } from '../auth/SignOutButton'

export function MorePage(): ReactElement {
  const { t } = useTranslation()
  const email = useSessionStore(({ account }) => account?.user.email)
  return (
    <Page kind="tab" title={t('tabs.more')}>
      <PageScroll>
        <Card title={email} />
        <SignOutButton />
      </PageScroll>
    </Page>
  )
}
