import type { ReactElement } from 'react'
import type { ApiaryRecord } from '@/domain/yards'

export function PrintTagsButton(_props: { apiary: ApiaryRecord }): ReactElement | null {
  return null
}
