import { workText, type WorkText } from '@/lib/workText'
import { useWording } from './useWording'

export function useWorkText(): WorkText {
  return workText(useWording())
}
