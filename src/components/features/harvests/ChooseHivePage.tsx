import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { TextInput } from 'react-native-paper'
import { EmptyState, LinkRow, Page, PageList, Pill, Row } from '@/components/ui'
import { colors, radii, space } from '@/constants/theme'
import { searchHives } from '@/domain/harvests/hiveSearch'
import { isActive } from '@/domain/yards'
import { useYards } from '@/hooks/useLogbook'

export function ChooseHivePage(): ReactElement {
  const { t } = useTranslation()
  const yards = useYards()
  const [typed, setTyped] = useState('')
  return (
    <Page title={t('harvest.chooseHive')} parent="/harvests">
      <TextInput
        mode="outlined"
        label={t('harvest.search')}
        aria-label={t('harvest.search')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        outlineColor={colors.border}
        outlineStyle={styles.outline}
        style={styles.search}
      />
      <PageList
        items={searchHives(yards, typed)}
        keyOf={({ id }) => id}
        renderItem={hive => (
          <LinkRow
            title={hive.data.name}
            detail={yards.apiaryById.get(hive.data.apiaryId)?.data.name}
            onPress={() => router.replace(`/hive/${hive.id}/harvest/new`)}
          >
            {!isActive(hive) && (
              <Row>
                <Pill tone="neutral" label={t(`hive.status.${hive.data.status}`)} />
              </Row>
            )}
          </LinkRow>
        )}
        empty={
          <EmptyState icon="magnify" title={t('harvest.noMatch')} text={t('harvest.noMatchText')} />
        }
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg },
  outline: { borderRadius: radii.card },
})
