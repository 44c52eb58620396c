import type { ReactElement } from 'react'
import { GloveText } from '@/components/glove'

export function PanelTitle({ children }: { children: string }): ReactElement {
  return (
    <GloveText role="heading" size={children.length > 22 ? 16 : 24} lines={3}>
      {children}
    </GloveText>
  )
}
