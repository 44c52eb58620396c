import { useEffect } from 'react'
import { useSession } from '@/hooks/useSession'
import { keepEarnedBadges } from '@/stores/badgeKeeper'

export function SettingsWork(): null {
  const session = useSession()
  useEffect(() => keepEarnedBadges(session), [session])
  return null
}
