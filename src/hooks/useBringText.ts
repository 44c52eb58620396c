import { toBring } from '@/domain/quickLog/bring'
import { useSummaries } from './useSummaries'
import { useTranslation } from './useTranslation'

/** "3 supers, feed for 5". Empty if these hives have no standing job. */
export function useBringText(hiveIds: readonly string[]): string {
  const { t } = useTranslation()
  return (
    toBring(hiveIds, useSummaries())
      .map(({ kind, count }) => t(`bring.${kind}`, { count }).replace(/(\d) /, '$1\u00A0'))
      // A line that began "5, 4 queens" would read as one number.
      .map(thing => thing.replace(/ (\d+)$/, '\u00A0$1'))
      .join(', ')
  )
}
