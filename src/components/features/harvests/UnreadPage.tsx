import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Page, ShelfStatus } from '@/components/ui'
import type { Reading } from '@/hooks/useBatches'

/** Stands in for a screen whose records are loading or unreadable. */
export function UnreadPage({ title, reading }: { title: string; reading: Reading }): ReactElement {
  return (
    <Page title={title} white>
      <ShelfStatus shelf={reading}>
        <View />
      </ShelfStatus>
    </Page>
  )
}
