import { queenYearField } from '../records/hive'
import { optionalNumber, problem } from './formFields'

/** Stricter than the record's field, so that a year stored earlier still syncs. */
export const typedQueenYear = optionalNumber(queenYearField).refine(
  year => year === null || year <= new Date().getFullYear(),
  problem('future'),
)
