import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText, Card } from '@/components/ui'
import { colors, space } from '@/constants/theme'
import type { ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useVisitTexts } from './useVisitTexts'

export function NextVisit({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const { bring, lastVisit } = useVisitTexts(apiary.id)
  return (
    <Card tinted onPress={() => router.push(`/apiary/${apiary.id}`)} style={styles.card}>
      <AppText variant="sheetTitle" color={colors.primaryDeep} numberOfLines={3}>
        {t('today.next', { name: apiary.data.name })}
      </AppText>
      {bring ? <AppText>{bring}</AppText> : null}
      <AppText variant="caption">{lastVisit}</AppText>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { padding: space.md, gap: 2 } })
