import { useState, type ReactElement, type ReactNode } from 'react'
import { glove } from '@/constants/theme'
import type { GloveButtonProps } from './GloveButton'
import { GloveGrid } from './GloveGrid'
import { PageTurners } from './PageTurners'

const ROW_PITCH = glove.target + glove.gap

interface PagedGridProps<T> {
  items: readonly T[]
  columns: number
  buttonFor: (item: T) => GloveButtonProps
  /** The item whose page shows first. */
  startAt?: number
  /** Shown under every page. */
  footer?: ReactNode
  /** Buttons that sit between the two page turners. */
  children: ReactNode
}

export function PagedGrid<T>(props: PagedGridProps<T>): ReactElement {
  const { items, columns, buttonFor, startAt = 0, footer, children } = props
  const [rows, setRows] = useState(1)
  const [anchor, setAnchor] = useState(startAt)
  const perPage = rows * columns
  const page = Math.floor(Math.max(0, Math.min(anchor, items.length - 1)) / perPage)
  return (
    <>
      <GloveGrid
        rows={rows}
        columns={columns}
        buttons={items.slice(page * perPage, (page + 1) * perPage).map(buttonFor)}
        onLayout={({ nativeEvent }) =>
          setRows(Math.max(1, Math.floor((nativeEvent.layout.height + glove.gap) / ROW_PITCH)))
        }
      />
      {footer}
      <PageTurners
        page={page}
        pageCount={Math.ceil(items.length / perPage)}
        onTurn={turned => setAnchor(turned * perPage)}
      >
        {children}
      </PageTurners>
    </>
  )
}
