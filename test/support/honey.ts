import { record } from './records'

export const aBatch = (data = {}) => record('batch', { jarsFilled: 0, at: '2025-06-10', ...data })

export const aHarvest = (hive, batch, data = {}) =>
  record('harvest', {
    hiveId: hive.id,
    batchId: batch.id,
    at: '2025-06-10',
    weightKg: 10,
    honeyType: 'Wildflower',
    ...data,
  })

/** Ends on 1 June 2025, with 14 days of withdrawal. */
export const aSpringTreatment = (hive, data = {}) =>
  record('treatment', {
    hiveId: hive.id,
    product: 'Apivar',
    activeIngredient: 'amitraz',
    dose: '2 strips',
    method: 'Strips',
    startAt: '2025-04-20',
    endAt: '2025-06-01',
    withdrawalDays: 14,
    batchOfProduct: 'A1',
    ...data,
  })

export const labelData = (data = {}) => ({
  template: 'plain',
  market: 'eu',
  sheet: 'L7163',
  productName: 'Wildflower honey',
  netWeight: 340,
  weightUnit: 'g',
  bestBefore: '2027-06-10',
  producerName: 'Ann Lee & Sons',
  producerAddress: '4 Mill Lane, Wantage OX12 8AB',
  country: 'United Kingdom',
  region: 'Oxfordshire',
  ...data,
})

export const aLabel = (batch, data = {}) => record('label', labelData(data), { id: batch.id })
