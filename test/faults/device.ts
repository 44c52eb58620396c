import { Logbook } from '@/services/logbook/logbook'
import { exchange } from '@/services/sync/exchange'
import { faultyStorage } from './faultyStorage'
import { apiOver, deliver } from './network'

/** A phone that runs the app's real logbook and exchange, and whose storage outlives the app. */
export class Device {
  values = new Map()
  /** Every write that this phone confirmed. */
  confirmed = []
  /** The next storage fault: `{ kind, after }`, counted in accesses. */
  fault = null
  /** The stored value that was last cut short: `{ key, text }`. */
  damaged = null

  constructor(server, token, clockOffset) {
    Object.assign(this, { server, token, clockOffset })
  }

  /** Ends the app at once, mid-write or not, and starts it again. False if it could not start. */
  async restart() {
    if (this.life) this.life.over = true
    const life = { over: false }
    this.life = life
    const storage = faultyStorage(this.values, access => life.over || this.strikes(access, life))
    this.logbook = await Logbook.open(storage).catch(() => null)
    life.over ||= !this.logbook
    return !life.over
  }

  strikes(access, life) {
    const { fault } = this
    if (!fault || (fault.kind === 'failedRead') !== (access === 'read')) return false
    if (fault.after-- > 0) return false
    life.over = fault.kind === 'kill'
    // A full disk stays full for a few more writes.
    if (fault.kind !== 'fullDisk' || fault.after < -8) this.fault = null
    return true
  }

  holdsOp(number) {
    return [...this.values.keys()].some(key => key.startsWith(`op/${number}-`))
  }

  byOwnClock({ payload, ...request }) {
    const sentAt = new Date(Date.now() + this.clockOffset).toISOString()
    return { ...request, payload: payload && JSON.stringify({ ...JSON.parse(payload), sentAt }) }
  }

  /** One exchange. `meddle(request, pass)` stands between the phone and the server. */
  sync(meddle = (request, pass) => pass(request)) {
    const { life } = this
    const pass = request => deliver(this.server, this.byOwnClock(request))
    const carry = request => (life.over ? Promise.reject(new Error('Dead')) : meddle(request, pass))
    return exchange(this.logbook, apiOver(carry, this.token))
  }

  /** All that the phone holds, deleted records included. */
  async records() {
    await this.logbook.settled()
    return this.logbook.read(this.logbook.partitionNames())
  }
}
