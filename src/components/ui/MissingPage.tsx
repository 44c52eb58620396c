import { router } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Page } from './Page'

// A screen that has just deleted its own record is on its way out, and must not flash this.
const LEAVING_MS = 400

/** For an address whose record is deleted, not downloaded yet, or never existed. */
export function MissingPage(): ReactElement {
  const { t } = useTranslation()
  const [staying, setStaying] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setStaying(true), LEAVING_MS)
    return () => clearTimeout(timer)
  }, [])
  if (!staying) return <Page title="">{null}</Page>
  return (
    <Page title={t('missing.title')}>
      <EmptyState icon="map-marker-question-outline" title={t('missing.text')}>
        <Button label={t('missing.home')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Page>
  )
}
