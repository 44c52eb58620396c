import type { ReactElement } from 'react'
import { Card } from '@/components/ui'
import { isNearCap } from '@/domain/billing/plans'
import { useCapUsed, usePlan } from '@/hooks/usePlan'
import { Meter } from './Meter'

/** For the place where things are added. Shows nothing until the cap is near. */
export function CapMeter({ cap }: { cap: 'apiaries' | 'hives' }): ReactElement | null {
  if (!isNearCap(usePlan(), cap, useCapUsed(cap))) return null
  return (
    <Card>
      <Meter cap={cap} />
    </Card>
  )
}
