import type { ReactElement } from 'react'
import { NothingYet, Page } from '@/components/ui'
import { sortByName } from '@/domain/lists/naturalOrder'
import { activeHives } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { NewTreatmentPage } from './NewTreatmentPage'

export function TreatApiaryPage({ apiaryId }: { apiaryId: string }): ReactElement {
  const { t } = useTranslation()
  const hives = sortByName(activeHives(useHiveIndex(), apiaryId))
  const parent = `/apiary/${apiaryId}` as const
  if (hives.length > 0) return <NewTreatmentPage hives={hives} parent={parent} />
  return (
    <Page title={t('treatment.add')} parent={parent}>
      <NothingYet icon="beehive-outline" title={t('treatment.noHives')} />
    </Page>
  )
}
