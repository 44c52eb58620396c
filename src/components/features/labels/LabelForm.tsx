import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { FormPage, useEditForm } from '@/components/forms'
import { Banner, Button, ConfirmSheet, Page } from '@/components/ui'
import type { NumberedBatch } from '@/domain/harvests/batches'
import { withoutFacts, type LabelFacts } from '@/domain/labels/facts'
import {
  draftOf,
  labelFormSchema,
  type LabelTyped,
  type LabelValues,
} from '@/domain/labels/labelForm'
import { labelSheets } from '@/domain/labels/labelSheets'
import { layOutLabel, type LabelLayout } from '@/domain/labels/layout'
import { labelText, type LabelDraft } from '@/domain/labels/wording'
import type { RecordOf } from '@/domain/records/record'
import { useBuyersLink } from '@/hooks/useBuyersLink'
import { usePlan } from '@/hooks/usePlan'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { sharePdf } from '@/services/device/documents'
import { editedRecord, sharedRecord } from '@/services/writes/recordWrites'
import { notify } from '@/stores/noticeStore'
import { openUpgrade } from '@/stores/planStore'
import { logError } from '@/services/diagnostics/errorLog'
import { BatchNotices } from '../batches/BatchNotices'
import { ProGate } from '../plans/ProGate'
import { LabelFields } from './LabelFields'
import { LabelPreview } from './LabelPreview'

interface LabelFormProps {
  batch: NumberedBatch
  stored?: RecordOf<'label'>
  start: LabelTyped
  facts: LabelFacts
  lastHarvestOn?: string
}

export function LabelForm({
  batch: { record, issued },
  stored,
  start,
  facts,
  lastHarvestOn,
}: LabelFormProps): ReactElement {
  const { t, language } = useTranslation()
  const save = useSave()
  const hasPro = usePlan() === 'pro'
  const { url, caution } = useBuyersLink(issued)
  const [asking, setAsking] = useState<LabelValues | null>(null)
  const languageOf = ({ market }: LabelDraft): string => (market === 'us' ? 'en' : language)

  function layoutOf(label: LabelDraft): LabelLayout {
    const lng = languageOf(label)
    const text = labelText(label, issued?.number ?? null, {
      bestBefore: date => t('label.printedBestBefore', { date, lng }),
      origin: country => t('label.printedOrigin', { country, lng }),
    })
    return layOutLabel(label, text)
  }

  const { form, changesIn } = useEditForm(
    labelFormSchema(label => layoutOf(label).fits, lastHarvestOn),
    start,
  )
  const layout = layoutOf(draftOf({ ...start, ...useWatch({ control: form.control }) }))

  async function print(label: LabelValues): Promise<void> {
    if (!url) return
    const title = t('label.fileName', { number: issued?.number })
    const run = { ...label, layout: layoutOf(label), url, title, language: languageOf(label) }
    await sharePdf(labelSheets(run)).catch((error: unknown) => {
      logError('printing labels', error)
      notify({ failed: true, text: t('label.printFailed') })
    })
  }

  /** Saving puts the producer and region on the buyers' page. */
  async function publish(values: LabelValues): Promise<void> {
    const { copies: _copies, ...printed } = values
    // Compared with the record and not the form, so that a stored copy of a fact is dropped.
    const label = withoutFacts(printed, facts)
    const changes = changesIn(values)
    const chosen = Object.fromEntries(Object.entries(label).filter(([name]) => name in changes))
    await save([
      stored ? editedRecord(stored, label) : sharedRecord('label', record.id, label, chosen),
    ])
    form.reset(form.getValues())
    await print(values)
  }

  function allows(values: LabelValues): boolean {
    if (url && caution) setAsking(values)
    return !(url && caution)
  }

  const page = { title: t('label.studio'), parent: `/batch/${record.id}` } as const
  if (!stored && !hasPro) {
    const footer = <Button label={t('label.print')} onPress={() => openUpgrade('harvests')} />
    return (
      <Page {...page} footer={footer}>
        <ProGate feature="harvests" />
      </Page>
    )
  }
  return (
    <FormPage
      {...page}
      form={form}
      allows={allows}
      onSubmit={publish}
      header={<LabelPreview layout={layout} url={url} />}
      submitLabel={url ? t('label.print') : undefined}
    >
      <BatchNotices batch={{ record, issued }} />
      {!layout.fits && <Banner tone="bad" text={t('invalid.labelOverflow')} />}
      {!url && caution && <Banner tone="info" text={caution} />}
      <LabelFields form={form} facts={facts} />
      {asking && caution && (
        <ConfirmSheet
          title={t('label.printAnywayTitle')}
          text={caution}
          confirmLabel={t('label.printAnyway')}
          onConfirm={() => publish(asking)}
          onClose={() => setAsking(null)}
        />
      )}
    </FormPage>
  )
}
