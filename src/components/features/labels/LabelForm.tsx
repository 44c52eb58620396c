import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormPage, useEditForm } from '@/components/forms'
import { Banner, ConfirmSheet } from '@/components/ui'
import type { NumberedBatch } from '@/domain/harvests/batches'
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
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { sharePdf } from '@/services/device/documents'
import { editedRecord, sharedRecord } from '@/services/writes/recordWrites'
import { notify } from '@/stores/noticeStore'
import { ProGate } from '../plans/ProGate'
import { LabelFields } from './LabelFields'
import { LabelPreview } from './LabelPreview'

interface LabelFormProps {
  batch: NumberedBatch
  stored?: RecordOf<'label'>
  start: LabelTyped
}

export function LabelForm({
  batch: { record, issued },
  stored,
  start,
}: LabelFormProps): ReactElement {
  const { t, i18n } = useTranslation()
  const save = useSave()
  const { mayUsePro } = usePlanGate()
  const { url, caution } = useBuyersLink(issued)
  const [asking, setAsking] = useState<LabelValues | null>(null)
  const languageOf = ({ market }: LabelDraft): string => (market === 'us' ? 'en' : i18n.language)

  function layoutOf(label: LabelDraft): LabelLayout {
    const lng = languageOf(label)
    const text = labelText(label, issued?.number ?? null, {
      bestBefore: date => t('label.printedBestBefore', { date, lng }),
      origin: country => t('label.printedOrigin', { country, lng }),
    })
    return layOutLabel(label, text)
  }

  const { form, changesIn } = useEditForm(
    labelFormSchema(label => layoutOf(label).fits),
    start,
  )
  const layout = layoutOf(draftOf({ ...start, ...useWatch({ control: form.control }) }))

  async function print(label: LabelValues): Promise<void> {
    if (!url) return
    const title = t('label.fileName', { number: issued?.number })
    const run = { ...label, layout: layoutOf(label), url, title, language: languageOf(label) }
    await sharePdf(labelSheets(run)).catch(() =>
      notify({ failed: true, text: t('label.printFailed') }),
    )
  }

  async function submit(values: LabelValues): Promise<void> {
    const { copies: _copies, ...label } = values
    const { copies: _changed, ...changes } = changesIn(values)
    await save([
      stored ? editedRecord(stored, changes) : sharedRecord('label', record.id, label, changes),
    ])
    if (url && caution) setAsking(values)
    else await print(values)
  }

  return (
    <FormPage
      title={t('label.studio')}
      parent={`/batch/${record.id}`}
      form={form}
      allows={() => !!stored || mayUsePro()}
      onSubmit={submit}
      submitLabel={url ? t('label.print') : undefined}
    >
      <ProGate feature="harvests" hasRecords={!!stored}>
        <LabelPreview layout={layout} url={url} />
        {!layout.fits && <Banner tone="bad" text={t('invalid.labelOverflow')} />}
        {!url && caution && <Banner tone="info" text={caution} />}
        <LabelFields control={form.control} />
      </ProGate>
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
