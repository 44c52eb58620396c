import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { AppText, Button } from '@/components/ui'
import { restorableRecords } from '@/domain/hives/restorable'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'

export function RestoreLink(): ReactElement | null {
  const { t } = useTranslation()
  if (restorableRecords(useHiveIndex()).length === 0) return null
  const open = (): void => router.push('/sync-status')
  return <Button look="link" icon="restore" label={t('sync.deleted')} onPress={open} />
}

/** Says in a delete dialog where that link is. */
export function RestoreHint(): ReactElement {
  const { t } = useTranslation()
  const text = t('hiveDetail.restoreHint', { link: t('sync.deleted'), tab: t('tabs.apiaries') })
  return <AppText variant="caption">{text}</AppText>
}
