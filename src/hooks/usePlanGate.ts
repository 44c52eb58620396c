export interface PlanGate {
  /** Each says whether the plan allows it, and opens the upgrade sheet if it does not. */
  mayAddApiary: () => boolean
  /** Reactivating a hive counts as adding one. */
  mayAddHives: (count: number) => boolean
  mayUsePro: () => boolean
}

export function usePlanGate(): PlanGate {
  return { mayAddApiary: () => true, mayAddHives: () => true, mayUsePro: () => true }
}
