/** Records of one instant come in the same order on every device. */
export function newestFirst<T extends { id: string; data: { at: string } }>(
  records: readonly T[],
): T[] {
  return records
    .map(record => ({ record, time: Date.parse(record.data.at) }))
    .sort((a, b) => b.time - a.time || (a.record.id < b.record.id ? 1 : -1))
    .map(({ record }) => record)
}

export function latestOf(instants: readonly (string | null | undefined)[]): string | undefined {
  let latest: string | undefined
  for (const at of instants) if (at && (!latest || Date.parse(at) > Date.parse(latest))) latest = at
  return latest
}
