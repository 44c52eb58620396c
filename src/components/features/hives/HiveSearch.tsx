import { useDeferredValue, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { LinkRow, NothingYet, PageList, Pill, Row, OutlinedInput } from '@/components/ui'
import { space } from '@/constants/theme'
import { searchHives } from '@/domain/hives/hiveSearch'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'

type OnChoose = (hive: HiveRecord) => void

interface SearchFieldProps {
  /** Shown in place of the label, where the page's title does its job. */
  placeholder?: string
  children: (typed: string) => ReactElement
}

/** Its results follow what is typed, and never hold up a keystroke. */
export function SearchField({ placeholder, children }: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const [typed, setTyped] = useState('')
  const settled = useDeferredValue(typed)
  return (
    <>
      <OutlinedInput
        label={placeholder ? '' : t('hiveChoice.search')}
        aria-label={t('hiveChoice.search')}
        placeholder={placeholder}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.search}
      />
      {children(settled)}
    </>
  )
}

export function HiveMatch(props: { hive: HiveRecord; onChoose: OnChoose }): ReactElement {
  const { hive, onChoose } = props
  const { t } = useTranslation()
  const apiary = useHiveIndex().apiaryById.get(hive.data.apiaryId)
  return (
    <LinkRow title={hive.data.name} detail={apiary?.data.name} onPress={() => onChoose(hive)}>
      {!isActive(hive) && (
        <Row>
          <Pill tone="neutral" label={t(`hive.status.${hive.data.status}`)} />
        </Row>
      )}
    </LinkRow>
  )
}

interface HiveSearchProps {
  onChoose: OnChoose
  /** The hives to list first. */
  isLikely?: (hive: HiveRecord) => boolean
}

function HiveMatches(props: HiveSearchProps & { typed: string }): ReactElement {
  const { typed, onChoose, isLikely = isActive } = props
  const { t } = useTranslation()
  const found = searchHives(useHiveIndex(), typed)
  return (
    <PageList
      items={
        typed.trim() ? found : [...found.filter(isLikely), ...found.filter(hive => !isLikely(hive))]
      }
      keyOf={({ id }) => id}
      renderItem={hive => <HiveMatch hive={hive} onChoose={onChoose} />}
      empty={
        <NothingYet
          icon="magnify"
          title={t('hiveChoice.noMatch')}
          text={t('hiveChoice.noMatchText')}
        />
      }
    />
  )
}

export function HiveSearch(props: HiveSearchProps): ReactElement {
  return <SearchField>{typed => <HiveMatches {...props} typed={typed} />}</SearchField>
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.lg } })
