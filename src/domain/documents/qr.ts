import { create } from 'qrcode'
import { Markup } from './html'

const QUIET_ZONE = 4

/** A QR code with its quiet zone, as an SVG that fills its container. */
export function qrMarkup(content: string): Markup {
  const { size, data } = create(content, { errorCorrectionLevel: 'M' }).modules
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z` : '',
  )
  const side = size + 2 * QUIET_ZONE
  return new Markup(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}" width="100%" height="100%" shape-rendering="crispEdges">` +
      `<rect width="${side}" height="${side}" fill="#fff"/><path d="${squares.join('')}"/></svg>`,
  )
}
