/** `npm run phone` sets this, and a release build rejects to be made without it. */
export const API_URL: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '')
