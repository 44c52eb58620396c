import { File, Paths } from 'expo-file-system'
import * as Print from 'expo-print'
import * as Sharing from 'expo-sharing'
import { printableHtml, type Printable } from '@/domain/documents/printable'

const POINTS_PER_MM = 72 / 25.4

// What a file system rejects, and what expo-file-system leaves unescaped in a URI.
const UNFIT_FOR_A_NAME = /[\0-\x1f/\\:*?"<>|#%[\]^]/g

const cacheFile = (name: string): File => new File(Paths.cache, name.replace(UNFIT_FOR_A_NAME, '-'))

/** Opens the share sheet with a file; a browser downloads it. */
export async function shareFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array,
): Promise<void> {
  const file = cacheFile(name)
  file.create({ overwrite: true })
  file.write(content)
  await Sharing.shareAsync(file.uri, { mimeType })
}

/** Opens the share sheet with a PDF; a browser opens its print dialog. */
export async function sharePdf(document: Printable): Promise<void> {
  const margin = document.marginMm * POINTS_PER_MM
  const { uri } = await Print.printToFileAsync({
    html: printableHtml(document),
    // Without these the page is US Letter.
    width: Math.round(document.paper.widthMm * POINTS_PER_MM),
    height: Math.round(document.paper.heightMm * POINTS_PER_MM),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would scale the text with the system's font size.
    textZoom: 100,
  })
  const file = cacheFile(`${document.title}.pdf`)
  await new File(uri).move(file, { overwrite: true })
  await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
}
