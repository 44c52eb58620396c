import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pill } from '@/components/ui'
import { useLogbook } from '@/hooks/useLogbook'
import { useSession } from '@/hooks/useSession'
import { syncStateOf, syncStateOfHive, type StoredRecord } from '@/services/logbook/logbookState'
import { hivePartition } from '@/services/logbook/partitionNames'

const LOOKS = {
  local: { tone: 'info', icon: 'cellphone-check' },
  synced: { tone: 'neutral', icon: 'cloud-check-outline' },
  error: { tone: 'bad', icon: 'cloud-alert-outline' },
} as const

export function SyncBadge({ record }: { record: StoredRecord }): ReactElement | null {
  const { t } = useTranslation()
  const syncState = useLogbook(state => syncStateOf(state, record))
  // The demo's records are on no server.
  if (useSession().logbook.readOnly) return null
  return <Pill label={t(`syncBadge.${syncState}`)} {...LOOKS[syncState]} />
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
