import type { PermissionResponse } from 'expo'

/** "blocked" can only be changed in the device's settings. */
export type DeviceAccess = 'granted' | 'askable' | 'blocked' | 'unavailable'

export function accessOf({ granted, canAskAgain }: PermissionResponse): DeviceAccess {
  if (granted) return 'granted'
  return canAskAgain ? 'askable' : 'blocked'
}
