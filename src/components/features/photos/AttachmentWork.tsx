import type { ReactElement } from 'react'

export function AttachmentWork(): ReactElement | null {
  return null
}
