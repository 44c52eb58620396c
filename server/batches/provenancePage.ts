import { Markup, markup } from '@/domain/documents/html'
import { formatsFor } from '@/domain/display/formats'
import type { Spoken } from '../language'
import type { Provenance } from './findProvenance'

const STYLE = new Markup(`
  body { margin: 0; background: #F9FAFB; color: #111827; font: 1rem/1.5 Inter, system-ui, sans-serif }
  main { max-width: 32rem; margin: auto; padding: 1.5rem 1rem; overflow-wrap: anywhere }
  h1 { margin: 0 0 1rem; font-size: 1.5rem; line-height: 1.3 }
  dl { margin: 0; padding: 0.25rem 1rem 1rem; border-radius: 12px; background: #fff }
  dt, p { margin-top: 0.75rem; color: #4B5563; font-size: 0.875rem }
  dd { margin: 0; font-size: 1.125rem; font-weight: 600 }`)

function page(language: string, title: string, content: Markup): string {
  return markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><meta name="robots" content="noindex"><title>${title}</title><style>${STYLE}</style></head><body><main><h1>${title}</h1>${content}</main></body></html>`
    .text
}

export function provenancePage(
  batch: Provenance | null,
  { language, texts: { provenance: words } }: Spoken,
): string {
  if (!batch) return page(language, words.unknownTitle, markup`<p>${words.unknownText}</p>`)
  const facts = [
    [words.batch, batch.number],
    [words.honeyType, batch.honeyTypes.join(', ')],
    [words.harvested, batch.months.map(formatsFor(language, 'metric').month).join(', ')],
    [words.producer, batch.producer],
    [words.region, batch.region],
    [words.country, batch.country],
  ].map(([name, value]) => value && markup`<dt>${name}</dt><dd>${value}</dd>`)
  return page(language, words.title, markup`<dl>${facts}</dl><p>${words.source}</p>`)
}
