import { button, row } from './app'

export const chosen = page => page.getByRole('radio', { checked: true })

export async function startRound(page) {
  await row(page, 'Orchard').click()
  await button(page, 'Start round').click()
}

export async function stopTime(page) {
  await page.clock.install()
  await page.clock.pauseAt(Date.now() + 1000)
}

export async function countTaps(context) {
  const taps = { count: 0 }
  await context.exposeFunction('noteTap', () => taps.count++)
  await context.addInitScript(() => addEventListener('pointerup', () => window.noteTap(), true))
  return taps
}
