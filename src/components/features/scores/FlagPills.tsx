import type { ReactElement } from 'react'
import { Pill } from '@/components/ui'
import type { Flag } from '@/domain/inspection/flags'
import { useTranslation } from '@/hooks/useTranslation'

const LOOKS = {
  queenless: { tone: 'bad', icon: 'crown-outline' },
  disease: { tone: 'bad', icon: 'virus-outline' },
  mites: { tone: 'bad', icon: 'bug-outline' },
  swarmCells: { tone: 'warning', icon: 'bee' },
  checkNextVisit: { tone: 'info', icon: 'flag-outline' },
} as const

export function FlagPills({ flags }: { flags: readonly Flag[] }): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {flags.map(flag => (
        <Pill key={flag} label={t(`flag.${flag}`)} {...LOOKS[flag]} />
      ))}
    </>
  )
}
