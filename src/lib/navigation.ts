import { router, type Href } from 'expo-router'

/** A screen opened by a link or a reload has nothing behind it, so it names where "back" leads. */
export function goBack(otherwise: Href = '/'): void {
  if (router.canGoBack()) router.back()
  else router.replace(otherwise)
}
