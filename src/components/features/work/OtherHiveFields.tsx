import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { ChoiceEntry, TextEntry } from '@/components/forms'
import { Choice } from '@/components/ui'
import { hivesForListing } from '@/domain/hives/hiveIndex'
import { canAddHive, DETAILS } from '@/domain/work/kinds'
import { NEW_HIVE } from '@/domain/work/workForm'
import { useTranslation } from '@/hooks/useTranslation'
import { apiaryOptions } from '../apiaries/apiaryOptions'
import type { WorkFieldsProps } from './workFields'

export function OtherHiveFields({ form, source }: WorkFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { control, setValue } = form
  const { hiveIndex, hives } = source
  const [kind, hiveIds, apiaryId, otherId] = useWatch({
    control,
    name: ['kind', 'hiveIds', 'otherApiaryId', 'otherHiveId'],
  })
  const other = hiveIndex.hiveById.get(otherId)
  const listed = hivesForListing(hiveIndex, apiaryId).filter(({ id }) => !hiveIds.includes(id))
  const candidates = other && !listed.some(({ id }) => id === otherId) ? [other, ...listed] : listed
  const ofQueen = kind && DETAILS[kind].includes('queen')

  function lookIn(id: string): void {
    setValue('otherApiaryId', id)
    if (other && other.data.apiaryId !== id) setValue('otherHiveId', '', { shouldDirty: true })
  }

  return (
    <>
      <ChoiceEntry
        control={control}
        name="otherHiveId"
        label={t(ofQueen ? 'work.queenHive' : 'work.otherHive')}
        options={[
          { value: '', label: t('work.noHive') },
          ...(canAddHive(kind) ? [{ value: NEW_HIVE, label: t('work.newHive') }] : []),
          ...candidates.map(({ id, data }) => ({ value: id, label: data.name })),
        ]}
      />
      {hiveIndex.apiaries.length > 1 && (
        <Choice
          label={t('work.otherApiary')}
          options={apiaryOptions(hiveIndex, apiaryId)}
          value={apiaryId}
          onChange={lookIn}
        />
      )}
      {otherId === NEW_HIVE && canAddHive(kind) && (
        <TextEntry
          control={control}
          name="newHiveName"
          label={t('hive.name')}
          autoCapitalize="words"
        />
      )}
      {kind === 'united' && other && (
        <ChoiceEntry
          control={control}
          name="emptied"
          label={t('work.emptied')}
          help={t('work.emptiedHelp')}
          options={[
            { value: 'other', label: other.data.name },
            { value: 'this', label: t('work.thisHive', { hive: hives[0].data.name }) },
            { value: 'none', label: t('work.noHive') },
          ]}
        />
      )}
    </>
  )
}
