import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Pressable } from '@/components/ui'
import { colors, fonts, sizes, space } from '@/constants/theme'
import { useFormats } from '@/hooks/useFormats'
import type { StoredRecord } from '@/services/logbook/logbookState'
import { SyncedTick, UnsyncedPill } from '../sync/SyncBadge'

interface TimelineLineProps {
  record: StoredRecord
  day: string
  onPress: () => void
  /** Beside the date: a title, or an inspection's columns. */
  head: string | ReactElement
  /** After a title, on its line if there is room. */
  details?: string
  notes?: string | null
  children?: ReactNode
  /** Photos and links: buttons of their own, which cannot lie inside the line's. */
  attached?: ReactNode
}

/** One line of a hive's record card. */
export function TimelineLine(props: TimelineLineProps): ReactElement {
  const { record, day, onPress, head, details, notes, children, attached } = props
  const formats = useFormats()
  return (
    <>
      <Pressable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [columns.line, pressed && styles.pressed]}
      >
        <AppText variant="caption" style={columns.day}>
          {formats.dayOfYear(day)}
        </AppText>
        <View style={styles.body}>
          {typeof head === 'string' ? (
            <View style={styles.words}>
              <AppText style={styles.title}>{head}</AppText>
              {details ? <AppText variant="caption">{details}</AppText> : null}
            </View>
          ) : (
            head
          )}
          {notes ? (
            <AppText variant="caption" color={colors.ink} numberOfLines={4}>
              {notes}
            </AppText>
          ) : null}
          {children}
          <UnsyncedPill record={record} />
        </View>
        <View style={columns.tick}>
          <SyncedTick record={record} />
        </View>
      </Pressable>
      {attached ? <View style={styles.attached}>{attached}</View> : null}
    </>
  )
}

const DAY_WIDTH = 58

/** Shared with each season's heading, so that the two line up. */
export const columns = StyleSheet.create({
  line: {
    flexDirection: 'row',
    minHeight: sizes.touch,
    paddingVertical: 10,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  day: { width: DAY_WIDTH, lineHeight: 24 },
  cells: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  cell: { flex: 1, alignItems: 'center' },
  tick: { width: 18, height: 24, justifyContent: 'center' },
})

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.fill },
  body: { flex: 1, gap: space.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  title: { fontFamily: fonts.medium, lineHeight: 24 },
  attached: { marginLeft: space.md + DAY_WIDTH, marginRight: space.md, paddingBottom: space.sm },
})
