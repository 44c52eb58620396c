import { Image } from 'expo-image'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText, Button } from '@/components/ui'
import { colors, radii, space } from '@/constants/theme'
import { useTranslation } from '@/hooks/useTranslation'
import { KeyboardAwareScrollView } from '@/lib/keyboard'
import type { Entrance } from '@/services/api/auth'
import { LeftoverNotice } from '../account/LeftoverNotice'
import { DemoButton } from '../demo/DemoButton'
import { CredentialsForm } from './CredentialsForm'
import { LanguagePicker } from './LanguagePicker'

const MARK = 64
// Keeps the button under the password above the keyboard.
const CLEARANCE = 110

function openReset(email: string): void {
  router.push({ pathname: '/forgot-password', params: email ? { email } : {} })
}

export function EntrancePage({ entrance }: { entrance: Entrance }): ReactElement {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  const isNew = entrance === 'sign-up'
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <KeyboardAwareScrollView
        bottomOffset={CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scroll}
      >
        <View style={styles.language}>
          <LanguagePicker />
        </View>
        <View style={styles.column}>
          <View style={styles.brand}>
            <Image
              source={require('../../../../public/icon-512.png')}
              accessibilityLabel=""
              style={styles.mark}
            />
            <AppText role="heading" variant="pageTitle" style={styles.centred}>
              {t(isNew ? 'auth.signUpTitle' : 'appName')}
            </AppText>
            <AppText color={colors.muted} style={styles.centred}>
              {t(isNew ? 'auth.signUpIntro' : 'auth.tagline')}
            </AppText>
          </View>
          <CredentialsForm entrance={entrance} onForgot={isNew ? undefined : openReset} />
          <Button
            look="secondary"
            label={t(isNew ? 'auth.haveAccount' : 'auth.newHere')}
            onPress={() => router.replace(isNew ? '/sign-in' : '/sign-up')}
          />
          <DemoButton />
          <LeftoverNotice />
        </View>
      </KeyboardAwareScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
  scroll: { flexGrow: 1, paddingVertical: space.sm },
  language: { alignSelf: 'flex-end', marginHorizontal: space.lg },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
  },
  brand: { alignItems: 'center', gap: space.sm },
  mark: { width: MARK, height: MARK, borderRadius: radii.notice },
  centred: { textAlign: 'center' },
})
