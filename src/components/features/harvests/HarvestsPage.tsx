import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import {
  Button,
  Card,
  Choice,
  NothingYet,
  Figure,
  Page,
  PageScroll,
  PartitionStatus,
} from '@/components/ui'
import { isListed } from '@/domain/harvests/batches'
import { lifetimeKg } from '@/domain/harvests/yields'
import { useBatches } from '@/hooks/useBatches'
import { useFormats } from '@/hooks/useFormats'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSummaries } from '@/hooks/useSummaries'
import { useTranslation } from '@/hooks/useTranslation'
import { BatchList } from '../batches/BatchList'
import { ProGate } from '../plans/ProGate'
import { YieldList } from './YieldList'

const VIEWS = ['batches', 'season', 'apiary', 'hive'] as const

export function HarvestsPage(): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { mayUsePro } = usePlanGate()
  const [view, setView] = useState<(typeof VIEWS)[number]>('batches')
  const partition = useBatches()
  const summaries = useSummaries()
  const batches = partition.batches.filter(batch => isListed(batch, summaries))
  const kg = [...summaries.values()].reduce((sum, { harvests }) => sum + lifetimeKg(harvests), 0)

  function add(): void {
    if (mayUsePro('harvests')) router.push('/harvests/add')
  }

  const header = (
    <>
      <Card>
        <Figure
          name={t('yields.total')}
          detail={t('yields.allSeasons')}
          value={formats.measure('weight', kg)}
        />
      </Card>
      <Choice
        label={t('yields.show')}
        value={view}
        onChange={setView}
        options={VIEWS.map(value => ({ value, label: t(`yields.view.${value}`) }))}
      />
    </>
  )
  const list =
    view === 'batches' ? (
      <BatchList batches={batches} header={header} />
    ) : (
      <YieldList key={view} by={view} header={header} />
    )
  return (
    <Page
      title={t('more.harvests')}
      parent="/more"
      footer={<Button icon="plus" label={t('harvest.add')} onPress={add} />}
    >
      <PartitionStatus partition={partition}>
        {batches.length > 0 || kg > 0 ? (
          <ProGate feature="harvests" hasRecords>
            {list}
          </ProGate>
        ) : (
          <PageScroll>
            <ProGate feature="harvests">
              <NothingYet
                icon="water-outline"
                title={t('harvest.none')}
                text={t('harvest.noneText')}
              />
            </ProGate>
          </PageScroll>
        )}
      </PartitionStatus>
    </Page>
  )
}
