import type { ReactElement } from 'react'
import { useTranslation } from '@/hooks/useTranslation'
import { GloveChoice, type GloveChoiceProps } from './GloveChoice'

interface RatingChoiceProps extends Omit<GloveChoiceProps<number>, 'label' | 'options'> {
  scale: 'temperament' | 'strength' | 'broodPattern'
  /** Last time's rating: marked, but not selected. */
  previous?: number
}

export function RatingChoice({ scale, previous, ...choice }: RatingChoiceProps): ReactElement {
  const { t } = useTranslation()
  const ends: Record<number, string> = { 1: t(`rating.${scale}.low`), 5: t(`rating.${scale}.high`) }
  const options = [1, 2, 3, 4, 5].map(value => ({
    value,
    label: String(value),
    name: [value, ends[value], value === previous && t('rating.lastTime')]
      .filter(Boolean)
      .join(', '),
    caption: ends[value] ?? '',
    previous: value === previous,
    size: 28,
  }))
  return <GloveChoice label={t(`rating.${scale}.name`)} options={options} {...choice} />
}
