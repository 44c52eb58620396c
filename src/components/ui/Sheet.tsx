import type { ReactElement, ReactNode } from 'react'
import { Modal, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radii, sizes, space } from '@/constants/theme'
import { useTranslation } from '@/hooks/useTranslation'
import { KeyboardAvoidingView } from '@/lib/keyboard'
import { AppText } from './AppText'
import { RoundButton } from './RoundButton'
import { Row } from './Row'
import { Pressable } from './Pressable'

interface SheetProps {
  title: string
  onClose: () => void
  /** Stays in view below the content, however long that is. */
  footer?: ReactNode
  children: ReactNode
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={onClose} />
        <View style={[styles.sheet, { paddingBottom: bottom + space.lg }]}>
          <Row spread>
            <AppText role="heading" variant="sheetTitle" style={styles.outside}>
              {title}
            </AppText>
            <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          {footer}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    width: '100%',
    maxWidth: sizes.widestPage,
    // On a small phone this cuts a long list in mid-row, which shows that it scrolls.
    maxHeight: '84%',
    alignSelf: 'center',
    padding: space.lg,
    gap: space.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  content: { gap: space.sm },
})
