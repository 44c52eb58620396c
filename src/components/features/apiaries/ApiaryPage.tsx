import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Button, Card, EmptyState, Page, PageList, RoundButton } from '@/components/ui'
import { hivesForListing, isActive, type ApiaryRecord } from '@/domain/yards'
import { useYards } from '@/hooks/useLogbook'
import { HiveRow } from '../hives/HiveRow'
import { StartRoundButton } from '../quickLog/StartRoundButton'

export function ApiaryPage({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const { id, data } = apiary
  const hives = hivesForListing(useYards(), id)
  const addHive = (): void => router.push(`/apiary/${id}/add-hives`)
  return (
    <Page
      title={data.name}
      action={
        <RoundButton
          icon="pencil-outline"
          label={t('apiary.edit')}
          onPress={() => router.push(`/apiary/${id}/edit`)}
        />
      }
      footer={hives.some(isActive) && <StartRoundButton apiaryId={id} />}
    >
      <PageList
        items={hives}
        keyOf={hive => hive.id}
        renderItem={hive => <HiveRow hive={hive} />}
        header={
          <>
            {data.notes ? (
              <Card>
                <AppText numberOfLines={4}>{data.notes}</AppText>
              </Card>
            ) : null}
            {hives.length > 0 && (
              <Button look="secondary" icon="plus" label={t('hive.add')} onPress={addHive} />
            )}
          </>
        }
        empty={
          <EmptyState icon="bee" title={t('hive.none')} text={t('hive.noneText')}>
            <Button icon="plus" label={t('hive.add')} onPress={addHive} />
          </EmptyState>
        }
      />
    </Page>
  )
}
