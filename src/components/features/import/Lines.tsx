import { useState, type ReactElement, type ReactNode } from 'react'
import { Button } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'

interface LinesProps<T> {
  items: readonly T[]
  render: (item: T, index: number) => ReactNode
}

/** The first few items of a list that may be thousands long, and more on request. */
export function Lines<T>({ items, render }: LinesProps<T>): ReactElement {
  const { t } = useTranslation()
  const [shown, setShown] = useState(12)
  return (
    <>
      {items.slice(0, shown).map(render)}
      {items.length > shown && (
        <Button look="link" label={t('import.more')} onPress={() => setShown(shown * 3)} />
      )}
    </>
  )
}
