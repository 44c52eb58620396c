import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { EmptyState, LinkRow, PageList, Pill, Row, OutlinedInput } from '@/components/ui'
import { space } from '@/constants/theme'
import { searchHives } from '@/domain/hives/hiveSearch'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'

interface HiveSearchProps {
  onChoose: (hive: HiveRecord) => void
  /** The hives to list first. */
  isLikely?: (hive: HiveRecord) => boolean
}

export function HiveSearch({ onChoose, isLikely = isActive }: HiveSearchProps): ReactElement {
  const { t } = useTranslation()
  const hiveIndex = useHiveIndex()
  const [typed, setTyped] = useState('')
  const found = searchHives(hiveIndex, typed)
  return (
    <>
      <OutlinedInput
        label={t('hiveChoice.search')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        style={styles.search}
      />
      <PageList
        items={
          typed.trim()
            ? found
            : [...found.filter(isLikely), ...found.filter(hive => !isLikely(hive))]
        }
        keyOf={({ id }) => id}
        renderItem={hive => (
          <LinkRow
            title={hive.data.name}
            detail={hiveIndex.apiaryById.get(hive.data.apiaryId)?.data.name}
            onPress={() => onChoose(hive)}
          >
            {!isActive(hive) && (
              <Row>
                <Pill tone="neutral" label={t(`hive.status.${hive.data.status}`)} />
              </Row>
            )}
          </LinkRow>
        )}
        empty={
          <EmptyState
            icon="magnify"
            title={t('hiveChoice.noMatch')}
            text={t('hiveChoice.noMatchText')}
          />
        }
      />
    </>
  )
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.lg } })
