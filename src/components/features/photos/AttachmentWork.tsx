import { useEffect } from 'react'
import { useSession } from '@/hooks/useSession'
import { startAttachmentWork } from '@/stores/attachmentWork'

export function AttachmentWork(): null {
  const session = useSession()
  useEffect(() => startAttachmentWork(session), [session])
  return null
}
