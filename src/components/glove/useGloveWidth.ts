import { useWindowDimensions } from 'react-native'
import { glove, sizes } from '@/constants/theme'

export const shareOf = (row: number, abreast = 1): number =>
  (row - (abreast - 1) * glove.gap) / abreast

/** The width of a gloved screen inside its margins, or of one of so many equal targets across it. */
export function useGloveWidth(abreast = 1): number {
  const column = Math.min(useWindowDimensions().width, sizes.widestPage) - 2 * glove.margin
  return shareOf(column, abreast)
}
