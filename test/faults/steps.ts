import fc from 'fast-check'
import { NETWORK_FAULTS } from './network'

const HOUR = 3_600_000
const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })))
const step = (kind, fields = {}) =>
  fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true })

const device = fc.nat(2)

/** `pick` chooses among what the phone holds by then. `salt` decides ties between write ids. */
const save = fc.record(
  {
    act: fc.constantFrom('addHive', 'inspect', 'edit', 'edit', 'edit', 'edit', 'delete', 'spoil'),
    pick: fc.nat(5),
    field: fc.nat(3),
    salt: fc.nat(9),
  },
  { noNullPrototype: true },
)

const anyStep = weighted(
  [8, step('save', { device, save })],
  [
    8,
    step('sync', {
      device,
      fault: fc.option(fc.constantFrom(...Object.keys(NETWORK_FAULTS)), { freq: 2 }),
      atRequest: fc.nat(1),
      inFlight: fc.option(save, { freq: 2 }),
    }),
  ],
  [
    3,
    step('storageFault', {
      device,
      fault: fc.constantFrom('kill', 'kill', 'failedWrite', 'fullDisk', 'failedRead'),
      after: fc.nat(12),
    }),
  ],
  [2, step('damage', { device, pick: fc.nat(11), kept: fc.constantFrom(0, 0.3, 0.6, 0.9) })],
  [1, step('restart', { device })],
  [1, step('backUp')],
  [1, step('restore')],
)

const clockOffset = fc.constantFrom(0, -24 * HOUR, -HOUR, HOUR, 24 * HOUR)

export const histories = fc.record(
  {
    clockOffsets: fc.tuple(clockOffset, clockOffset, clockOffset),
    steps: fc.array(anyStep, { maxLength: 60, size: 'max' }),
  },
  { noNullPrototype: true },
)
