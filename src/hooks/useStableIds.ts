import { useRef } from 'react'
import { newId } from '@/services/device/random'

/** A large save is written in parts. With the same id for each key, trying again doubles none. */
export function useStableIds(): (key: string) => string {
  const ids = useRef(new Map<string, string>())
  return key => {
    const id = ids.current.get(key) ?? newId()
    ids.current.set(key, id)
    return id
  }
}
