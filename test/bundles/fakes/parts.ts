/** Methods whose effect no test looks at. */
export const idle = (...names) =>
  Object.fromEntries(names.map(name => [name, name.endsWith('Async') ? async () => {} : () => {}]))

export const constants = values => ({ ...values, getConstants: () => values })

export const permission = granted => ({
  granted,
  status: granted ? 'granted' : 'denied',
  canAskAgain: granted,
})

/** What an Expo module that sends events has. */
export function events() {
  const listeners = new Set()
  return {
    __expo_module_name__: 'fake',
    addListener(event, listener) {
      const entry = { event, listener }
      listeners.add(entry)
      return { remove: () => listeners.delete(entry) }
    },
    emit: (event, payload) => listeners.forEach(it => it.event === event && it.listener(payload)),
  }
}
