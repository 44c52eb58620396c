import type { ReactElement } from 'react'
import { chooseCalendarSync } from '@/background/reminders/followReminders'
import { ConfirmSheet } from '@/components/ui'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { eraseAndSignOut } from '@/stores/sessionStore'
import { UnsyncedWarning } from './UnsyncedWarning'

export function EraseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  return (
    <ConfirmSheet
      title={t('erase.open')}
      text={t('erase.text')}
      confirmLabel={t('erase.confirm')}
      onConfirm={() => eraseAndSignOut(session, () => chooseCalendarSync(session.logbook, false))}
      onClose={onClose}
    >
      <UnsyncedWarning />
    </ConfirmSheet>
  )
}
