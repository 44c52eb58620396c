import { memo, startTransition, useEffect, useState, type ReactElement } from 'react'
import { OptionRow } from '@/components/ui'
import type { HiveRecord } from '@/domain/hives/hiveIndex'

const ROWS_PER_STEP = 30

interface HiveOptionProps {
  hive: HiveRecord
  checked: boolean
  onToggle: (hiveId: string) => void
}

const HiveOption = memo(function HiveOption({ hive, checked, onToggle }: HiveOptionProps) {
  const toggle = (): void => onToggle(hive.id)
  return <OptionRow role="checkbox" label={hive.data.name} checked={checked} onPress={toggle} />
})

interface HiveOptionsProps extends Pick<HiveOptionProps, 'onToggle'> {
  hives: readonly HiveRecord[]
  chosen: ReadonlySet<string>
}

/** Hundreds of rows at once would freeze the screen, so more than a screenful follow in steps. */
export function HiveOptions({ hives, chosen, onToggle }: HiveOptionsProps): ReactElement[] {
  const [shown, setShown] = useState(ROWS_PER_STEP)
  const hasMore = shown < hives.length
  useEffect(() => {
    if (hasMore) startTransition(() => setShown(shown + ROWS_PER_STEP))
  }, [hasMore, shown])
  return hives
    .slice(0, shown)
    .map(hive => (
      <HiveOption key={hive.id} hive={hive} checked={chosen.has(hive.id)} onToggle={onToggle} />
    ))
}
