import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, Pill, Row } from '@/components/ui'
import { colors } from '@/constants/theme'
import { useLogbook } from '@/hooks/useLogbook'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { syncStateOf, syncStateOfHive, type StoredRecord } from '@/services/logbook/logbookState'
import { hivePartition } from '@/services/logbook/partitionNames'

const LOOKS = {
  local: { tone: 'info', icon: 'cellphone-check' },
  error: { tone: 'bad', icon: 'cloud-alert-outline' },
} as const

interface SyncBadgeProps {
  record: StoredRecord
}

/** Small, since nearly every record has it. */
export function SyncedTick({ record }: SyncBadgeProps): ReactElement | null {
  const { t } = useTranslation()
  const isSynced = useLogbook(state => syncStateOf(state, record) === 'synced')
  // The demo's records are on no server.
  if (useSession().logbook.readOnly || !isSynced) return null
  return (
    <View accessible role="img" aria-label={t('syncBadge.synced')}>
      <Icon name="check" size={14} color={colors.outline} />
    </View>
  )
}

export function UnsyncedPill({ record }: SyncBadgeProps): ReactElement | null {
  const { t } = useTranslation()
  const syncState = useLogbook(state => syncStateOf(state, record))
  return syncState === 'synced' ? null : (
    <Row>
      <Pill label={t(`syncBadge.${syncState}`)} {...LOOKS[syncState]} />
    </Row>
  )
}

export function SyncBadge({ record }: SyncBadgeProps): ReactElement {
  return (
    <>
      <UnsyncedPill record={record} />
      <SyncedTick record={record} />
    </>
  )
}

/** Shows while anything of the hive has yet to reach the server, or to come back after damage. */
export function HiveSyncBadge({ hiveId }: { hiveId: string }): ReactElement {
  const { t } = useTranslation()
  const syncState = useLogbook(state => syncStateOfHive(state, hiveId))
  const isDamaged = useLogbook(({ repair }) => !!repair?.partitions.includes(hivePartition(hiveId)))
  return (
    <>
      {isDamaged && (
        <Pill label={t('syncBadge.incomplete')} tone="warning" icon="cloud-download-outline" />
      )}
      {syncState !== 'synced' && <Pill label={t(`syncBadge.${syncState}`)} {...LOOKS[syncState]} />}
    </>
  )
}
