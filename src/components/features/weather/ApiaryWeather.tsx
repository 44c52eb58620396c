import type { ReactElement } from 'react'
import type { ApiaryRecord } from '@/domain/yards'

export function ApiaryWeather(_props: { apiary: ApiaryRecord }): ReactElement | null {
  return null
}
