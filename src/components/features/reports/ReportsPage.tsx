import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { ChoiceEntry, DayEntry, FormScroll, useSchemaForm } from '@/components/forms'
import { AppText, Banner, Button, Page } from '@/components/ui'
import { addDays } from '@/domain/time/days'
import { reportRequestSchema } from '@/domain/reports/request'
import { useReportExport } from '@/hooks/useReportExport'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { Progress } from '../import/Progress'
import { GapsSheet } from './GapsSheet'
import { ScopeFields } from './ScopeFields'

const { kind, format } = reportRequestSchema.shape
const ALL_HIVES = { apiaryId: '', hiveId: '' }

export function ReportsPage(): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const { stage, start, share, cancel } = useReportExport()
  const form = useSchemaForm(reportRequestSchema, {
    kind: 'inspections',
    ...ALL_HIVES,
    from: addDays(today, -365),
    to: today,
    format: 'pdf',
  })
  const { control, handleSubmit } = form
  const chosen = useWatch({ control, name: 'kind' })
  const isOfHives = chosen !== 'sales'
  const footer = (
    <>
      {stage.name === 'stopped' && <Banner tone="bad" text={stage.reason} />}
      {stage.name === 'working' && <Progress share={stage.progress} />}
      <Button
        label={t('reports.export')}
        busy={stage.name === 'working'}
        onPress={handleSubmit(request => start(isOfHives ? request : { ...request, ...ALL_HIVES }))}
      />
    </>
  )
  return (
    <Page white title={t('more.reports')} parent="/more" footer={footer}>
      <FormScroll>
        <ChoiceEntry
          control={control}
          name="kind"
          label={t('reports.report')}
          options={kind.options.map(value => ({ value, label: t(`reports.kind.${value}`) }))}
        />
        {isOfHives && <ScopeFields form={form} />}
        <DayEntry control={control} name="from" label={t('reports.from')} />
        <DayEntry control={control} name="to" label={t('reports.to')} />
        <ChoiceEntry
          control={control}
          name="format"
          label={t('reports.format')}
          options={format.options.map(value => ({ value, label: value.toUpperCase() }))}
        />
        {chosen === 'register' && <AppText variant="caption">{t('reports.registerNote')}</AppText>}
      </FormScroll>
      {stage.name === 'gaps' && (
        <GapsSheet gaps={stage.report.gaps} onExport={() => share(stage.report)} onClose={cancel} />
      )}
    </Page>
  )
}
