import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText, Button, EmptyState, Page, PageList } from '@/components/ui'
import { colors, space } from '@/constants/theme'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { searchHives } from '@/domain/hives/hiveSearch'
import { searchWords, type Note } from '@/domain/search/notes'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useNoteSearch } from '@/hooks/useNoteSearch'
import { useTranslation } from '@/hooks/useTranslation'
import { HiveMatch, SearchField } from '../hives/HiveSearch'
import { IfComplete } from '../sync/IfComplete'
import { IncompleteNotice } from '../sync/IncompleteNotice'
import { NoteMatch } from './NoteMatch'

const NOTES_PER_TAP = 50
const HIVES_ABOVE_NOTES = 3
const MORE_HIVES = { type: 'moreHives', id: 'moreHives' } as const
const STATUS_TEXTS = {
  searching: 'search.searching',
  done: 'search.found',
  cut: 'search.newest',
  failed: 'search.failed',
} as const

const openHive = ({ id }: HiveRecord): void => router.push(`/hive/${id}`)

function Results({ typed }: { typed: string }): ReactElement {
  const { t } = useTranslation()
  const atFirst = { typed, notes: NOTES_PER_TAP, allHives: false }
  const [asked, setAsked] = useState(atFirst)
  const wanted = asked.typed === typed ? asked : atFirst
  const hives = searchHives(useHiveIndex(), typed)
  const { notes = [], status } = useNoteSearch(typed, wanted.notes) ?? {}
  const words = searchWords(typed)
  const hidesHives = notes.length > 0 && hives.length > HIVES_ABOVE_NOTES + 1 && !wanted.allHives

  function renderItem(item: HiveRecord | Note | typeof MORE_HIVES): ReactElement {
    if (item.type === 'hive') return <HiveMatch hive={item} onChoose={openHive} />
    if (item.type !== 'moreHives') return <NoteMatch note={item} words={words} />
    return (
      <Button
        look="link"
        label={`${t('health.clear')} (${hives.length})`}
        onPress={() => setAsked({ ...wanted, allHives: true })}
      />
    )
  }

  return (
    <>
      <AppText
        aria-live="polite"
        variant="caption"
        color={status === 'failed' ? colors.error : undefined}
        style={styles.status}
      >
        {t(status ? STATUS_TEXTS[status] : 'search.hint', { total: notes.length })}
      </AppText>
      <PageList
        items={[
          ...(hidesHives ? [...hives.slice(0, HIVES_ABOVE_NOTES), MORE_HIVES] : hives),
          ...notes,
        ]}
        keyOf={({ type, id }) => `${type}/${id}`}
        renderItem={renderItem}
        header={<IncompleteNotice />}
        footer={
          status === 'cut' ? (
            <Button
              look="link"
              label={t('health.showMore')}
              onPress={() => setAsked({ ...wanted, notes: wanted.notes + NOTES_PER_TAP })}
            />
          ) : undefined
        }
        empty={
          status === 'done' ? (
            <IfComplete>
              <EmptyState icon="magnify" title={t('search.none')} text={t('search.noneText')} />
            </IfComplete>
          ) : undefined
        }
      />
    </>
  )
}

export function SearchPage(): ReactElement {
  const { t } = useTranslation()
  return (
    <Page title={t('search.title')}>
      <SearchField placeholder={t('search.placeholder')}>
        {typed => <Results typed={typed} />}
      </SearchField>
    </Page>
  )
}

const styles = StyleSheet.create({ status: { marginHorizontal: space.lg, marginTop: space.sm } })
