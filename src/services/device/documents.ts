import { File, Paths } from 'expo-file-system'
import * as Print from 'expo-print'
import * as Sharing from 'expo-sharing'
import { printableHtml, type Printable } from '@/domain/documents/printable'

const POINTS_PER_MM = 72 / 25.4

const cacheFile = (name: string): File =>
  new File(Paths.cache, name.replace(/[/\\:*?"<>|#%]/g, '-'))

/** Opens the share sheet with a text file; a browser downloads it. */
export async function shareText(name: string, mimeType: string, text: string): Promise<void> {
  const file = cacheFile(name)
  file.create({ overwrite: true })
  file.write(text)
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
  })
  const file = cacheFile(`${document.title}.pdf`)
  await new File(uri).move(file, { overwrite: true })
  await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
}
