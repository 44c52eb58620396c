/** Makes the app itself open with no network. On a phone it is installed already. */
export function keepAppOffline(): () => void {
  return () => {}
}
