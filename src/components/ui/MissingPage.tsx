import { router } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import type { Reading } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Page } from './Page'
import { PartitionStatus } from './PartitionStatus'

// A screen that has just deleted its own record is on its way out, and must not flash this.
const LEAVING_MS = 400

function NotFound(): ReactElement {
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

interface MissingPageProps {
  title?: string
  /** Where the record would be. It counts as missing only once that has been read. */
  partition?: Reading
}

/** For an address whose record is deleted, not read or downloaded yet, or never existed. */
export function MissingPage({ title = '', partition }: MissingPageProps): ReactElement {
  if (!partition || partition.status === 'ready') return <NotFound />
  return (
    <Page title={title} white>
      <PartitionStatus partition={partition}>
        <></>
      </PartitionStatus>
    </Page>
  )
}
