import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button, NothingYet, LinkRow, Page, PageList } from '@/components/ui'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { useWinter } from '@/hooks/useWinter'
import { WinterGate } from './WinterGate'
import { WinterStanding } from './WinterStanding'

export function WinterPage(): ReactElement {
  const { t } = useTranslation()
  const { apiaries } = useHiveIndex()
  const { partition, winterOf } = useWinter()
  return (
    <Page title={t('more.winter')} parent="/more">
      <WinterGate partition={partition}>
        <PageList
          items={apiaries}
          keyOf={({ id }) => id}
          renderItem={apiary => (
            <LinkRow title={apiary.data.name} onPress={() => router.push(`/winter/${apiary.id}`)}>
              <WinterStanding winter={winterOf(apiary)} />
            </LinkRow>
          )}
          empty={
            <NothingYet icon="snowflake" title={t('apiary.none')} text={t('winter.noApiary')}>
              <Button label={t('missing.home')} onPress={() => router.dismissTo('/')} />
            </NothingYet>
          }
        />
      </WinterGate>
    </Page>
  )
}
