import { useEffect, useRef, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { TextEntry } from '@/components/forms'
import { findProduct } from '@/domain/treatments/products'
import { useTranslation } from '@/hooks/useTranslation'
import { ProductEntry } from './ProductEntry'
import { AS_TYPED, type TreatmentFormProps } from './treatmentFormProps'

export function ProductFields({ form }: TreatmentFormProps): ReactElement {
  const { t } = useTranslation()
  const { control } = form
  const product = useWatch({ control, name: 'product' })
  const known = findProduct(product)
  const ingredient = known ? t(`treatment.ingredient.${known.ingredient}`) : ''

  // The ingredient follows the product, unless the keeper has typed their own.
  const suggested = useRef(ingredient)
  useEffect(() => {
    if (ingredient === suggested.current) return
    if (['', suggested.current].includes(form.getValues('activeIngredient'))) {
      form.setValue('activeIngredient', ingredient, AS_TYPED)
    }
    suggested.current = ingredient
  }, [form, ingredient])

  return (
    <>
      <ProductEntry control={control} name="product" />
      <TextEntry
        control={control}
        name="activeIngredient"
        label={t('treatment.activeIngredient')}
      />
    </>
  )
}
