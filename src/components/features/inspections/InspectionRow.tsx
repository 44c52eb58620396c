import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AppText, Icon, Row } from '@/components/ui'
import { colors, tones } from '@/constants/theme'
import { photosOf } from '@/domain/attachments/photos'
import { standingFlags } from '@/domain/inspection/flags'
import { healthScore, mitesPer100 } from '@/domain/inspection/score'
import { queenFinding, type Inspection } from '@/domain/records/inspection'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import { dayOf } from '@/domain/time/days'
import { useFormats } from '@/hooks/useFormats'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { columns, TimelineLine } from '../hives/TimelineLine'
import { PhotoStrip } from '../photos/PhotoStrip'
import { FlagPills } from '../scores/FlagPills'
import { ScoreChip } from '../scores/ScoreChip'
import { InspectionWeather } from '../weather/InspectionWeather'

const QUEEN_MARKS = {
  seen: { name: 'crown', color: colors.ink },
  eggs_only: { name: 'egg-outline', color: colors.ink },
  not_seen: { name: 'eye-off-outline', color: colors.amber },
  unsure: { name: 'help', color: colors.amber },
  queenless: { name: 'close-thick', color: tones.bad.text },
} as const

function cell(label: string, content: ReactElement | string | null): ReactElement {
  if (content === null) {
    return (
      <View aria-hidden style={columns.cell}>
        <AppText color={colors.outline}>·</AppText>
      </View>
    )
  }
  return (
    <View accessible role="img" aria-label={label} style={columns.cell}>
      {typeof content === 'string' ? (
        <AppText variant={content.length > 3 ? 'caption' : 'body'} color={colors.ink}>
          {content}
        </AppText>
      ) : (
        content
      )}
    </View>
  )
}

function Cells({ data }: { data: Inspection }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const queen = queenFinding(data)
  const score = healthScore(data)
  const mites = mitesPer100(data)
  function figure(name: string, value?: number | null): ReactElement {
    const text = value == null ? null : formats.number(value)
    return cell(`${name} ${text}`, text)
  }
  return (
    <View style={columns.cells}>
      <View style={columns.cell}>{score !== null && <ScoreChip size="small" score={score} />}</View>
      {cell(
        queen ? t(`queenStatus.${queen}`) : '',
        queen && <Icon size={18} {...QUEEN_MARKS[queen]} />,
      )}
      {figure(t('rating.temperament.name'), data.temperament)}
      {figure(t('rating.strength.name'), data.strength)}
      {figure(t('inspection.step.broodFrames'), data.broodFrames)}
      {cell(
        t('mites.per100', { value: formats.number(mites ?? 0, 2) }),
        mites === null ? null : `${formats.number(mites, mites < 10 ? 1 : 0)}%`,
      )}
    </View>
  )
}

interface InspectionRowProps {
  record: RecordOf<'inspection'>
  history: readonly AnyRecord[]
}

export function InspectionRow({ record, history }: InspectionRowProps): ReactElement {
  const { data } = record
  const flags = standingFlags([data])
  const isLatest = useHiveSummary(data.hiveId)?.inspectedAt === data.at
  return (
    <TimelineLine
      record={record}
      day={dayOf(data.at)}
      onPress={() => router.push(`/hive/${data.hiveId}/inspection/${record.id}`)}
      head={<Cells data={data} />}
      notes={data.notes}
      attached={
        photosOf(record.id, history).length > 0 && (
          <PhotoStrip ownerId={record.id} history={history} />
        )
      }
    >
      {flags.length > 0 && (
        <Row>
          <FlagPills flags={flags} />
        </Row>
      )}
      {isLatest && <InspectionWeather inspection={record} history={history} />}
    </TimelineLine>
  )
}
