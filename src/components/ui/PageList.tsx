import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/constants/theme'

interface PageListProps<T> {
  items: readonly T[]
  keyOf: (item: T) => string
  /** Rows are recycled, so they hold no state of their own. */
  renderItem: (item: T) => ReactElement
  header?: ReactNode
  footer?: ReactElement
  empty?: ReactElement
  /** A copy of the heading that a row opens with, to stay at the top until the next. */
  pinnedOf?: (item: T) => ReactElement | undefined
}

// A phone's default. A browser's is twice this, which slows every list's opening.
const DRAW_DISTANCE = 250
// Each batch of rows costs a layout, and the default batch is two.
const A_SCREENFUL_AT_ONCE = { initialDrawBatchSize: 12 }
const KEEP_AT_TOP = { disabled: true }

export function PageList<T>(props: PageListProps<T>): ReactElement {
  const { items, keyOf, renderItem, header, footer, empty, pinnedOf } = props
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, target }) =>
        target === 'StickyHeader' ? (
          <View aria-hidden style={styles.pinned}>
            {pinnedOf?.(item)}
          </View>
        ) : (
          <View style={styles.row}>{renderItem(item)}</View>
        )
      }
      stickyHeaderIndices={pinnedOf && items.flatMap((item, at) => (pinnedOf(item) ? at : []))}
      ListHeaderComponent={
        header ? <View style={[styles.row, styles.header]}>{header}</View> : null
      }
      ListFooterComponent={footer && <View style={styles.row}>{footer}</View>}
      ListEmptyComponent={empty}
      // Otherwise a new first row would appear above the top, out of sight.
      maintainVisibleContentPosition={KEEP_AT_TOP}
      drawDistance={DRAW_DISTANCE}
      overrideProps={A_SCREENFUL_AT_ONCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    />
  )
}

const styles = StyleSheet.create({
  body: { paddingVertical: space.sm },
  row: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  pinned: { paddingHorizontal: space.lg, backgroundColor: colors.page },
  header: { gap: space.sm },
})
