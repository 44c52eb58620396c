import type { ReactNode } from 'react'
import { glove } from '@/constants/theme'
import { lineHeightOf, wrap } from './textFit'

interface Paragraph {
  text: string
  size: number
  color?: string
  /** Not bold: the keeper's own words. */
  plain?: boolean
  /** Never left alone at the foot of a page. */
  heading?: boolean
}

export type Block = Paragraph | { node: ReactNode; height: number }

/** Fills pages of this size in order. A paragraph runs on to the next page; a node moves whole. */
export function paginate(blocks: readonly Block[], width: number, height: number): Block[][] {
  const pages: Block[][] = [[]]
  let left = height

  function makeRoom(needed: number): void {
    if (needed <= left || left === height) return
    pages.push([])
    left = height
  }
  function place(block: Block, taken: number): void {
    pages.at(-1)?.push(block)
    left -= taken + glove.gap
  }
  function pour(paragraph: Paragraph): void {
    const lineHeight = lineHeightOf(paragraph.size)
    const lines = wrap(paragraph.text, paragraph.size, width)
    if (paragraph.heading) makeRoom((lines.length + 2) * lineHeight)
    while (lines.length > 0) {
      makeRoom(lineHeight)
      const fitting = lines.splice(0, Math.max(1, Math.floor(left / lineHeight)))
      place({ ...paragraph, text: fitting.join('').trimEnd() }, fitting.length * lineHeight)
    }
  }

  for (const block of blocks) {
    if ('node' in block) {
      makeRoom(block.height)
      place(block, block.height)
    } else {
      for (const text of block.text.split('\n')) if (text.trim()) pour({ ...block, text })
    }
  }
  return pages
}
