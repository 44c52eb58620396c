import { setTimeout as pause } from 'node:timers/promises'
import { AppProcess } from './appProcess'
import { withSources } from './bundle'
import { deviceState } from './fakes'
import { APP_ID } from './fakes/expo'
import { holds, nameOf } from './renderer'

const PATIENCE_MS = 20_000

const matches = (name, wanted) => (wanted.test ? wanted.test(name) : name === wanted)
const isInput = ({ type }) => /TextInput/.test(type)
const isControl = view =>
  view.props.accessible && view.type !== 'RCTText' && !view.props.accessibilityState?.disabled

/** A phone with the release bundle installed. Its screens are used by their accessible names. */
export class Phone {
  faults = []
  appState = 'background'

  constructor(os, serverUrl) {
    Object.assign(this, { os, serverUrl }, deviceState())
  }

  get pausesTimers() {
    // Android pauses them outright. iOS suspends the app within seconds.
    return this.appState !== 'active' && !this.onTaskFinished
  }

  startProcess() {
    this.app = new AppProcess(this)
    this.app.start()
  }

  /** Starts the app afresh, from its icon or from a link to `path`. */
  launch(path = undefined) {
    this.kill()
    this.link = path ? `${APP_ID}:/${path}` : null
    this.appState = 'active'
    this.startProcess()
    const surface = { rootTag: 1, initialProps: {}, fabric: true }
    this.app.guarded(() => this.app.global.RN$AppRegistry.runApplication('main', surface))
  }

  kill() {
    if (this.app) this.app.alive = false
    this.appState = 'background'
  }

  /** Follows a link while the app runs. */
  open(path) {
    const url = `${APP_ID}:/${path}`
    this.app.emit('url', { url })
  }

  setAppState(state) {
    this.appState = state
    this.app.emit('appStateDidChange', { app_state: state })
    this.app.resumeTimers()
  }

  /** As the system does it: a killed app is started for this, and renders no screen. */
  async runBackgroundTasks() {
    if (!this.app.alive) this.startProcess()
    for (const taskName of this.tasks) {
      await new Promise(resolve => {
        this.onTaskFinished = resolve
        this.app.resumeTimers()
        this.app.modules.ExpoTaskManager.emit('execute', { executionInfo: { taskName } })
      })
    }
    this.onTaskFinished = undefined
  }

  names() {
    return [...new Set(this.app.renderer.views().map(nameOf))].filter(Boolean)
  }

  async find(wanted, fits) {
    for (const until = Date.now() + PATIENCE_MS; Date.now() < until && !this.faults.length;) {
      await pause(10)
      const view = this.app.renderer.views().find(fits)
      if (view) return view
    }
    throw new Error(`No ${wanted} on the screen, which shows: ${this.names().join(' | ')}`)
  }

  see(name, fits = _view => true) {
    return this.find(`"${name}"`, view => fits(view) && matches(nameOf(view), name))
  }

  /** `group` names what holds the control, where several have its name. */
  async tap(name, group = undefined) {
    const holder = group && (await this.see(group, ({ props }) => props.accessibilityLabel))
    const view = await this.see(name, it => isControl(it) && (!holder || holds(holder, it)))
    this.app.renderer.tap(view)
  }

  async type(name, text) {
    this.app.renderer.send(await this.see(name, isInput), 'topChange', { text, eventCount: 1 })
  }

  async signIn({ email, password }) {
    this.launch()
    await this.type('Email', email)
    await this.type('Password', password)
    await this.tap('Sign in')
    await this.find('first sync', () =>
      [...this.storage.keys()].some(key => key.endsWith('/last-synced')),
    )
  }

  /** With the programming errors that the app caught, and only put in its error log. */
  allFaults() {
    const logged = JSON.parse(this.storage.get('error-log') ?? '[]')
      .map(({ what }) => what)
      .filter(what => /^(Type|Reference|Range)Error|native module/.test(what))
    return [...new Set([...this.faults, ...logged])].map(text =>
      withSources(this.os, text.slice(0, 2000)),
    )
  }
}
