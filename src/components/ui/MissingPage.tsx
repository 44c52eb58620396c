import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Page } from './Page'

/** For an address whose record is deleted, not downloaded yet, or never existed. */
export function MissingPage(): ReactElement {
  const { t } = useTranslation()
  return (
    <Page title={t('missing.title')}>
      <EmptyState icon="map-marker-question-outline" title={t('missing.text')}>
        <Button label={t('missing.home')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Page>
  )
}
