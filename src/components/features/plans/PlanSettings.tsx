import type { ReactElement } from 'react'
import { AppText, Button, Card, SectionTitle } from '@/components/ui'
import { useFormats } from '@/hooks/useFormats'
import { usePlan } from '@/hooks/usePlan'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { openUpgrade } from '@/stores/planStore'
import { useSessionStore } from '@/stores/sessionStore'
import { Meter } from './Meter'
import { Subscription } from './Subscription'

export function PlanSettings(): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { logbook } = useSession()
  const isPro = usePlan() === 'pro'
  const user = useSessionStore(({ account }) => account?.user)
  const source = isPro ? user?.proSource : null
  return (
    <>
      <SectionTitle>{t('plan.title')}</SectionTitle>
      <Card title={t(isPro ? `plan.source.${source ?? 'lifetime'}` : 'plan.free')}>
        {isPro && user?.proExpiresAt ? (
          <AppText variant="caption">
            {t('plan.until', { date: formats.moment(user.proExpiresAt) })}
          </AppText>
        ) : null}
        <Meter cap="apiaries" />
        <Meter cap="hives" />
        <Meter cap="analyses" />
        {!isPro && <Button label={t('plan.upgrade')} onPress={() => openUpgrade('offer')} />}
        {!logbook.readOnly && <Subscription source={source} />}
      </Card>
    </>
  )
}
