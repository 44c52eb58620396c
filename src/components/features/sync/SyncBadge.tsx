import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pill } from '@/components/ui'
import { useLogbook } from '@/hooks/useLogbook'
import { useSession } from '@/hooks/useSession'
import { syncStateOf, type StoredRecord } from '@/services/logbook/logbookState'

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

/** Shows while anything in the hive's history has yet to reach the server. */
export function HiveSyncBadge({ hiveId }: { hiveId: string }): ReactElement | null {
  const { t } = useTranslation()
  const local = useLogbook(({ waiting, hiveOps }) => waiting.has(hiveOps.get(hiveId) ?? 0))
  return local ? <Pill label={t('syncBadge.local')} {...LOOKS.local} /> : null
}
