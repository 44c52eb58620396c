import type { Notifier } from './notifier'

/** A browser cannot schedule a notification, so its reminders show in the app only. */
export const notifier: Notifier = {
  schedule: async () => {},
  cancel: async () => {},
  requestPermission: async () => 'unavailable',
  permission: async () => 'unavailable',
  pending: async () => [],
  clear: async () => {},
  listen: () => () => {},
}
