import type { GloveButtonProps } from '@/components/glove'
import type { IconName } from '@/components/ui'
import type { JobKey } from '@/domain/quickLog/answers'

const ICONS: Partial<Record<JobKey, IconName>> = {
  fed: 'cup-water',
  super_added: 'layers-plus',
  super_removed: 'layers-minus',
  brood_box_added: 'archive-plus-outline',
  cells_removed: 'content-cut',
  queen_marked: 'brush',
  requeened: 'crown-outline',
  split: 'call-split',
  united: 'call-merge',
  swarmed: 'bee',
  mite_count: 'bug-outline',
  weighed: 'scale',
  died: 'close-circle-outline',
}

export const TILE_COLUMNS = 3

/** Work looks the same whether it was done or is to be done. */
export function workTile(key: JobKey): Pick<GloveButtonProps, 'role' | 'icon' | 'size'> {
  return { role: 'checkbox', icon: ICONS[key] ?? 'pencil-outline', size: 16 }
}
