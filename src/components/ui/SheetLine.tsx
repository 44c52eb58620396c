import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { colors, sizes, space } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Sheet } from './Sheet'
import { Pressable } from './Pressable'

interface SheetLineProps {
  icon: IconName
  text: string
  /** Of the sheet. */
  title: string
  children: ReactNode
}

/** A quiet line that opens the whole of its matter in a sheet. */
export function SheetLine({ icon, text, title, children }: SheetLineProps): ReactElement {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}: ${text}`}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.line, pressed && styles.pressed]}
      >
        <Icon name={icon} size={20} color={colors.primary} />
        <AppText variant="caption" color={colors.ink} numberOfLines={3} style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-right" size={18} color={colors.outline} style={styles.chevron} />
      </Pressable>
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touch,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  pressed: { opacity: 0.6 },
  text: { flexShrink: 1 },
  chevron: { marginLeft: -space.xs },
})
