import type { LabelRun } from '@/domain/labels/labelSheets'
import { sharePdf } from './device/documents'

/** The QR encoder is loaded only when it is needed. */
export async function printLabels(run: LabelRun): Promise<void> {
  const { labelSheets } = await import('@/domain/labels/labelSheets')
  await sharePdf(labelSheets(run))
}
