import { useState } from 'react'
import { PDF_ROW_LIMIT, type ReportRequest } from '@/domain/reports/request'
import type { PreparedReport } from '@/services/reports/prepareReport'
import { logError, logged } from '@/services/diagnostics/errorLog'
import { useFormats } from './useFormats'
import { useSession } from './useSession'
import { useSettings } from './useSettings'
import { useTranslation } from './useTranslation'

type Stage =
  | { name: 'idle' }
  | { name: 'working'; progress: number }
  | { name: 'gaps'; report: PreparedReport }
  | { name: 'stopped'; reason: string }

interface ReportExport {
  stage: Stage
  start: (request: ReportRequest) => Promise<void>
  share: (report: PreparedReport) => Promise<void>
  cancel: () => void
}

const loadReports = (): Promise<typeof import('@/services/reports/prepareReport')> =>
  import('@/services/reports/prepareReport')

export function useReportExport(): ReportExport {
  const { t } = useTranslation()
  const { logbook } = useSession()
  const settings = useSettings()
  const formats = useFormats()
  const [stage, setStage] = useState<Stage>({ name: 'idle' })
  const stop = (reason: string): void => setStage({ name: 'stopped', reason })
  const onProgress = (progress: number): void => setStage({ name: 'working', progress })
  const cancel = (): void => setStage({ name: 'idle' })

  function share(report: PreparedReport): Promise<void> {
    setStage(before => (before.name === 'working' ? before : { name: 'working', progress: 0 }))
    return report.share().then(cancel, (error: unknown) => {
      logError('sharing a report', error)
      stop(t('reports.failed'))
    })
  }

  async function start(request: ReportRequest): Promise<void> {
    const before = logbook.state.getState()
    if (!before.isComplete) return stop(t('sync.exportLater'))
    if (before.stuck > 0) return stop(t('sync.stuck'))
    onProgress(0)
    const report = await loadReports()
      .then(({ prepareReport }) =>
        prepareReport(request, { logbook, settings, formats, onProgress }),
      )
      .catch(logged('preparing a report', null))
    if (!report) return stop(t('failure.unreadableTitle'))
    // Reading the histories may have found damage.
    if (logbook.state.getState().repair !== before.repair) return stop(t('sync.exportLater'))
    if (report.rowCount === 0) return stop(t('reports.empty'))
    if (request.format === 'pdf' && report.rowCount > PDF_ROW_LIMIT) {
      return stop(t('reports.tooLong', { limit: PDF_ROW_LIMIT }))
    }
    return report.gaps.length > 0 ? setStage({ name: 'gaps', report }) : share(report)
  }

  return { stage, start, share, cancel }
}
