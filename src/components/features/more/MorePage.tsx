import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { LinkRow, Page, PageScroll } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'

const LINKS = [
  { name: 'harvests', icon: 'water-outline' },
  { name: 'sales', icon: 'cash-multiple' },
  { name: 'medicines', icon: 'medical-bag' },
  { name: 'reminders', icon: 'bell-outline' },
  { name: 'winter', icon: 'snowflake' },
  { name: 'inventory', icon: 'package-variant-closed' },
  { name: 'reports', icon: 'file-export-outline' },
  { name: 'import', icon: 'file-import-outline' },
  { name: 'sync-status', icon: 'cloud-sync-outline' },
  { name: 'settings', icon: 'cog-outline' },
] as const

export function MorePage(): ReactElement {
  const { t } = useTranslation()
  return (
    <Page kind="tab" title={t('tabs.more')}>
      <PageScroll>
        {LINKS.map(({ name, icon }) => (
          <LinkRow
            key={name}
            icon={icon}
            title={t(`more.${name}`)}
            onPress={() => router.push(`/${name}`)}
          />
        ))}
      </PageScroll>
    </Page>
  )
}
