import { useState, type ReactElement, type ReactNode } from 'react'
import { Card, Choice, Figure, PageList } from '@/components/ui'
import { listYields, totalYields, type Grouping } from '@/domain/harvests/yields'
import { useFormats } from '@/hooks/useFormats'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useSettings } from '@/hooks/useSettings'
import { useSummaries } from '@/hooks/useSummaries'
import { useTranslation } from '@/hooks/useTranslation'

export function YieldList({ by, header }: { by: Grouping; header: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const hiveIndex = useHiveIndex()
  const summaries = useSummaries()
  const yields = listYields(summaries, hiveIndex, useSettings())
  const [season, setSeason] = useState('')
  const seasons = totalYields(yields, 'season')
  const chosen = season ? yields.filter(one => one.season === season) : yields

  function namesOf(key: string): { name: string; detail?: string } {
    if (by === 'season') return { name: key }
    const hive = hiveIndex.hiveById.get(key)?.data
    const apiary = hiveIndex.apiaryById.get(hive?.apiaryId ?? key)?.data.name
    return { name: (by === 'hive' ? hive?.name : apiary) ?? '—', detail: hive && apiary }
  }

  return (
    <PageList
      items={by === 'season' ? seasons : totalYields(chosen, by)}
      keyOf={({ key }) => key}
      renderItem={({ key, kg }) => (
        <Card>
          <Figure {...namesOf(key)} value={formats.measure('weight', kg)} />
        </Card>
      )}
      header={
        <>
          {header}
          {by !== 'season' && (
            <Choice
              label={t('yields.season')}
              value={season}
              onChange={setSeason}
              options={[
                { value: '', label: t('yields.allSeasons') },
                ...seasons.map(({ key }) => ({ value: key, label: key })),
              ]}
            />
          )}
        </>
      }
    />
  )
}
