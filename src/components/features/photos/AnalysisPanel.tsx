import { useEffect, useState, type ReactElement } from 'react'
import { AppText, Banner, Button, Pill, Row } from '@/components/ui'
import { knownFindings } from '@/domain/attachments/photos'
import type { Analysis } from '@/domain/records/attachments'
import { useAttempt } from '@/hooks/useAttempt'
import { usePlan } from '@/hooks/usePlan'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { retryAnalysis } from '@/services/api/photos'
import { openUpgrade } from '@/stores/planStore'
import { syncNow, useSyncStore } from '@/stores/syncStore'

const WATCH_MS = 3000

function Findings({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation()
  const { suggestions, sample } = analysis
  return (
    <>
      {sample && (
        <Row>
          <Pill tone="warning" label={t('photoAnalysis.sample')} />
        </Row>
      )}
      {knownFindings(analysis).map(finding => (
        <AppText key={finding}>{t(`photoAnalysis.finding.${finding}`)}</AppText>
      ))}
      {suggestions?.length ? (
        <>
          <AppText variant="title">{t('photoAnalysis.suggestions')}</AppText>
          <AppText variant="caption">{t('photoAnalysis.suggestionsNote')}</AppText>
          {suggestions.map(text => (
            <AppText key={text}>{text}</AppText>
          ))}
        </>
      ) : (
        <AppText variant="caption">{t('photoAnalysis.notChecked')}</AppText>
      )}
    </>
  )
}

function Retry({ photoId }: { photoId: string }): ReactElement {
  const { t } = useTranslation()
  const { http } = useSession()
  const { attempt, busy, failure } = useAttempt()
  const [isStillLimited, setStillLimited] = useState(false)
  const retry = (): Promise<void> =>
    attempt(async () => {
      setStillLimited((await retryAnalysis(http, photoId)) === 'limited')
      syncNow()
    })
  return (
    <>
      {failure && <Banner tone="bad" text={failure} />}
      {isStillLimited && <Banner tone="warning" text={t('photoAnalysis.stillLimited')} />}
      <Button look="secondary" label={t('common.retry')} busy={busy} onPress={retry} />
    </>
  )
}

interface AnalysisPanelProps {
  photoId: string
  /** Undefined until the photo file has reached the server. */
  analysis: Analysis | undefined
}

export function AnalysisPanel({ photoId, analysis }: AnalysisPanelProps): ReactElement {
  const { t } = useTranslation()
  const { logbook } = useSession()
  const isFree = usePlan() === 'free'
  const isOnline = useSyncStore(({ outcome }) => outcome === 'synced')
  const isUnderWay = isOnline && analysis?.state === 'pending'
  useEffect(() => {
    if (!isUnderWay) return undefined
    const timer = setInterval(syncNow, WATCH_MS)
    return () => clearInterval(timer)
  }, [isUnderWay])

  if (analysis?.state === 'done') return <Findings analysis={analysis} />
  const state = analysis?.state ?? 'pending'
  const canRetry = (state === 'failed' || state === 'limited') && !logbook.readOnly
  // Only the vision model failed.
  const isMeasured = !!analysis && analysis.findings.length > 0
  return (
    <>
      {isMeasured && <Findings analysis={analysis} />}
      <AppText variant="title">
        {t(isMeasured ? 'photoAnalysis.noSuggestions' : `photoAnalysis.state.${state}`)}
      </AppText>
      <AppText variant="caption">{t(`photoAnalysis.detail.${state}`)}</AppText>
      {state === 'limited' && isFree && (
        <Button label={t('plan.seePro')} onPress={() => openUpgrade('offer')} />
      )}
      {canRetry && <Retry photoId={photoId} />}
    </>
  )
}
