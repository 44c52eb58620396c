import type { ReactElement } from 'react'
import { MissingPage, Page, ShelfStatus } from '@/components/ui'
import type { ShelfView } from '@/hooks/useShelf'

/** A record is only missing once its shelf has been read. */
export function AbsentRecordPage({
  title,
  shelf,
}: {
  title: string
  shelf: ShelfView
}): ReactElement {
  if (shelf.status === 'ready') return <MissingPage />
  return (
    <Page title={title} white>
      <ShelfStatus shelf={shelf}>
        <></>
      </ShelfStatus>
    </Page>
  )
}
