import { Image } from 'expo-image'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FormScroll } from '@/components/forms'
import { AppText, Button, Page } from '@/components/ui'
import { colors, radii, sizes } from '@/constants/theme'
import type { Entrance } from '@/services/api/auth'
import { DemoButton } from '../demo/DemoButton'
import { CredentialsForm } from './CredentialsForm'
import { LeftoverNotice } from '../account/LeftoverNotice'

function openReset(email: string): void {
  router.push({ pathname: '/forgot-password', params: email ? { email } : {} })
}

export function EntrancePage({ entrance }: { entrance: Entrance }): ReactElement {
  const { t } = useTranslation()
  const isNew = entrance === 'sign-up'
  return (
    <Page
      kind="root"
      white
      title={t(isNew ? 'auth.signUpTitle' : 'appName')}
      action={
        <Image
          source={require('../../../../assets/icon.png')}
          accessibilityLabel=""
          style={styles.mark}
        />
      }
    >
      <FormScroll>
        <AppText color={colors.muted}>{t(isNew ? 'auth.signUpIntro' : 'auth.tagline')}</AppText>
        <CredentialsForm entrance={entrance} onForgot={isNew ? undefined : openReset} />
        <Button
          look="secondary"
          label={t(isNew ? 'auth.haveAccount' : 'auth.newHere')}
          onPress={() => router.replace(isNew ? '/sign-in' : '/sign-up')}
        />
        <DemoButton />
        <LeftoverNotice />
      </FormScroll>
    </Page>
  )
}

const styles = StyleSheet.create({
  mark: { width: sizes.touch, height: sizes.touch, borderRadius: radii.card },
})
