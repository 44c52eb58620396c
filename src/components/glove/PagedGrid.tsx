import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { glove } from '@/constants/theme'
import { GloveButton, type GloveButtonProps } from './GloveButton'
import { GloveRow } from './GloveRow'

const ROW_PITCH = glove.target + glove.gap

interface PagedGridProps<T> {
  items: readonly T[]
  columns: number
  buttonFor: (item: T) => GloveButtonProps
  /** The item whose page shows first. */
  startAt?: number
  /** Buttons that sit between the two page turners. */
  children: ReactNode
}

/** A list that turns pages by tap, because gloves cannot swipe. */
export function PagedGrid<T>(props: PagedGridProps<T>): ReactElement {
  const { items, columns, buttonFor, startAt = 0, children } = props
  const { t } = useTranslation()
  const [rows, setRows] = useState(1)
  const [anchor, setAnchor] = useState(startAt)
  const perPage = rows * columns
  const first = Math.floor(Math.max(0, Math.min(anchor, items.length - 1)) / perPage) * perPage
  const paged = items.length > perPage

  function cell(index: number): ReactElement {
    const item = items[index]
    if (item === undefined) return <View key={index} style={styles.gap} />
    return <GloveButton key={index} {...buttonFor(item)} />
  }

  return (
    <>
      <View
        style={styles.grid}
        onLayout={({ nativeEvent }) =>
          setRows(Math.max(1, Math.floor((nativeEvent.layout.height + glove.gap) / ROW_PITCH)))
        }
      >
        {Array.from({ length: rows }, (_, row) => (
          <GloveRow key={row} style={styles.row}>
            {Array.from({ length: columns }, (_, column) => cell(first + row * columns + column))}
          </GloveRow>
        ))}
      </View>
      <GloveRow>
        {paged && (
          <GloveButton
            share={0}
            icon="chevron-left"
            label={t('glove.previous')}
            disabled={first === 0}
            onPress={() => setAnchor(first - perPage)}
          />
        )}
        {children}
        {paged && (
          <GloveButton
            share={0}
            icon="chevron-right"
            label={t('glove.next')}
            disabled={first + perPage >= items.length}
            onPress={() => setAnchor(first + perPage)}
          />
        )}
      </GloveRow>
    </>
  )
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: glove.gap },
  row: { flex: 1 },
  // A button's border counts toward its flex basis, so an empty cell needs the same.
  gap: { flex: 1, padding: glove.border },
})
