import { logged } from '../diagnostics/errorLog'

export function keepAppOffline(): void {
  // Browsers allow this over HTTPS and on localhost only. Offline it fails, and the old copy stays.
  if (!__DEV__)
    navigator.serviceWorker?.register('/service-worker.js').catch(logged('storing the app'))
}
