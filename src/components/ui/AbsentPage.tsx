import type { ReactElement } from 'react'
import type { Reading } from '@/hooks/useShelf'
import { MissingPage } from './MissingPage'
import { Page } from './Page'
import { ShelfStatus } from './ShelfStatus'

/** Stands in for a screen whose record is not at hand. It is missing only once its shelf is read. */
export function AbsentPage({ title, shelf }: { title: string; shelf: Reading }): ReactElement {
  if (shelf.status === 'ready') return <MissingPage />
  return (
    <Page title={title} white>
      <ShelfStatus shelf={shelf}>
        <></>
      </ShelfStatus>
    </Page>
  )
}
