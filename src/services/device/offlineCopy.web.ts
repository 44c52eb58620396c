import { logged } from '../diagnostics/errorLog'

const RETRY_MS = 60_000

function storeApp(): void {
  // Browsers allow this over HTTPS and on localhost only. Offline it fails, and the old copy stays.
  if (!__DEV__)
    navigator.serviceWorker?.register('/service-worker.js').catch(logged('storing the app'))
}

export function keepAppOffline(): () => void {
  // A first copy that lost its signal, or was sent a wrong file, goes on from where it stopped.
  const retry = (): void => {
    if (!navigator.serviceWorker?.controller) storeApp()
  }
  storeApp()
  const timer = setInterval(retry, RETRY_MS)
  addEventListener('online', retry)
  return () => {
    clearInterval(timer)
    removeEventListener('online', retry)
  }
}
