import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { TextEntry, type EntryProps } from '@/components/forms'
import { Button } from '@/components/ui'
import { suggestProducts } from '@/domain/treatments/products'
import { useTranslation } from '@/hooks/useTranslation'

/** A medicine's name, with the known products that begin as it does. */
export function ProductEntry<Typed extends FieldValues, Values>(
  entry: Omit<EntryProps<Typed, Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation()
  const { field } = useController(entry)
  return (
    <>
      <TextEntry {...entry} label={t('treatment.product')} autoCorrect={false} />
      {suggestProducts(field.value).map(({ name, ingredient }) => (
        <Button
          key={name}
          look="secondary"
          label={`${name} (${t(`treatment.ingredient.${ingredient}`)})`}
          onPress={() => field.onChange(name)}
        />
      ))}
    </>
  )
}
