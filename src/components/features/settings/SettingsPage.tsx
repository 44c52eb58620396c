import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Choice, LinkRow, Page, PageScroll } from '@/components/ui'
import { HEMISPHERE_CHOICES, type Settings } from '@/domain/records/settings'
import { useSave } from '@/hooks/useSave'
import { useSession } from '@/hooks/useSession'
import { useRevisedSettings, useSettings } from '@/hooks/useSettings'
import { useTranslation } from '@/hooks/useTranslation'
import { openDemo } from '@/stores/demoSession'
import { notifyFailure } from '@/stores/noticeStore'
import { AccountSettings } from '../account/AccountSettings'
import { PreferenceFields } from '../onboarding/PreferenceFields'
import { PlanSettings } from '../plans/PlanSettings'
import { ReminderSettings } from '../reminders/ReminderSettings'

export function SettingsPage(): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  const revised = useRevisedSettings()
  const save = useSave()
  const isDemo = useSession().logbook.readOnly
  function change(changes: Partial<Settings>): void {
    // The demo stores nothing, so it is made anew, with its sample texts in the new language.
    const changed = isDemo ? openDemo({ ...settings, ...changes }) : save([revised(changes)])
    changed.catch(notifyFailure)
  }
  return (
    <Page title={t('more.settings')} parent="/more">
      <PageScroll>
        <Card>
          <PreferenceFields settings={settings} onChange={change} />
          <Choice
            label={t('settings.hemisphere.label')}
            help={t('settings.hemisphere.help')}
            options={HEMISPHERE_CHOICES.map(value => ({
              value,
              label: t(`settings.hemisphere.${value}`),
            }))}
            value={settings.hemisphere ?? 'auto'}
            onChange={hemisphere => change({ hemisphere })}
          />
        </Card>
        <LinkRow
          icon="card-account-details-outline"
          title={t('settings.keeper.title')}
          detail={settings.keeperName || t('settings.keeper.help')}
          onPress={() => router.push('/settings/keeper')}
        />
        <LinkRow
          icon="medal-outline"
          title={t('badges.title')}
          onPress={() => router.push('/settings/badges')}
        />
        <PlanSettings />
        <ReminderSettings />
        <AccountSettings />
      </PageScroll>
    </Page>
  )
}
