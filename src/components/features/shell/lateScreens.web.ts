import { create } from 'zustand'
import { logged } from '@/services/diagnostics/errorLog'

interface LateScreens {
  routes?: typeof import('./lateRoutes').routes
  hasFailed?: boolean
}

export const useLateScreens = create<LateScreens>(() => ({}))

export function loadLateScreens(): void {
  if (useLateScreens.getState().routes) return
  useLateScreens.setState({ hasFailed: false })
  void import('./lateRoutes')
    .then(({ routes }) => ({ routes }), logged('loading screens', { hasFailed: true }))
    .then(outcome => useLateScreens.setState(outcome))
}
