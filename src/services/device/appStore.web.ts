export const deviceStore = null

export function connectToAppStore(): Promise<never> {
  return Promise.reject(new Error('A browser has no app store'))
}
