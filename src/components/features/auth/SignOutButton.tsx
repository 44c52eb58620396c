import { useState, type ReactElement } from 'react'
import { Button, ConfirmSheet } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'
import { useUnsynced } from '@/hooks/useUnsynced'
import { signOut } from '@/stores/sessionStore'
import { EraseSheet } from '../account/EraseSheet'

export function SignOutButton(): ReactElement {
  const { t } = useTranslation()
  const [question, setQuestion] = useState<'signOut' | 'erase' | null>(null)
  const { records, photos, isResending, isAllSynced } = useUnsynced()
  const sentences = [
    isAllSynced && t('auth.signOutSynced'),
    records > 0 && t('auth.signOutWaiting', { count: records }),
    photos > 0 && t('auth.signOutPhotos', { count: photos }),
    isResending && t('sync.resending'),
  ]
  const close = (): void => setQuestion(null)
  return (
    <>
      <Button look="secondary" label={t('auth.signOut')} onPress={() => setQuestion('signOut')} />
      {question === 'signOut' && (
        <ConfirmSheet
          title={t('auth.signOutTitle')}
          text={sentences.filter(Boolean).join('\n\n')}
          confirmLabel={t('auth.signOut')}
          onConfirm={signOut}
          onClose={close}
        >
          <Button look="secondary" label={t('erase.open')} onPress={() => setQuestion('erase')} />
        </ConfirmSheet>
      )}
      {question === 'erase' && <EraseSheet onClose={close} />}
    </>
  )
}
