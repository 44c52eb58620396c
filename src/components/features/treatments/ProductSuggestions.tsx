import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui'
import { suggestProducts } from '@/domain/treatments/products'

interface ProductSuggestionsProps {
  typed: string
  onChoose: (name: string) => void
}

export function ProductSuggestions({ typed, onChoose }: ProductSuggestionsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {suggestProducts(typed).map(({ name, ingredient }) => (
        <Button
          key={name}
          look="secondary"
          label={`${name} (${t(`treatment.ingredient.${ingredient}`)})`}
          onPress={() => onChoose(name)}
        />
      ))}
    </>
  )
}
