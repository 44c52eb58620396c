import { Fragment, type ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { ChoiceEntry, DecimalEntry, TextEntry } from '@/components/forms'
import { Options } from '@/components/ui'
import { unitSymbol } from '@/domain/display/units'
import { readClock } from '@/domain/inspection/clock'
import { queenYearField } from '@/domain/records/hive'
import { FEEDS } from '@/domain/records/work'
import { quantityOf } from '@/domain/work/actions'
import { DETAILS, type Detail } from '@/domain/work/kinds'
import { arrivedFrom } from '@/domain/work/workForm'
import { useTranslation } from '@/hooks/useTranslation'
import { useWorkText } from '@/hooks/useWorkText'
import { apiaryOptions } from '../apiaries/apiaryOptions'
import { MitesEntry } from '../inspections/MitesEntry'
import { OtherHiveFields } from './OtherHiveFields'
import type { WorkFieldsProps } from './workFields'

function FeedFields({ form: { control }, source }: WorkFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { value: feed, onChange } = useController({ control, name: 'feed' }).field
  const unit = unitSymbol(quantityOf({ kind: 'fed', feed }) ?? 'weight', source.units)
  return (
    <>
      <Options
        label={t('work.feedKind')}
        options={FEEDS.map(value => ({ value, label: t(`work.feed.${value}`) }))}
        value={feed}
        onChange={onChange}
      />
      {feed && (
        <DecimalEntry key={feed} control={control} name={feed} label={t('work.amount', { unit })} />
      )}
    </>
  )
}

function QueenFields({ form: { control } }: WorkFieldsProps): ReactElement {
  const { t } = useTranslation()
  const text = useWorkText()
  const year = queenYearField.safeParse(Number(useWatch({ control, name: 'queenYear' }))).data
  return (
    <>
      <TextEntry
        control={control}
        name="queenYear"
        label={t('hive.queenYear')}
        help={year ? text.queen(year) : undefined}
        inputMode="numeric"
      />
      <TextEntry control={control} name="queenSource" label={t('work.queenSource')} />
    </>
  )
}

function RouteFields({ form: { control }, source }: WorkFieldsProps): ReactElement {
  const { t } = useTranslation()
  const [day, time, from, to] = useWatch({
    control,
    name: ['day', 'time', 'fromApiaryId', 'toApiaryId'],
  })
  const isFirst = !arrivedFrom(source, Date.parse(`${day}T${readClock(time) ?? '23:59'}:59`))
  return (
    <>
      {isFirst && (
        <ChoiceEntry
          control={control}
          name="fromApiaryId"
          label={t('work.fromApiary')}
          options={apiaryOptions(source.hiveIndex, from)}
        />
      )}
      <ChoiceEntry
        control={control}
        name="toApiaryId"
        label={t('work.toApiary')}
        options={apiaryOptions(source.hiveIndex, to)}
      />
    </>
  )
}

/** The fields that the chosen kind of work holds. */
export function DetailFields(props: WorkFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { control } = props.form
  const kind = useWatch({ control, name: 'kind' })
  const unit = unitSymbol('weight', props.source.units)
  const fields: Record<Detail, ReactElement> = {
    feed: <FeedFields {...props} />,
    boxes: <TextEntry control={control} name="boxes" label={t('hive.count')} inputMode="numeric" />,
    weight: (
      <DecimalEntry control={control} name="weight" label={t('reports.column.weight', { unit })} />
    ),
    queen: <QueenFields {...props} />,
    otherHive: <OtherHiveFields {...props} />,
    mites: <MitesEntry form={props.form} />,
    route: <RouteFields {...props} />,
    cause: (
      <TextEntry
        control={control}
        name="cause"
        label={t('work.cause')}
        help={t('work.causeHelp')}
      />
    ),
  }
  return (
    <>{kind && DETAILS[kind].map(detail => <Fragment key={detail}>{fields[detail]}</Fragment>)}</>
  )
}
