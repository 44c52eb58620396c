import { Markup, markup } from './html'

export interface PaperSize {
  widthMm: number
  heightMm: number
}

export const PAPER = {
  A4: { widthMm: 210, heightMm: 297 },
  Letter: { widthMm: 215.9, heightMm: 279.4 },
} satisfies Record<string, PaperSize>

export interface Printable {
  /** Also names the file. */
  title: string
  language: string
  paper: PaperSize
  marginMm: number
  css: string
  body: Markup
}

/** A whole page that loads nothing else: iOS cannot print local images or fonts. */
export function printableHtml({ title, language, paper, marginMm, css, body }: Printable): string {
  const style = `
    @page { size: ${paper.widthMm}mm ${paper.heightMm}mm; margin: ${marginMm}mm }
    * { box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact }
    body { margin: 0; color: #000; font-family: Helvetica, Arial, sans-serif }
    ${css}`
  return markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8"><title>${title}</title><style>${new Markup(style)}</style></head><body>${body}</body></html>`
    .text
}
