import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import {
  GloveButton,
  GloveGrid,
  GloveText,
  PagedText,
  type Block,
  type GloveButtonProps,
} from '@/components/glove'
import { colors, glove, radii, tones } from '@/constants/theme'
import { analysisOf, photosOf } from '@/domain/attachments/photos'
import { visitsNewestFirst, type VisitRecord } from '@/domain/inspection/summary'
import { groupedBy } from '@/domain/lists/grouping'
import { answersOfInspection } from '@/domain/quickLog/entry'
import { dayOf } from '@/domain/time/days'
import { useAnswerWords } from '@/hooks/useAnswerWords'
import { useFormats } from '@/hooks/useFormats'
import { useHiveHistory } from '@/hooks/usePartition'
import { usePhotoFile } from '@/hooks/usePhotoUri'
import { useAge } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { useWorkText } from '@/hooks/useWorkText'
import type { PanelProps } from './panels'
import { PanelTitle } from './PanelTitle'
import { useBrief } from './useBrief'

const DAYS_SHOWN = 5
const TEXT_SIZE = 20
const SHORT_TICK = 36
const LETTERS_A_LINE = 30
const PHOTO_HEIGHT = 258

function VisitPhoto({ id, isUploaded }: { id: string; isUploaded: boolean }): ReactElement | null {
  const { t } = useTranslation()
  const { uri, isLoading } = usePhotoFile(id, 'full', isUploaded)
  if (uri)
    return (
      <Image source={uri} alt={t('quickLog.photo')} contentFit="contain" style={styles.photo} />
    )
  return isLoading ? null : (
    <GloveText size={18} lines={8}>
      {t(isUploaded ? 'photoViewer.notDownloaded' : 'photoViewer.notUploaded')}
    </GloveText>
  )
}

/** The last few days on which the hive was visited, and the day of its newest note. */
function useVisitBlocks(hiveId: string): Block[] {
  const { t } = useTranslation()
  const age = useAge()
  const formats = useFormats()
  const wordsFor = useAnswerWords()
  const workText = useWorkText()
  const { records: history, status } = useHiveHistory(hiveId)
  if (status === 'loading') return []
  const visits = visitsNewestFirst(history)
  if (visits.length === 0) {
    return [
      {
        size: TEXT_SIZE,
        text: t(status === 'ready' ? 'hive.noHistory' : 'failure.unreadableTitle'),
      },
    ]
  }

  function blocksOf(day: string, records: VisitRecord[]): Block[] {
    const seen = records.flatMap(record =>
      record.type === 'inspection'
        ? wordsFor(answersOfInspection(record.data))
            .map(({ text }) => text)
            .join('\u00A0· ')
        : [],
    )
    const done = records.flatMap(record =>
      record.type === 'action' && record.data.kind !== 'note' ? workText.action(record.data) : [],
    )
    const heading = [...new Set([formats.day(day), age(records[0]?.data.at ?? day)])].join(' · ')
    return [
      { heading: true, size: 22, color: colors.primaryDeep, text: heading },
      { size: TEXT_SIZE, text: [...seen, done.join('\u00A0· ')].join('\n') },
      ...records.map(({ data }) => ({ size: TEXT_SIZE, plain: true, text: data.notes ?? '' })),
      ...records
        .flatMap(({ id }) => photosOf(id, history))
        .map(({ id }) => ({
          height: PHOTO_HEIGHT,
          node: <VisitPhoto key={id} id={id} isUploaded={!!analysisOf(id, history)} />,
        })),
    ]
  }

  const noted = visits.find(({ data }) => data.notes)
  return [...groupedBy(visits, ({ data }) => dayOf(data.at))]
    .filter(([, records], index) => index < DAYS_SHOWN || (noted && records.includes(noted)))
    .flatMap(([day, records]) => blocksOf(day, records))
}

/** Two abreast, and then each wordy one with the room that it needs. */
function tickBlocks(ticks: readonly GloveButtonProps[]): Block[] {
  const short = ticks.filter(({ label }) => label.length <= SHORT_TICK)
  const pairs = short.flatMap((_, index) => (index % 2 ? [] : [short.slice(index, index + 2)]))
  return [
    ...pairs.map(pair => ({
      height: glove.target,
      node: <GloveGrid columns={pair.length} buttons={pair.map(tick => ({ ...tick, size: 16 }))} />,
    })),
    ...ticks
      .filter(tick => !short.includes(tick))
      .map(tick => {
        const lines = Math.ceil(tick.label.length / LETTERS_A_LINE) + 1
        return {
          height: glove.target + (lines - 2) * TEXT_SIZE,
          node: <GloveGrid columns={1} buttons={[{ ...tick, size: 16, lines }]} />,
        }
      }),
  ]
}

/** The brief, opened: nothing cut short, and every job at hand. */
export function BriefPanel({ hive, show }: PanelProps): ReactElement {
  const { t } = useTranslation()
  const { warnings, colony, ticks } = useBrief(hive)
  const blocks: Block[] = [
    { size: TEXT_SIZE, color: tones.bad.text, text: warnings.join('\u00A0· ') },
    { size: TEXT_SIZE, text: colony.join('\u00A0· ') },
    ...tickBlocks(ticks),
    ...useVisitBlocks(hive.id),
  ]
  return (
    <>
      <PanelTitle>{hive.data.name}</PanelTitle>
      <PagedText blocks={blocks}>
        <GloveButton filled label={t('common.done')} onPress={() => show('answers')} />
      </PagedText>
    </>
  )
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: radii.card, backgroundColor: colors.fill },
})
