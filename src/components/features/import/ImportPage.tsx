import { useEffect, useState, type ReactElement } from 'react'
import { Banner, Button, EmptyState, Page, PageScroll } from '@/components/ui'
import { FILE_BYTES_LIMIT, RejectedFile, requireSize, ROW_LIMIT } from '@/domain/import/limits'
import { useAttempt } from '@/hooks/useAttempt'
import { useFormats } from '@/hooks/useFormats'
import { useLogbook } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { logged } from '@/services/diagnostics/errorLog'
import { pickFile, type PickedFile } from '@/services/device/pickFile'
import { loadOwnWords, openFile, type Download, type Spreadsheet } from '@/services/import/openFile'
import { dismissNotice } from '@/stores/noticeStore'
import { IncompleteNotice } from '../sync/IncompleteNotice'
import { DownloadPreview } from './DownloadPreview'
import { PastImports } from './PastImports'
import { Progress } from './Progress'
import { SpreadsheetPreview } from './SpreadsheetPreview'

interface Opened {
  file: PickedFile
  content: Spreadsheet | Download
  encoding: string
}

export function ImportPage(): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { attempt, busy, failure } = useAttempt()
  // Until all records are here, there is no telling what a file would add.
  const isComplete = useLogbook(state => state.isComplete)
  const [opened, setOpened] = useState<Opened | RejectedFile | null>(null)
  const [progress, setProgress] = useState<number | null>(null)
  // Every language is fetched while the keeper is still looking for the file.
  useEffect(() => void loadOwnWords().catch(logged('loading the languages', undefined)), [])

  async function open(file: PickedFile | null, encoding = ''): Promise<void> {
    if (!file) return
    dismissNotice()
    try {
      requireSize(file.size, FILE_BYTES_LIMIT)
      const content = await openFile(await file.read(), encoding, setProgress).finally(() =>
        setProgress(null),
      )
      setOpened({ file, encoding, content })
    } catch (error) {
      if (!(error instanceof RejectedFile)) throw error
      setOpened(error)
    }
  }

  if (opened && 'file' in opened) {
    const { file, content, encoding } = opened
    const source = { file, onClose: () => setOpened(null) }
    if ('entries' in content) return <DownloadPreview source={source} download={content} />
    return (
      <SpreadsheetPreview
        key={encoding}
        encoding={encoding}
        source={source}
        spreadsheet={content}
        onEncoding={encoding => attempt(() => open(file, encoding))}
      />
    )
  }

  const rejection =
    opened && t(`import.rejected.${opened.reason}`, { figure: formats.number(opened.figure) })
  const problem = failure ?? rejection
  return (
    <Page
      title={t('more.import')}
      parent="/more"
      footer={
        <>
          {problem && !busy && <Banner tone="bad" text={problem} />}
          {progress !== null && <Progress share={progress} />}
          <Button
            icon="folder-open-outline"
            label={t('import.choose')}
            busy={busy}
            disabled={!isComplete}
            onPress={() => attempt(async () => open(await pickFile()))}
          />
        </>
      }
    >
      <PageScroll>
        <IncompleteNotice />
        <EmptyState
          icon="file-import-outline"
          title={t('import.title')}
          text={t('import.intro', { rows: formats.number(ROW_LIMIT) })}
        />
        <PastImports />
      </PageScroll>
    </Page>
  )
}
