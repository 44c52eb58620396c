import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '@/components/ui'
import { HiveSearch } from './HiveSearch'

export function FindHivePage(): ReactElement {
  const { t } = useTranslation()
  return (
    <Page title={t('hiveChoice.find')}>
      <HiveSearch onChoose={({ id }) => router.push(`/hive/${id}`)} />
    </Page>
  )
}
