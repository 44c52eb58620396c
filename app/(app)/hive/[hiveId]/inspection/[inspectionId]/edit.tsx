import type { ReactElement } from 'react'
import { EditInspectionPage } from '@/components/features/inspections/EditInspectionPage'
import { RouteInspection } from '@/components/features/inspections/RouteInspection'

export default function EditInspection(): ReactElement {
  return <RouteInspection page={EditInspectionPage} />
}
