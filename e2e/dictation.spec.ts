import { anApiaryWithHives } from '@test/support/records'
import { button, field, heading, screenshot, shown } from './support/app'
import { expect, test } from './support/fixtures'
import { gloveFaults } from './support/gloveAudit'
import { chosen, countTaps, startRound } from './support/round'

const NUMBERS = ['zero', 'one', 'two', 'three', 'four', 'five']

/** What is said besides the strength, with the findings and the work that it means. */
const REMARKS = [
  ['saw the queen and they were very calm', { queenStatus: 'seen', temperament: 5 }],
  ['no sign of the queen but plenty of eggs', { queenAnswer: 'no', eggsSeen: true }],
  ['swarm cells and the wash gave fifteen mites', { swarmCells: true, miteCount: 15 }],
  ['nasty last week but gentle today added a super', { temperament: 5 }, 'super_added'],
  [
    'queen scene brood on three frames gave them syrup',
    { queenStatus: 'seen', broodFrames: 3 },
    'fed',
  ],
]

/** Writes word by word, and every so often goes back over all that it wrote, as keyboards do. */
function dictate(page, speech) {
  return field(page, 'Notes').evaluate(
    async (input, [words, numbers]) => {
      const setText = Object.getOwnPropertyDescriptor(HTMLTextAreaElement.prototype, 'value').set
      const tidied = text =>
        text
          .replace(/\b(one|two|three|four|five)\b/g, word => numbers.indexOf(word))
          .replace(/ save hive (\w)/g, (_, letter) => `. Save hive. ${letter.toUpperCase()}`)
          .replace(/Save hive(?=.{150})/, 'Safe five')
      for (const [index, word] of words.entries()) {
        if (document.activeElement !== input) throw new Error(`Dictation ended before "${word}"`)
        const text = `${input.value} ${word}`
        setText.call(input, index % 7 ? text : tidied(text))
        input.dispatchEvent(new Event('input', { bubbles: true }))
        await new Promise(resolve => setTimeout(resolve, 10))
      }
    },
    [speech.split(' '), NUMBERS],
  )
}

test('20 hives are spoken in one dictation, with rewrites and no touch', async ({
  page,
  context,
  keeper,
}) => {
  const taps = await countTaps(context)
  const { hives, records } = anApiaryWithHives(20)
  const account = await keeper(records)
  const visits = hives.map(({ id }, index) => {
    const [remark, findings, kind] = REMARKS[index % REMARKS.length]
    const strength = (index % 4) + 1
    return {
      words: `${remark} strength ${NUMBERS[strength]} save hive`,
      data: { hiveId: id, strength, ...findings },
      kind,
    }
  })
  await startRound(page)
  await button(page, 'Notes').click()
  await expect(field(page, 'Notes')).toBeFocused()
  taps.count = 0

  await dictate(page, visits.map(({ words }) => words).join(' '))
  await expect(heading(page, '20 of 20 logged')).toBeVisible()
  expect(taps.count).toBe(0)

  await expect(shown(page, 'Everything is synced')).toBeVisible({ timeout: 30_000 })
  const inOrder = async type => {
    const saved = (await account.pull(type)).map(({ data }) => data)
    return hives.flatMap(({ id }) => saved.filter(({ hiveId }) => hiveId === id))
  }
  const inspections = await inOrder('inspection')
  expect(inspections).toMatchObject(visits.map(({ data }) => data))
  expect(inspections.map(({ notes }) => notes.split(' ').length)).toEqual(
    visits.map(({ words }) => words.split(' ').length - 2),
  )
  expect(await inOrder('action')).toMatchObject(
    visits.flatMap(({ kind, data }) => (kind ? { kind, hiveId: data.hiveId } : [])),
  )
})

test('what was heard is shown for gloves, and a kill just after "save hive" loses nothing', async ({
  page,
  keeper,
}) => {
  const account = await keeper(anApiaryWithHives(4).records)
  await page.setViewportSize({ width: 360, height: 640 })
  await startRound(page)
  await button(page, 'Notes').click()
  await screenshot(page, 'dictation-empty')
  await dictate(page, 'queen seen swarm cells strength four')
  await screenshot(page, 'dictation-few')
  await dictate(page, 'calm six frames of brood fed them syrup needs a super next time')
  await button(page, 'Swarm cells, drop').click()
  await button(page, 'Queen seen, drop').hover()
  expect(await gloveFaults(page)).toEqual([])
  await screenshot(page, 'dictation-many')

  // What a keyboard leaves of the screen.
  await page.setViewportSize({ width: 360, height: 380 })
  await field(page, 'Notes').focus()
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 })
  await screenshot(page, 'dictation-keyboard')
  await page.setViewportSize({ width: 360, height: 640 })

  await dictate(page, 'save hive strength two')
  await page.reload()
  await expect(heading(page, 'Hive 2')).toBeVisible()
  await expect(chosen(page)).toHaveText([/^2/])
  await expect
    .poll(() => account.pull('inspection'))
    .toMatchObject([{ data: { strength: 4, broodFrames: 6 } }])

  await page.getByRole('button', { name: /^Notes/ }).click()
  await page.keyboard.type(' skip hive')
  await expect(shown(page, 'Skipped: Hive 2')).toBeVisible()
  await expect(field(page, 'Notes')).toHaveValue('strength two skip hive')

  // A glove brushes the earlier hive's words.
  await field(page, 'Notes').click({ position: { x: 40, y: 20 } })
  await page.keyboard.type(' queenless')
  await expect(button(page, 'Queenless, drop')).toBeVisible()
  await screenshot(page, 'dictation-skipped')
})
