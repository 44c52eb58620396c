import { record } from './records'

/** Check 5's treatment in the given year: it ends on 1 June, with 14 withdrawal days. */
export const aJuneTreatment = (hive, year, data = {}, envelope = {}) =>
  record(
    'treatment',
    {
      hiveId: hive.id,
      product: 'Apivar',
      activeIngredient: 'amitraz',
      dose: '2 strips',
      method: '',
      startAt: `${year}-05-01`,
      endAt: `${year}-06-01`,
      withdrawalDays: 14,
      batchOfProduct: '',
      ...data,
    },
    { updatedAt: `${year}-05-01T12:00:00.000Z`, ...envelope },
  )
