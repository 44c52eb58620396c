import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import {
  AppText,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Page,
  PageList,
  RoundButton,
  SheetLine,
} from '@/components/ui'
import { hivesForListing, isActive, type ApiaryRecord } from '@/domain/hives/hiveIndex'
import { excerptAround } from '@/domain/search/notes'
import { useHiveIndex, useLogbook } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useTranslation } from '@/hooks/useTranslation'
import { HiveRow } from '../hives/HiveRow'
import { CapMeter } from '../plans/CapMeter'
import { StartRoundButton } from '../quickLog/StartRoundButton'
import { ApiaryWeather } from '../weather/ApiaryWeather'
import { IfComplete } from '../sync/IfComplete'
import { IncompleteNotice } from '../sync/IncompleteNotice'
import { ApiaryMenu } from './ApiaryMenu'

function ApiaryActions({ apiaryId }: { apiaryId: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <ChipRow>
        <Chip
          icon="hammer-wrench"
          label={t('work.record')}
          onPress={() => router.push(`/apiary/${apiaryId}/work`)}
        />
        <Chip
          icon="pill"
          label={t('apiaryDetail.treat')}
          onPress={() => router.push(`/apiary/${apiaryId}/treat`)}
        />
      </ChipRow>
      <StartRoundButton apiaryId={apiaryId} />
    </>
  )
}

export function ApiaryPage({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const { id, data } = apiary
  const hives = hivesForListing(useHiveIndex(), id)
  const isComplete = useLogbook(state => state.isComplete)
  const { mayAddHives } = usePlanGate()
  function addHive(): void {
    if (mayAddHives(1)) router.push(`/apiary/${id}/add-hives`)
  }
  return (
    <Page
      title={data.name}
      secondAction={
        (hives.length > 0 || !isComplete) && (
          <RoundButton icon="plus" label={t('hive.add')} onPress={addHive} />
        )
      }
      action={<ApiaryMenu apiary={apiary} />}
      footer={hives.some(isActive) && <ApiaryActions apiaryId={id} />}
    >
      <PageList
        items={hives}
        keyOf={hive => hive.id}
        renderItem={hive => <HiveRow hive={hive} />}
        header={
          <>
            <IncompleteNotice />
            <View>
              <ApiaryWeather apiary={apiary} />
              {data.notes ? (
                <SheetLine
                  icon="note-text-outline"
                  title={t('common.notes')}
                  text={excerptAround(data.notes)}
                >
                  <AppText selectable>{data.notes}</AppText>
                </SheetLine>
              ) : null}
            </View>
          </>
        }
        footer={<CapMeter cap="hives" />}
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
