import { router } from 'expo-router'
import { useState, type ReactElement, type ReactNode } from 'react'
import { AppText, Banner, Button, Page, PageScroll, RoundButton } from '@/components/ui'
import { fingerprint } from '@/domain/import/fingerprint'
import { useAttempt } from '@/hooks/useAttempt'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import type { PickedFile } from '@/services/device/pickFile'
import type { ImportPlan } from '@/services/import/importPlan'
import { runImport } from '@/services/import/runImport'
import { dismissNotice, notify } from '@/stores/noticeStore'
import { raiseShield } from '@/stores/shieldStore'
import { Progress } from './Progress'
import type { LongWork } from './useLongWork'

export interface Source {
  file: PickedFile
  /** Of a workbook that has several. */
  sheet?: string | null
  onClose: () => void
}

interface PreviewPageProps {
  source: Source
  unit: 'rows' | 'records'
  planning?: LongWork<ImportPlan>
  /** A question is still open. */
  waiting?: boolean
  children: ReactNode
}

function showApiaries(): void {
  dismissNotice()
  router.dismissTo('/')
}

/** The frame of a preview, with the button that imports it. */
export function PreviewPage({
  source,
  unit,
  planning,
  waiting,
  children,
}: PreviewPageProps): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  const { attempt, busy, failure } = useAttempt()
  const [saved, setSaved] = useState(0)
  const plan = planning?.result
  const fileName = [source.file.name, source.sheet].filter(Boolean).join(' · ')

  async function save(): Promise<void> {
    if (!plan) return
    await runImport(
      session,
      { id: fingerprint(`${fileName} ${source.file.size}`), fileName },
      plan,
      setSaved,
    )
    // A later part of a download brings files for photos that were passed over as having none.
    await session.uploader.sendAgain([...(plan.photoFiles?.keys() ?? [])])
    notify({
      text: t('import.done'),
      action: { label: t('tabs.apiaries'), run: showApiaries },
    })
    raiseShield()
    source.onClose()
  }

  const problem = failure ?? planning?.failure
  const progress = busy ? saved : (planning?.progress ?? null)
  return (
    <Page
      title={t('more.import')}
      parent="/more"
      action={
        !busy && <RoundButton icon="close" label={t('common.cancel')} onPress={source.onClose} />
      }
      footer={
        <>
          {problem && <Banner tone="bad" text={problem} />}
          {waiting && <AppText variant="caption">{t('import.answerFirst')}</AppText>}
          {progress !== null && <Progress share={progress} />}
          <Button
            label={plan ? t(`import.${unit}`, { count: plan.count }) : t('more.import')}
            busy={busy}
            disabled={waiting || !plan?.count || planning?.progress !== null}
            onPress={() => attempt(save)}
          />
        </>
      }
    >
      <PageScroll>
        <AppText variant="sheetTitle">{fileName}</AppText>
        {children}
      </PageScroll>
    </Page>
  )
}
