import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { colors, glove, radii, space } from '@/constants/theme'
import { useLogbook } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { syncStateOfSave, type Receipt } from '@/services/logbook/logbookState'
import { useNoticeStore } from '@/stores/noticeStore'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Pressable } from './Pressable'

function SaveProgress({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation()
  const syncState = useLogbook(state => syncStateOfSave(state, receipt))
  return (
    <AppText variant="title" color={colors.white}>
      {t(`saveState.${syncState}`)}
    </AppText>
  )
}

/** The toast. It takes room in the layout and does not float, so it never covers a control. */
export function NoticeBar(): ReactElement | null {
  const { t } = useTranslation()
  const notice = useNoticeStore(state => state.notice)
  useEffect(() => {
    const words = [notice?.receipt && t('saveState.local'), notice?.text].filter(Boolean).join('. ')
    if (words) AccessibilityInfo.announceForAccessibility(words)
  }, [notice, t])
  if (!notice) return null

  const { receipt, text, failed, action } = notice
  return (
    <View style={styles.bar}>
      <View style={styles.square}>
        <Icon
          name={failed ? 'alert-circle-outline' : 'check-circle-outline'}
          size={20}
          color={failed ? colors.onSlateBad : colors.onSlateGood}
        />
      </View>
      <View role="status" style={styles.words}>
        {receipt && <SaveProgress receipt={receipt} />}
        {text ? <AppText color={colors.white}>{text}</AppText> : null}
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={action.run}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <AppText variant="title">{action.label}</AppText>
        </Pressable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    padding: space.sm,
    borderRadius: radii.notice,
    backgroundColor: colors.slate,
  },
  square: { padding: space.sm, borderRadius: radii.card, backgroundColor: colors.onSlateTint },
  words: { flex: 1 },
  action: {
    minWidth: glove.target,
    minHeight: glove.target,
    paddingHorizontal: space.lg,
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  pressed: { backgroundColor: colors.border },
})
