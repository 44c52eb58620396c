import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Card, Icon } from '@/components/ui'
import { colors, space } from '@/constants/theme'
import type { ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useTranslation } from '@/hooks/useTranslation'
import { useVisitTexts } from './useVisitTexts'

export function NextVisit({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const { bring, lastVisit } = useVisitTexts(apiary.id)
  return (
    <Card tinted onPress={() => router.push(`/apiary/${apiary.id}`)} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="sheetTitle" color={colors.primaryDeep} numberOfLines={3}>
          {t('today.next', { name: apiary.data.name })}
        </AppText>
        {bring ? <AppText>{bring}</AppText> : null}
        <AppText variant="caption">{lastVisit}</AppText>
      </View>
      <Icon name="chevron-right" color={colors.primaryDeep} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: space.md,
    paddingRight: space.xs,
  },
  text: { flex: 1, gap: 2 },
})
