/** Each breaks one sync rule by changing `from` to `to` in a bundled copy of `file`. */
export const BREAKAGES = [
  {
    rule: '`since` is the server’s own stamp of receipt',
    file: 'server/sync/userTransaction.ts',
    from: 'stamp: firstStamp + index',
    to: 'stamp: Date.parse(record.updatedAt) * 1000',
  },
  {
    rule: 'An edit is stamped after the version that it edits',
    file: 'src/domain/records/record.ts',
    from: 'Math.max(now, Date.parse(previous.updatedAt) + 1)',
    to: 'now',
  },
  {
    rule: 'Versions merge field by field, and none replaces a whole record',
    file: 'src/domain/records/merge.ts',
    from: 'if (includesVersion(a, b)) return a',
    to: 'return compare(a, b) < 0 ? b : a',
  },
  {
    rule: 'An edit stamps only the fields that it changes',
    file: 'src/domain/records/merge.ts',
    from: 'Object.keys(changes)',
    to: 'Object.keys({ ...record.data, ...changes })',
  },
  {
    rule: 'A save is acknowledged by its write id, not its record’s id',
    file: 'src/services/logbook/replica.ts',
    from: 'const numbers = ops.map(({ number }) => number)',
    to: `const numbers = (await Promise.all([...outbox.counts.keys()].map(n => outbox.read(n))))
      .filter(op => op.records.every(record => [...sent.keys()].some(({ id }) => id === record.id)))
      .map(({ number }) => number)`,
  },
  {
    rule: 'Nothing counts as made later than the server received it',
    file: 'server/sync/push.ts',
    from: 'clocks.clamp(sent, newest.get(recordKey(sent)))',
    to: 'sent',
  },
  {
    rule: 'A fast clock’s write counts from when it was made, however long it waited',
    file: 'server/sync/fastClocks.ts',
    from: 'const waited = sentAt - claimed',
    to: 'const waited = 0',
  },
  {
    rule: 'A phone with a fast clock takes the server’s version in place of its own',
    file: 'src/services/logbook/replica.ts',
    from: 'partition.put(verdict.record)',
    to: 'void 0',
  },
  {
    rule: 'One invalid record does not fail the others',
    file: 'server/sync/push.ts',
    from: 'const accepted: AnyRecord[] = []',
    to: `if (records.some(record => record && rejectionReason(record))) {
      return request.records.map(({ writeId }) => ({ writeId, status: 'rejected' }))
    }
    const accepted: AnyRecord[] = []`,
  },
  {
    rule: 'What a damaged page held is downloaded again',
    file: 'src/services/logbook/repair.ts',
    from: 'cursor: null,',
    to: '',
  },
  {
    rule: 'A restored server rejects a head that it does not know',
    file: 'server/sync/heads.ts',
    from: 'if (!known)',
    to: 'if (false)',
  },
]
