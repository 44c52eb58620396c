/** Runs in the page. The app's request for its service worker waits until `goOffline` is called. */
function holdRegistration() {
  const workers = navigator.serviceWorker
  if (!workers) return
  const register = workers.register.bind(workers)
  const needed = new Promise(resolve => addEventListener('offline-copy-needed', resolve))
  workers.register = (...parameters) => needed.then(() => register(...parameters))
}

/** Storing the app costs each profile 2 s of CPU, and half of the tests never go offline. */
export const putOffOfflineCopy = context => context.addInitScript(holdRegistration)

/** Lets the app store itself, and says whether it has. */
export const hasOfflineCopy = page =>
  page.evaluate(() => {
    dispatchEvent(new Event('offline-copy-needed'))
    return !!navigator.serviceWorker.controller
  })
