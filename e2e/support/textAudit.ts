import { LANGUAGES, tagOf } from '@/locales/languages'
import { textsIn } from './languages'

/** Runs in the page. Gives the texts on screen, and how any of them fail to fit. */
async function readScreen() {
  await document.fonts.ready
  const root = document.querySelector('[role=dialog]') ?? document.body
  const texts = []
  const faults = []
  function isBroken(node, { 0: word, index }) {
    const range = new Range()
    range.setStart(node, index)
    range.setEnd(node, index + word.length)
    return range.getClientRects().length > 1
  }
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    const node = walker.currentNode
    const element = node.parentElement
    // A jar label is drawn in the machine's own fonts, and has tests of its own.
    if (!/\p{L}/u.test(node.data) || element.closest('svg, textarea')) continue
    // The test account's address is random.
    if (/^\S+@\S+$/.test(node.data)) continue
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue
    texts.push(node.data)

    const { left, right } = element.getBoundingClientRect()
    const frame = element.parentElement.closest('button, [role=tab], [role=radio]') ?? document.body
    const room = frame.getBoundingClientRect()
    if (left < room.left - 1 || right > room.right + 1) faults.push(`overflows: ${node.data}`)
    const spareWidth = element.clientWidth - element.scrollWidth
    const spareHeight = element.clientHeight - element.scrollHeight
    // The brief gives up its end by design. The glove audit checks that its warnings show whole.
    if (element.closest('[data-testid=brief]')) continue
    if (spareWidth < -1 || spareHeight < -4) faults.push(`cut short: ${node.data}`)
    else if ([...node.data.matchAll(/\p{L}+/gu)].some(word => isBroken(node, word)))
      faults.push(`word broken: ${node.data}`)
  }
  return { texts, faults }
}

const wordsOf = text => text.toLowerCase().match(/\p{L}{3,}/gu) ?? []
const valuesOf = value =>
  value && typeof value === 'object' ? Object.values(value).flatMap(valuesOf) : [String(value)]
const vocabulary = source =>
  new Set(valuesOf(source).flatMap(text => wordsOf(text.replace(/{{.*?}}/g, ' '))))

/** Some are English words: "may", "set", "out". */
const monthsIn = language =>
  Array.from({ length: 12 }, (_, month) =>
    new Date(2027, month).toLocaleString(tagOf(language), { month: 'short' }),
  )

/** Makes a reader of the screen that also finds raw keys and leftover English. */
export function createTextAudit(language) {
  const english = textsIn('en')
  // The last are in the sample records, in every language.
  const own = vocabulary([textsIn(language), LANGUAGES, monthsIn(language), 'DEMO Langstroth'])
  const foreign = new Set([...vocabulary(english)].filter(word => !own.has(word)))
  const rawKey = new RegExp(`\\b(${Object.keys(english).join('|')})\\.[a-zA-Z]{2}|{{`)
  return async page => {
    const { texts, faults } = await page.evaluate(readScreen)
    for (const text of texts) {
      if (rawKey.test(text)) faults.push(`raw key: ${text}`)
      else if (wordsOf(text).some(word => foreign.has(word))) faults.push(`English: ${text}`)
    }
    return { texts, faults }
  }
}
