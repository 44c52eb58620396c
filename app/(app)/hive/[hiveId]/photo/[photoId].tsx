import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { PhotoViewerPage } from '@/components/features/photos/PhotoViewerPage'
import { MissingPage } from '@/components/ui'
import { useRouteHive } from '@/hooks/useRouteRecords'

export default function PhotoViewer(): ReactElement {
  const hive = useRouteHive()
  const { photoId } = useLocalSearchParams<{ photoId: string }>()
  return hive ? <PhotoViewerPage hiveId={hive.id} photoId={photoId} /> : <MissingPage />
}
