import type { ReactElement } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { ChoiceEntry } from '@/components/forms'
import { findLiveApiary, findLiveHive } from '@/domain/hives/hiveIndex'
import type { Restorable } from '@/domain/hives/restorable'
import { sortByName } from '@/domain/lists/naturalOrder'
import type { ReportRequest } from '@/domain/reports/request'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'

interface ScopeFieldsProps {
  form: UseFormReturn<ReportRequest, unknown, ReportRequest>
}

/** Limits a report to an apiary or a hive. Deleted ones come last: their records are still kept. */
export function ScopeFields({ form: { control, setValue } }: ScopeFieldsProps): ReactElement {
  const { t } = useTranslation()
  const hiveIndex = useHiveIndex()
  const apiaries = [...hiveIndex.apiaryById.values()]
  const chosenId = useWatch({ control, name: 'apiaryId' })
  const apiaryId = apiaries.length > 1 ? chosenId : apiaries[0]?.id
  const hives = [...hiveIndex.hiveById.values()].filter(({ data }) => data.apiaryId === apiaryId)

  function optionsOf(all: string, records: Restorable[]): { value: string; label: string }[] {
    const isLive = ({ id }: Restorable): boolean =>
      !!(findLiveHive(hiveIndex, id) ?? findLiveApiary(hiveIndex, id))
    const sorted = sortByName(records)
    return [
      { value: '', label: all },
      ...sorted.filter(isLive).map(({ id, data }) => ({ value: id, label: data.name })),
      ...sorted
        .filter(record => !isLive(record))
        .map(({ id, data }) => ({ value: id, label: `${data.name} (${t('reports.deleted')})` })),
    ]
  }

  return (
    <>
      {apiaries.length > 1 && (
        <ChoiceEntry
          control={control}
          name="apiaryId"
          label={t('reports.column.apiary')}
          options={optionsOf(t('reports.allApiaries'), apiaries)}
          beforeChange={() => setValue('hiveId', '')}
        />
      )}
      {hives.length > 0 && (
        <ChoiceEntry
          control={control}
          name="hiveId"
          label={t('reports.column.hive')}
          options={optionsOf(t('reports.allHives'), hives)}
        />
      )}
    </>
  )
}
