import { createContext, runInContext } from 'node:vm'
import { removeWhatHermesLacks } from '@test/support/hermes'
import { scriptOf } from './bundle'
import { expoRuntime } from './fakes/expo'
import { nativeModules } from './fakes'
import { Renderer } from './renderer'

/** What JavaScript and bundlers look for on any object. */
const isProbe = key => /^(Symbol\(|then$|[$_])/.test(String(key))

/** Reanimated's second thread, on which nothing runs: every shared value keeps its first. */
function idleUiThread(global) {
  const answer = (method, flag) =>
    method.startsWith('create') ? new global.Object() : flag === 'USE_SYNCHRONIZABLE_FOR_MUTABLES'
  return new Proxy({}, { get: (_, method) => flag => answer(method, flag) })
}

/** One run of the release bundle, from launch to kill. What outlives it is on the `Phone`. */
export class AppProcess {
  alive = true
  callables = {}
  pausedTimers = []

  constructor(phone) {
    this.phone = phone
    this.renderer = new Renderer(this)
    this.context = createContext()
    this.global = runInContext('globalThis', this.context)
    this.modules = new Proxy(nativeModules(phone, this), {
      get: (fakes, name) => {
        if (!(name in fakes) && !isProbe(name)) phone.faults.push(`No fake of the module ${name}`)
        return fakes[name] && this.strict(name, fakes[name])
      },
    })
  }

  start() {
    const { global } = this
    const uiThread = idleUiThread(global)
    removeWhatHermesLacks(global)
    Object.assign(global, this.timers(), {
      TextEncoder,
      atob,
      btoa,
      HermesInternal: { hasPromise: () => true },
      RN$Bridgeless: true,
      RN$registerCallableModule: (name, factory) => (this.callables[name] = factory),
      // Errors that are logged also reach ExceptionsManager.
      nativeLoggingHook: () => {},
      nativeModuleProxy: this.modules,
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
      nativeFabricUIManager: this.strict('Fabric', this.renderer.fabric),
      __nativeComponentRegistry__hasComponent: () => true,
      __workletsModuleProxy: uiThread,
      __reanimatedModuleProxy: uiThread,
      expo: expoRuntime(this.modules),
    })
    this.guarded(() => scriptOf(this.phone.os).runInContext(this.context))
  }

  /** A call that the fake lacks is a fault, even if the app swallows the error. */
  strict(name, fake) {
    const lacking = method => () => {
      const error = new Error(`The fake of ${name} lacks ${method}()`)
      this.phone.faults.push(error.stack)
      throw error
    }
    return new Proxy(fake, {
      get: (_, key) => {
        if (!(key in fake)) return isProbe(key) ? undefined : lacking(key)
        const isAsync = fake[key]?.constructor.name === 'AsyncFunction'
        return isAsync ? (...values) => this.offThread(() => fake[key](...values)) : fake[key]
      },
    })
  }

  /** An asynchronous native call takes a turn of the loop, and a kill leaves it unanswered. */
  offThread(work) {
    return new this.global.Promise(resolve => this.soon(() => resolve(work())))
  }

  guarded(work) {
    try {
      if (this.alive) work()
    } catch (error) {
      this.phone.faults.push(error.stack)
    }
  }

  soon(work) {
    setImmediate(() => this.guarded(work))
  }

  emit(event, payload) {
    this.guarded(() => this.callables.RCTDeviceEventEmitter().emit(event, payload))
  }

  timers() {
    const running = new Map()
    let lastId = 0
    const starter =
      repeats =>
      (callback, delay, ...values) => {
        const id = ++lastId
        const fire = () => {
          if (!running.has(id) || !this.alive) return
          if (this.phone.pausesTimers) return this.pausedTimers.push(fire)
          if (repeats) running.get(id).refresh()
          else running.delete(id)
          this.guarded(() => callback(...values))
        }
        running.set(id, setTimeout(fire, delay).unref())
        return id
      }
    const clear = id => void running.delete(id)
    return {
      setTimeout: starter(false),
      setInterval: starter(true),
      requestAnimationFrame: callback => starter(false)(() => callback(performance.now()), 16),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
    }
  }

  resumeTimers() {
    this.pausedTimers.splice(0).forEach(fire => fire())
  }
}
