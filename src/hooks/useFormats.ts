import type { Formats } from '@/domain/display/formats'
import { useWording } from './useWording'

export function useFormats(): Formats {
  return useWording().formats
}
