import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { FormPage, TextEntry, useSchemaForm } from '@/components/forms'
import { newHivesSchema, type NewHives } from '@/domain/hives/hiveForm'
import { numberedNames } from '@/domain/hives/hiveNames'
import { activeHives } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { newHives } from '@/services/writes/hiveWrites'
import { CapMeter } from '../plans/CapMeter'
import { HiveDetailEntries } from './HiveDetailEntries'

export function AddHivesPage({ apiaryId }: { apiaryId: string }): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const { mayAddHives } = usePlanGate()
  const taken = activeHives(useHiveIndex(), apiaryId).map(({ data }) => data.name)
  const schema = newHivesSchema(taken)
  const form = useSchemaForm(schema, {
    name: numberedNames(t('hive.defaultName'), 1, taken)[0],
    count: '1',
    type: '',
    queenYear: '',
  })
  const { control } = form
  const names = schema.safeParse(useWatch({ control })).data?.names ?? []

  async function submit(hives: NewHives): Promise<void> {
    await save(newHives(apiaryId, hives))
    goBack(`/apiary/${apiaryId}`)
  }

  return (
    <FormPage
      title={t('hive.add')}
      parent={`/apiary/${apiaryId}`}
      form={form}
      allows={hives => mayAddHives(hives.names.length)}
      onSubmit={submit}
    >
      <CapMeter cap="hives" />
      <TextEntry control={control} name="name" label={t('hive.name')} autoCapitalize="words" />
      <TextEntry
        control={control}
        name="count"
        label={t('hive.count')}
        inputMode="numeric"
        help={
          names.length > 1
            ? t('hive.countPreview', { first: names[0], last: names.at(-1) })
            : t('hive.countHelp')
        }
      />
      <HiveDetailEntries control={control} />
    </FormPage>
  )
}
