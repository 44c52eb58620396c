interface Job {
  /** Resolves with whether it worked. It must not reject. */
  work(): Promise<boolean>
  /** The wait before a run that nobody asked for, by the failures in a row. Absent means none. */
  repeatAfter?(failures: number): number
}

/** Doubles with each failure, up to `longestMs`. */
export function backoff(firstMs: number, longestMs: number, failures: number): number {
  return Math.min(longestMs, firstMs * 2 ** failures)
}

/** Runs a job when it is due, one run at a time. A run asked for during another follows it. */
export class RetryScheduler {
  failures = 0
  isStopped = false
  private timer: ReturnType<typeof setTimeout> | undefined
  private dueAt = Infinity
  private isRunning = false
  private waiters: (() => void)[] = []

  constructor(private readonly job: Job) {}

  /** A run that is due starts with no timer, because Android pauses those in the background. */
  runWithin(delay: number): void {
    this.dueAt = Math.min(this.dueAt, Date.now() + delay)
    clearTimeout(this.timer)
    if (this.isRunning || this.isStopped || this.dueAt === Infinity) return
    const wait = Math.min(delay, this.dueAt - Date.now())
    if (wait > 0) this.timer = setTimeout(() => this.run(), wait)
    else void this.run()
  }

  /** Resolves when a run that began after this call has ended, or none will. */
  runAndWait(): Promise<void> {
    if (this.isStopped) return Promise.resolve()
    return new Promise(resolve => {
      this.waiters.push(resolve)
      this.runWithin(0)
    })
  }

  stop(): void {
    this.isStopped = true
    clearTimeout(this.timer)
    this.waiters.splice(0).forEach(resolve => resolve())
  }

  private async run(): Promise<void> {
    const waiters = this.waiters.splice(0)
    this.isRunning = true
    this.dueAt = Infinity
    this.failures = (await this.job.work()) ? 0 : this.failures + 1
    this.isRunning = false
    waiters.forEach(resolve => resolve())
    this.runWithin(this.job.repeatAfter?.(this.failures) ?? Infinity)
  }
}
