import type { ReactElement } from 'react'
import { InspectionPage } from '@/components/features/inspections/InspectionPage'
import { RouteInspection } from '@/components/features/inspections/RouteInspection'

export default function InspectionDetail(): ReactElement {
  return <RouteInspection page={InspectionPage} />
}
