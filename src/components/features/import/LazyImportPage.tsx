import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { AppText, Button, Page, PageScroll } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'

/** The readers and their words are loaded only once this screen is opened. */
export function LazyImportPage(): ReactElement {
  const { t } = useTranslation()
  const {
    data: Loaded,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['importPage'],
    queryFn: async () => (await import('./loaded')).ImportPage,
  })
  if (Loaded) return <Loaded />
  return (
    <Page title={t('more.import')} parent="/more">
      <PageScroll>
        {isError ? (
          <Button label={t('common.retry')} onPress={() => void refetch()} />
        ) : (
          <AppText>{t('common.loading')}</AppText>
        )}
      </PageScroll>
    </Page>
  )
}
