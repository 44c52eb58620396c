import { readdirSync } from 'node:fs'

const TYPE_OF_PARAMETER = { item: 'inventoryItem', purchase: 'medicinePurchase' }

/** Every route file of a group, as `/hive/[hiveId]/edit`, so that a new screen cannot be missed. */
export function routesIn(group) {
  return readdirSync(`app/${group}`, { recursive: true })
    .filter(file => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map(file => `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`)
    .sort()
}

/** The route's address, filled in with the first of `records` that fits it. */
export function addressOf(route, records) {
  const [, name] = [...route.matchAll(/\[(\w+)Id\]/g)].at(-1) ?? []
  if (!name) return route
  const { id, data } = records.find(({ type }) => type === (TYPE_OF_PARAMETER[name] ?? name))
  return route.replace(`[${name}Id]`, id).replace('[hiveId]', data.hiveId)
}
