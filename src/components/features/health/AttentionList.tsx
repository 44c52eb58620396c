import { useState, type ReactElement } from 'react'
import { Button, SectionTitle } from '@/components/ui'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useTranslation } from '@/hooks/useTranslation'
import { RankedHive } from './RankedHive'

const SHOWN_AT_FIRST = 3
const SHOWN_PER_TAP = 20

/** Starts short, so that the alerts and the chart beneath it stay within reach. */
export function AttentionList({ hives }: { hives: readonly HiveRecord[] }): ReactElement | null {
  const { t } = useTranslation()
  const [limit, setLimit] = useState(SHOWN_AT_FIRST)
  if (hives.length === 0) return null
  return (
    <>
      <SectionTitle>{t('round.attentionCount', { total: hives.length })}</SectionTitle>
      {hives.slice(0, limit).map(hive => (
        <RankedHive key={hive.id} hive={hive} />
      ))}
      {hives.length > limit && (
        <Button
          look="link"
          label={t('health.showMore')}
          onPress={() => setLimit(limit + SHOWN_PER_TAP)}
        />
      )}
    </>
  )
}
