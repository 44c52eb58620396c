import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
  ActionRow,
  AppText,
  Button,
  Card,
  EmptyState,
  Page,
  PageList,
  RoundButton,
} from '@/components/ui'
import { hivesForListing, isActive, type ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useHiveIndex, useLogbook } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { HiveRow } from '../hives/HiveRow'
import { CapMeter } from '../plans/CapMeter'
import { StartRoundButton } from '../quickLog/StartRoundButton'
import { PrintTagsButton } from '../scan/PrintTagsButton'
import { ApiaryWeather } from '../weather/ApiaryWeather'
import { IfComplete } from '../sync/IfComplete'
import { IncompleteNotice } from '../sync/IncompleteNotice'

export function ApiaryPage({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const { id, data } = apiary
  const hiveIndex = useHiveIndex()
  const hives = hivesForListing(hiveIndex, id)
  const anyActive = hives.some(isActive)
  const isComplete = useLogbook(state => state.isComplete)
  const { mayAddHives } = usePlanGate()
  function addHive(): void {
    if (mayAddHives(1)) router.push(`/apiary/${id}/add-hives`)
  }
  return (
    <Page
      title={data.name}
      action={
        <>
          {(hives.length > 0 || !isComplete) && (
            <RoundButton icon="plus" label={t('hive.add')} onPress={addHive} />
          )}
          <RoundButton
            icon="pencil-outline"
            label={t('apiary.edit')}
            onPress={() => router.push(`/apiary/${id}/edit`)}
          />
        </>
      }
      footer={anyActive && <StartRoundButton apiaryId={id} />}
    >
      <PageList
        items={hives}
        keyOf={hive => hive.id}
        renderItem={hive => <HiveRow hive={hive} />}
        header={
          <>
            <IncompleteNotice />
            <CapMeter cap="hives" />
            <ApiaryWeather apiary={apiary} />
            {data.notes ? (
              <Card>
                <AppText numberOfLines={4}>{data.notes}</AppText>
              </Card>
            ) : null}
            {anyActive && (
              <ActionRow>
                <Button
                  look="secondary"
                  label={t('work.record')}
                  onPress={() => router.push(`/apiary/${id}/work`)}
                />
                <Button
                  look="secondary"
                  label={t('apiaryDetail.treat')}
                  onPress={() => router.push(`/apiary/${id}/treat`)}
                />
                {hiveIndex.apiaries.length > 1 && (
                  <Button
                    look="secondary"
                    label={t('apiaryDetail.move')}
                    onPress={() => router.push(`/apiary/${id}/move`)}
                  />
                )}
                <PrintTagsButton apiary={apiary} hives={hives.filter(isActive)} />
              </ActionRow>
            )}
          </>
        }
        empty={
          <IfComplete>
            <EmptyState icon="bee" title={t('hive.none')} text={t('hive.noneText')}>
              <Button icon="plus" label={t('hive.add')} onPress={addHive} />
            </EmptyState>
          </IfComplete>
        }
      />
    </Page>
  )
}
