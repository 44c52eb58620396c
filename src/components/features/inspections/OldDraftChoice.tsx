import type { ReactElement } from 'react'
import { Banner, Page, PageScroll } from '@/components/ui'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { dayField } from '@/domain/records/fields'
import { dayOf } from '@/domain/time/days'
import { useFormats } from '@/hooks/useFormats'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { forgetPhotoFile } from '@/services/attachments/photoCache'
import type { OpenDraft } from '@/stores/inspectionDraft'
import { OldDraftButtons } from '../quickLog/OldDraftButtons'

interface OldDraftChoiceProps {
  hive: HiveRecord
  opened: OpenDraft
  onKept: () => void
  onDiscarded: () => void
}

/** Asked before the form shows, so that today's visit is never entered under an old date. */
export function OldDraftChoice({
  hive,
  opened,
  onKept,
  onDiscarded,
}: OldDraftChoiceProps): ReactElement {
  const { t } = useTranslation()
  const { photos } = useSession()
  const { typed, startedAt } = opened.draft
  const day = useFormats().day(dayField.safeParse(typed.day).data ?? dayOf(startedAt))

  async function discard(): Promise<void> {
    await opened.close('discarded')
    await Promise.all(typed.photos.map(({ id }) => forgetPhotoFile(photos, id)))
    onDiscarded()
  }

  return (
    <Page white title={t('inspection.of', { hive: hive.data.name })} parent={`/hive/${hive.id}`}>
      <PageScroll>
        <Banner tone="warning" text={t('quickLog.oldDraft', { day })} />
        <OldDraftButtons
          keepLabel={t('quickLog.finishUnder', { day })}
          onKeep={onKept}
          onDiscard={discard}
        />
      </PageScroll>
    </Page>
  )
}
