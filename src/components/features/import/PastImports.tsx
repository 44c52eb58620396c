import { useCallback, useState, type ReactElement } from 'react'
import { AppText, Banner, Card, DeleteButton, SectionTitle } from '@/components/ui'
import { useFormats } from '@/hooks/useFormats'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { pastImports } from '@/services/import/journal'
import { undoImport } from '@/services/import/runImport'
import { notify } from '@/stores/noticeStore'
import { Progress } from './Progress'
import { useLongWork } from './useLongWork'

export function PastImports(): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const session = useSession()
  const { deviceOnly } = session.logbook
  const { result, failure } = useLongWork(useCallback(() => pastImports(deviceOnly), [deviceOnly]))
  const [undone, setUndone] = useState<string[]>([])
  const [progress, setProgress] = useState<number | null>(null)
  const imports = result?.filter(({ id }) => !undone.includes(id)) ?? []

  async function undo(id: string): Promise<void> {
    await undoImport(session, id, setProgress).finally(() => setProgress(null))
    setUndone(before => [...before, id])
    notify({ text: t('import.undone') })
  }

  return (
    <>
      {failure && <Banner tone="bad" text={failure} />}
      {imports.length > 0 && <SectionTitle>{t('import.past')}</SectionTitle>}
      {imports.map(({ id, fileName, at, finished }) => (
        <Card key={id} title={fileName}>
          <AppText variant="caption">{formats.moment(at)}</AppText>
          {!finished && <Banner tone="warning" text={t('import.unfinished')} />}
          <DeleteButton
            label={t('import.undo')}
            title={fileName}
            text={t('import.undoText')}
            confirmLabel={t('import.undo')}
            onConfirm={() => undo(id)}
          >
            {progress !== null && <Progress share={progress} />}
          </DeleteButton>
        </Card>
      ))}
    </>
  )
}
