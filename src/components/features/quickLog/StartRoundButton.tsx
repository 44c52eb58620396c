import type { ReactElement } from 'react'
import { GloveButton, GloveRow } from '@/components/glove'
import { useAttempt } from '@/hooks/useAttempt'
import { useQuickLog } from '@/hooks/useQuickLog'
import { goToQuickLog } from '@/hooks/useQuickLogScreen'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { resumableRound } from '@/stores/quickLog/resumableRound'
import { enterRound } from '@/stores/quickLog/roundActions'

interface StartRoundButtonProps {
  apiaryId: string
  /** The round's own screen is showing already. */
  inPlace?: boolean
}

export function StartRoundButton({ apiaryId, inPlace }: StartRoundButtonProps): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const { attempt } = useAttempt()
  const underWay = useQuickLog(state => !!resumableRound(state, apiaryId, Date.now()))
  async function start(): Promise<void> {
    await enterRound(quickLog, apiaryId)
    if (!inPlace) goToQuickLog({ apiaryId })
  }
  return (
    <GloveRow>
      <GloveButton
        filled
        label={t(underWay ? 'round.resume' : 'round.start')}
        onPress={() => attempt(start)}
      />
    </GloveRow>
  )
}
