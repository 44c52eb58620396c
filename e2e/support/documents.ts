import { execFileSync } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import jsQR from 'jsqr'
import sharp from 'sharp'

/** Taps `target` and gives the text of the file that it downloads. */
export async function downloadFrom(page, target) {
  const [download] = await Promise.all([page.waitForEvent('download'), target.click()])
  return readFileSync(await download.path(), 'utf8')
}

/** Taps `target` and gives the PDF that the browser makes of what the app sent to print. */
export async function printFrom(page, target) {
  await page.evaluate(() => document.getElementById('print-frame')?.remove())
  await target.click()
  const html = await page.locator('#print-frame').getAttribute('srcdoc')
  const printer = await page.context().newPage()
  await printer.setContent(html)
  const pdf = await printer.pdf({ preferCSSPageSize: true, printBackground: true })
  await printer.close()
  return pdf
}

// These two need Poppler's tools.
export const pdfText = pdf =>
  execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf }).toString()

/** One PNG for each page. */
export function pdfPageImages(pdf, dpi = 150) {
  const folder = mkdtempSync(path.join(tmpdir(), 'beekeeping-log-pdf-'))
  execFileSync('pdftoppm', ['-png', '-r', String(dpi), '-', path.join(folder, 'page')], {
    input: pdf,
  })
  const images = readdirSync(folder)
    .sort()
    .map(name => readFileSync(path.join(folder, name)))
  rmSync(folder, { recursive: true })
  return images
}

/** The text of the one QR code in an image. */
export async function readQr(image) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data
}
