import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Button, Row } from '@/components/ui'
import { findLiveHive } from '@/domain/hives/hiveIndex'
import type { AnyRecord } from '@/domain/records/record'
import type { ActionRecord } from '@/domain/work/actions'
import { useFormats } from '@/hooks/useFormats'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useWorkText } from '@/hooks/useWorkText'
import { TimelineCard } from '../hives/TimelineCard'
import { PhotoStrip } from '../photos/PhotoStrip'
import { SyncBadge } from '../sync/SyncBadge'

interface WorkRowProps {
  record: ActionRecord
  /** The hive whose timeline this is: the action's own, or the other one that it names. */
  hiveId: string
  history: readonly AnyRecord[]
}

export function WorkRow({ record, hiveId, history }: WorkRowProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const text = useWorkText()
  const hiveIndex = useHiveIndex()
  const { data } = record
  const { kind, fromApiaryId, toApiaryId, archivedHiveId } = data
  const hiveName = (id: string): string | undefined => hiveIndex.hiveById.get(id)?.data.name
  const isOwn = data.hiveId === hiveId
  const otherId = (isOwn ? data.otherHiveId : data.hiveId) ?? ''
  const other = findLiveHive(hiveIndex, otherId)
  const link = kind === 'split' || kind === 'united' || kind === 'swarmed' ? kind : 'queen'
  const details = [
    ...text.details(data),
    [fromApiaryId, toApiaryId]
      .flatMap(id => hiveIndex.apiaryById.get(id ?? '')?.data.name ?? [])
      .join(' → '),
    isOwn && !other && hiveName(otherId),
    archivedHiveId &&
      t('common.pair', { name: t('work.emptied'), value: hiveName(archivedHiveId) }),
  ].filter(Boolean)
  return (
    <TimelineCard
      title={isOwn ? t(`work.kind.${kind}`) : t(`work.there.${link}`, { hive: hiveName(otherId) })}
      onPress={() => router.push(`/hive/${data.hiveId}/work/${record.id}`)}
      attached={
        <>
          <PhotoStrip ownerId={record.id} history={history} />
          {other && (
            <Button
              look="secondary"
              icon="link-variant"
              label={t('work.openHive', { hive: other.data.name })}
              onPress={() => router.push(`/hive/${other.id}`)}
            />
          )}
        </>
      }
    >
      <Row>
        <AppText variant="caption">{formats.moment(data.at)}</AppText>
        <SyncBadge record={record} />
      </Row>
      {details.length > 0 && <AppText>{details.join(' · ')}</AppText>}
      {data.notes ? <AppText numberOfLines={6}>{data.notes}</AppText> : null}
    </TimelineCard>
  )
}
