import { useIsFocused, type Href } from 'expo-router'
import { use, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, sizes, space } from '@/constants/theme'
import { SessionContext } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { AppText } from './AppText'
import { NoticeBar } from './NoticeBar'
import { RoundButton } from './RoundButton'

export interface PageProps {
  title: string
  /** "tab" and "root" have a large title and no way back; a tab also sits above the tab bar. */
  kind?: 'stack' | 'tab' | 'root'
  /** Where "back" leads when nothing is behind this screen. */
  parent?: Href
  /** For a screen whose steps are not routes. */
  onBack?: () => void
  /** A `RoundButton` at the header's right. */
  action?: ReactNode
  /** Another, to its left. */
  secondAction?: ReactNode
  /** Stays at the bottom. */
  footer?: ReactNode
  white?: boolean
  children: ReactNode
}

function FocusedNotice(): ReactElement | null {
  // A notice follows its save through the session, which an unknown address lies outside.
  const inSession = use(SessionContext) !== null
  return useIsFocused() && inSession ? <NoticeBar /> : null
}

/** The frame of every screen. Its child is a `PageScroll` or a `PageList`. */
export function Page(props: PageProps): ReactElement {
  const { title, kind = 'stack', parent, onBack, footer, white, children } = props
  const { action, secondAction } = props
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  const stacked = kind === 'stack'
  const insets = { paddingTop: top, paddingBottom: kind === 'tab' ? 0 : bottom }
  return (
    <View style={[styles.page, white && styles.white, insets]}>
      <View style={styles.column}>
        <View style={styles.header}>
          {stacked && (
            <RoundButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={onBack ?? (() => goBack(parent))}
            />
          )}
          {stacked && secondAction ? <View style={styles.counterweight} /> : null}
          <AppText
            role="heading"
            variant={stacked ? 'title' : 'pageTitle'}
            numberOfLines={2}
            style={[styles.title, stacked && styles.centred]}
          >
            {title}
          </AppText>
          <View style={styles.action}>
            {secondAction}
            {action}
          </View>
        </View>
        <View style={styles.body}>{children}</View>
        <FocusedNotice />
        {footer ? <View style={[styles.footer, !white && styles.ruled]}>{footer}</View> : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  white: { backgroundColor: colors.white },
  column: { flex: 1, width: '100%', maxWidth: sizes.widestPage, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // Centres the title, and gives way before a long one wraps.
  counterweight: { width: sizes.touch + space.sm, marginRight: -space.md, flexShrink: 1e6 },
  centred: { textAlign: 'center' },
  action: { minWidth: sizes.touch, minHeight: sizes.touch, flexDirection: 'row', gap: space.sm },
  body: { flex: 1 },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  ruled: { borderTopWidth: 1, borderColor: colors.border, paddingTop: space.sm - 1 },
})
