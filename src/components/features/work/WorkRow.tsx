import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/ui'
import { photosOf } from '@/domain/attachments/photos'
import { findLiveHive } from '@/domain/hives/hiveIndex'
import type { AnyRecord } from '@/domain/records/record'
import { dayOf } from '@/domain/time/days'
import { otherHiveIdOf, type ActionRecord } from '@/domain/work/actions'
import { useFormats } from '@/hooks/useFormats'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { actionLine } from '@/lib/timelineText'
import { TimelineLine } from '../hives/TimelineLine'
import { PhotoStrip } from '../photos/PhotoStrip'

interface WorkRowProps {
  record: ActionRecord
  /** The hive whose timeline this is: the action's own, or the other one that it names. */
  hiveId: string
  history: readonly AnyRecord[]
}

export function WorkRow({ record, hiveId, history }: WorkRowProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const hiveIndex = useHiveIndex()
  const { data } = record
  const other = findLiveHive(hiveIndex, otherHiveIdOf(data, hiveId))
  const { title, details } = actionLine(data, hiveId, hiveIndex, { t, formats })
  return (
    <TimelineLine
      record={record}
      day={dayOf(data.at)}
      head={title}
      details={details}
      notes={data.notes}
      onPress={() => router.push(`/hive/${data.hiveId}/work/${record.id}`)}
      attached={
        (other || photosOf(record.id, history).length > 0) && (
          <>
            <PhotoStrip ownerId={record.id} history={history} />
            {other && (
              <Button
                look="link"
                icon="link-variant"
                label={t('work.openHive', { hive: other.data.name })}
                onPress={() => router.push(`/hive/${other.id}`)}
                style={styles.link}
              />
            )}
          </>
        )
      }
    />
  )
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', paddingHorizontal: 0 } })
