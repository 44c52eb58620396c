import type { ActionKind } from '../records/work'

/** A group of fields on the work form. */
export type Detail =
  'feed' | 'boxes' | 'queen' | 'otherHive' | 'mites' | 'weight' | 'route' | 'cause'

export const DETAILS: Record<ActionKind, readonly Detail[]> = {
  fed: ['feed'],
  super_added: ['boxes'],
  super_removed: ['boxes'],
  brood_box_added: ['boxes'],
  cells_removed: [],
  queen_marked: ['queen', 'otherHive'],
  requeened: ['queen', 'otherHive'],
  split: ['otherHive'],
  united: ['otherHive'],
  swarmed: ['otherHive'],
  mite_count: ['mites'],
  weighed: ['weight'],
  moved: ['route'],
  died: ['cause'],
  note: [],
}

/** Work whose details can be the same for a whole apiary. Moving one has a screen of its own. */
export const APIARY_KINDS: readonly ActionKind[] = [
  'fed',
  'super_added',
  'super_removed',
  'brood_box_added',
  'cells_removed',
  'queen_marked',
  'requeened',
  'note',
]

/** A split, or a swarm that was caught, fills a new hive. */
export function canAddHive(kind: ActionKind | null): boolean {
  return kind === 'split' || kind === 'swarmed'
}
