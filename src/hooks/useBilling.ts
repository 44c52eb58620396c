import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { Billing, Offer } from '@/services/billing/billing'
import { openBilling } from '@/services/billing/openBilling'
import { useSession } from './useSession'

/** Its data is null where Pro cannot be bought. */
export function useBilling(): UseQueryResult<{ billing: Billing; offers: Offer[] } | null> {
  const session = useSession()
  return useQuery({
    queryKey: ['billing'],
    async queryFn() {
      const billing = await openBilling(session)
      return billing && { billing, offers: await billing.getOffers() }
    },
  })
}
