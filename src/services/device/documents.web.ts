import { printableHtml, type Printable } from '@/domain/documents/printable'

const FRAME_ID = 'print-frame'
const DOWNLOAD_START_MS = 60_000

export async function shareFile(name: string, mimeType: string, content: BlobPart): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS)
}

// expo-print ignores the HTML in a browser, and prints the app's own page.
export async function sharePdf(printable: Printable): Promise<void> {
  document.getElementById(FRAME_ID)?.remove()
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    hidden: true,
    srcdoc: printableHtml(printable),
  })
  await new Promise(resolve => {
    frame.onload = resolve
    document.body.append(frame)
  })
  frame.contentWindow?.print()
}
