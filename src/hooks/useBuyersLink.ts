import { useQuery } from '@tanstack/react-query'
import { isPrivateAddress, provenanceUrl } from '@/domain/harvests/provenance'
import type { BatchNumber } from '@/domain/records/harvests'
import { fetchPublicAddress, keptPublicAddress, serverAddress } from '@/services/api/publicAddress'
import { useSession } from './useSession'
import { useTranslation } from './useTranslation'

interface BuyersLink {
  /** What a jar's QR code holds. Null while the batch has no number, and in the demo. */
  url: string | null
  /** What the keeper should know before printing it. */
  caution: string | null
}

export function useBuyersLink(issued: BatchNumber | undefined): BuyersLink {
  const { t } = useTranslation()
  const { http, logbook } = useSession()
  const enabled = !logbook.readOnly && !!issued
  const fresh = useQuery({
    queryKey: ['publicAddress', 'server'],
    queryFn: () => fetchPublicAddress(http, logbook.deviceOnly),
    enabled,
    retry: false,
  })
  const kept = useQuery({
    queryKey: ['publicAddress', 'kept'],
    queryFn: () => keptPublicAddress(logbook.deviceOnly),
    enabled,
  })
  if (logbook.readOnly) return { url: null, caution: t('batch.address.demo') }
  if (!issued) return { url: null, caution: t('batch.pendingText') }

  const known = fresh.data ?? kept.data
  if (!known && (fresh.isPending || kept.isPending)) return { url: null, caution: null }
  const address = known?.publicUrl ?? serverAddress()
  const doubt = known ? isPrivateAddress(address) && 'private' : 'unconfirmed'
  return {
    url: provenanceUrl(address, issued.publicToken),
    caution: doubt ? t(`batch.address.${doubt}`, { address }) : null,
  }
}
