import { File, Paths } from 'expo-file-system'
import * as Print from 'expo-print'
import * as Sharing from 'expo-sharing'
import { printableHtml, type Printable } from '@/domain/documents/printable'

const POINTS_PER_MM = 72 / 25.4

// A file name holds 255 bytes, and a character takes up to four.
const LONGEST_STEM = 60
// What a file system rejects, and what expo-file-system leaves unescaped in a URI.
const UNFIT_FOR_A_NAME = /[\0-\x1f/\\:*?"<>|#%[\]^]/g

function cacheFile(name: string): File {
  const { name: stem, ext } = Paths.parse(name.replace(UNFIT_FOR_A_NAME, '-'))
  const letters = [...stem]
  // The end tells one year's or one batch's file from another's.
  if (letters.length > LONGEST_STEM)
    letters.splice(LONGEST_STEM / 2, letters.length - LONGEST_STEM, '…')
  return new File(Paths.cache, letters.join('') + ext)
}

/** Opens the share sheet with a file; a browser downloads it. */
export async function shareText(
  name: string,
  mimeType: string,
  text: string | Uint8Array,
): Promise<void> {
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
    // Android would scale the text with the system's font size.
    textZoom: 100,
  })
  const file = cacheFile(`${document.title}.pdf`)
  await new File(uri).move(file, { overwrite: true })
  await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
}
