import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { glove, space } from '@/constants/theme'

/** Five gloved targets need more of a small phone than a page's gutters leave. */
export function GloveGutters({
  gap,
  children,
}: {
  gap: number
  children: ReactNode
}): ReactElement {
  return <View style={{ gap, marginHorizontal: glove.margin - space.lg }}>{children}</View>
}
