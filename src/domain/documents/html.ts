import { escape } from 'html-escaper'

/** Text that is already HTML. */
export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | string | number | null | undefined | false | readonly Part[]

function render(part: Part): string {
  if (part instanceof Markup) return part.text
  if (typeof part === 'object') return part?.map(render).join('') ?? ''
  return part === undefined || part === false ? '' : escape(String(part))
}

/** A template tag that escapes every value, so that users' text stays text in a page or a PDF. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(strings.map((text, index) => text + render(parts[index])).join(''))
}
