import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { FormPage, useEditForm } from '@/components/forms'
import { Banner, Button, ConfirmSheet, Page } from '@/components/ui'
import type { NumberedBatch } from '@/domain/harvests/batches'
import type { LabelFacts } from '@/domain/labels/facts'
import {
  draftOf,
  labelFormSchema,
  type LabelTyped,
  type LabelValues,
} from '@/domain/labels/labelForm'
import { labelSheets } from '@/domain/labels/labelSheets'
import { layOutLabel, type LabelLayout } from '@/domain/labels/layout'
import { awaitsPublishing } from '@/domain/labels/published'
import { labelText, type LabelDraft } from '@/domain/labels/wording'
import type { RecordOf } from '@/domain/records/record'
import { useBuyersLink } from '@/hooks/useBuyersLink'
import { usePlan } from '@/hooks/usePlan'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { sharePdf } from '@/services/device/documents'
import { savedLabel } from '@/services/writes/labelWrites'
import { notify } from '@/stores/noticeStore'
import { openUpgrade } from '@/stores/planStore'
import { logError } from '@/services/diagnostics/errorLog'
import { BatchNotices } from '../batches/BatchNotices'
import { ProGate } from '../plans/ProGate'
import { LabelFields } from './LabelFields'
import { LabelPreview } from './LabelPreview'
import { PublishPrompt } from './PublishPrompt'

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
  const [mayBePrinted, setMayBePrinted] = useState(false)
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

  async function print(values: LabelValues): Promise<void> {
    const { copies: _copies, ...typed } = values
    const touched = Object.keys(changesIn(values))
    const label = savedLabel(typed, { batchId: record.id, stored, facts, touched })
    await save([label])
    form.reset(form.getValues())
    if (!url) return
    const title = t('label.fileName', { number: issued?.number })
    const run = { ...values, layout: layoutOf(values), url, title, language: languageOf(values) }
    try {
      await sharePdf(labelSheets(run))
      setMayBePrinted(awaitsPublishing(label.data, facts.producerName))
    } catch (error) {
      logError('printing labels', error)
      notify({ failed: true, text: t('label.printFailed') })
    }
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
      onSubmit={print}
      header={<LabelPreview layout={layout} url={url} />}
      submitLabel={url ? t('label.print') : undefined}
    >
      <BatchNotices batch={{ record, issued }} />
      {!layout.fits && <Banner tone="bad" text={t('invalid.labelOverflow')} />}
      {url && stored && (
        <PublishPrompt
          label={stored}
          keeperName={facts.producerName}
          isAsking={mayBePrinted && !asking}
          onAnswer={() => setMayBePrinted(false)}
        />
      )}
      {!url && caution && <Banner tone="info" text={caution} />}
      <LabelFields
        form={form}
        facts={facts}
        warnsOfWeight={layout.fits && !layout.weightIsInPlace}
      />
      {asking && caution && (
        <ConfirmSheet
          title={t('label.printAnywayTitle')}
          text={caution}
          confirmLabel={t('label.printAnyway')}
          onConfirm={() => print(asking)}
          onClose={() => setAsking(null)}
        />
      )}
    </FormPage>
  )
}
