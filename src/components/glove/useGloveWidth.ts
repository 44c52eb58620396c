import { useWindowDimensions } from 'react-native'
import { glove, sizes } from '@/constants/theme'

/** The width of a gloved screen inside its margins, or of one of so many equal targets across it. */
export function useGloveWidth(abreast = 1): number {
  const column = Math.min(useWindowDimensions().width, sizes.widestPage) - 2 * glove.margin
  return (column - (abreast - 1) * glove.gap) / abreast
}
