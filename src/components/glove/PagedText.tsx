import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { fonts, glove } from '@/constants/theme'
import { GloveText } from './GloveText'
import { PageTurners } from './PageTurners'
import { paginate, type Block } from './paginate'
import { wrap } from './textFit'
import { useGloveWidth } from './useGloveWidth'

interface PagedTextProps {
  blocks: readonly Block[]
  /** Buttons that sit between the two page turners. */
  children: ReactNode
}

/** Reading matter of any length, in large type, on a screen that does not scroll. */
export function PagedText({ blocks, children }: PagedTextProps): ReactElement {
  const width = useGloveWidth()
  const [height, setHeight] = useState(6 * glove.target)
  const [wanted, setWanted] = useState(0)
  const pages = paginate(blocks, width, height)
  const page = Math.min(wanted, pages.length - 1)
  return (
    <>
      <View
        style={styles.page}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {pages[page]?.map((block, index) =>
          'node' in block ? (
            <View key={index} style={{ height: Math.min(block.height, height) }}>
              {block.node}
            </View>
          ) : (
            <GloveText
              key={index}
              role={block.heading ? 'heading' : undefined}
              aria-level={block.heading ? 2 : undefined}
              size={block.size}
              color={block.color}
              lines={wrap(block.text, block.size, width).length}
              style={[styles.paragraph, block.plain && styles.plain]}
            >
              {block.text}
            </GloveText>
          ),
        )}
      </View>
      <PageTurners page={page} pageCount={pages.length} onTurn={setWanted}>
        {children}
      </PageTurners>
    </>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: glove.gap },
  // Large system text shrinks back into the page.
  paragraph: { flexShrink: 1 },
  plain: { fontFamily: fonts.medium },
})
