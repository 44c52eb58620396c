import type { ReactElement } from 'react'
import { GloveButton, GloveRow } from '@/components/glove'
import { useTranslation } from '@/hooks/useTranslation'
import { raiseShield } from '@/stores/shieldStore'

interface OldDraftButtonsProps {
  keepLabel: string
  onKeep: () => void
  onDiscard: () => void
}

const shielded = (choose: () => void) => (): void => {
  raiseShield()
  choose()
}

/** The choice that an earlier day's draft asks for, in Quick Log and the full inspection alike. */
export function OldDraftButtons({
  keepLabel,
  onKeep,
  onDiscard,
}: OldDraftButtonsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <GloveRow>
        <GloveButton
          label={t('quickLog.startAfresh')}
          caption={t('quickLog.discards')}
          captionSize={15}
          onPress={shielded(onDiscard)}
        />
      </GloveRow>
      <GloveRow>
        <GloveButton filled lines={2} label={keepLabel} onPress={shielded(onKeep)} />
      </GloveRow>
    </>
  )
}
