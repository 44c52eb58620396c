import type { AnyRecord } from '@/domain/records/record'
import type { Ledger } from '../sync/ledger'

/** Runs inside every push, with the records that it stored. */
export async function numberBatches(
  _ledger: Ledger,
  _written: readonly AnyRecord[],
): Promise<void> {}
