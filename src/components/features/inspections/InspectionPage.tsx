import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { AppText, Banner, Card, DeleteButton, Page, PageScroll, RoundButton } from '@/components/ui'
import { mayBeNotifiable } from '@/domain/inspection/diseases'
import { useFormats } from '@/hooks/useFormats'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { deletedInspection } from '@/services/writes/inspectionWrites'
import { PhotoStrip } from '../photos/PhotoStrip'
import { InspectionWeather } from '../weather/InspectionWeather'
import { InspectionFacts } from './InspectionFacts'
import { InspectionStanding } from './InspectionStanding'
import type { InspectionPageProps } from './RouteInspection'

export function InspectionPage({ hive, inspection, history }: InspectionPageProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const save = useSave()
  const { id, data } = inspection

  async function remove(): Promise<void> {
    await save(deletedInspection(inspection, history), t('inspection.deleted'))
    goBack(`/hive/${hive.id}`)
  }

  return (
    <Page
      title={t('inspection.of', { hive: hive.data.name })}
      parent={`/hive/${hive.id}`}
      action={
        <RoundButton
          icon="pencil-outline"
          label={t('inspection.edit')}
          onPress={() => router.push(`/hive/${hive.id}/inspection/${id}/edit`)}
        />
      }
    >
      <PageScroll>
        {mayBeNotifiable(data.diseaseSigns) && (
          <Banner tone="bad" text={t('inspection.foulbrood')} />
        )}
        <Card title={formats.moment(data.at)}>
          <InspectionStanding record={inspection} />
          <InspectionWeather inspection={inspection} history={history} />
          <PhotoStrip ownerId={id} history={history} />
        </Card>
        <InspectionFacts data={data} />
        {data.notes ? (
          <Card title={t('common.notes')}>
            <AppText selectable>{data.notes}</AppText>
          </Card>
        ) : null}
        <DeleteButton
          label={t('inspection.delete')}
          title={t('inspection.delete')}
          text={t('inspection.deleteText')}
          onConfirm={remove}
        />
      </PageScroll>
    </Page>
  )
}
