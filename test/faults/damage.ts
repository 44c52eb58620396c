import { partitionOf } from '@/services/logbook/partitionNames'

/** Until the device has found its last damage and made up for it, more could take the only copy. */
function isRepaired({ damaged, values, logbook }) {
  if (!damaged) return true
  const { isComplete, waiting } = logbook.state.getState()
  const isFound = values.get(damaged.key) !== damaged.text
  return isFound && isComplete && waiting.size === 0 && logbook.sync.checkpoint.resend.length === 0
}

/** All but the saves that are not yet in their partitions, which nothing could bring back. */
function repairableKeys({ values }) {
  const { appliedThrough = 0, unapplied = [] } = JSON.parse(values.get('meta') ?? '{}')
  return [...values.keys()].sort().filter(key => {
    const op = Number(/^op\/(\d+)/.exec(key)?.[1])
    return op ? op <= appliedThrough && !unapplied.includes(op) : !key.startsWith('damaged/')
  })
}

/** Cuts one stored value down to `kept` of its length. */
export async function damageValue(device, { pick, kept }) {
  await device.logbook.settled()
  if (device.life.over || !isRepaired(device)) return
  const keys = repairableKeys(device)
  const key = keys[pick % keys.length]
  if (!key) return
  const whole = device.values.get(key)
  device.damaged = { key, text: whole.slice(0, whole.length * kept) }
  device.values.set(key, device.damaged.text)
  for (const write of device.confirmed) {
    if (!key.startsWith(`${partitionOf(write.record)}/`)) continue
    write.wasDamaged = true
    write.restsOnServer ||= !device.holdsOp(write.op)
  }
}
