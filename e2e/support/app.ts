import { expect } from '@playwright/test'
import { hasOfflineCopy } from './offlineCopy'

export const button = (page, name) => page.getByRole('button', { name, exact: true })
export const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true })
export const field = (page, name) => page.getByRole('textbox', { name, exact: true })
export const heading = (page, name) => page.getByRole('heading', { name, exact: true })
/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true })
/** A card or list row, by the text that it starts with. */
export const row = (page, title) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) })

export const option = (page, group, name) =>
  page
    .getByRole('radiogroup', { name: group })
    .getByRole('radio', { name: new RegExp(`^${name}\\b`) })

export async function signIn(page, { email, password }) {
  await page.goto('/')
  await field(page, 'Email').fill(email)
  await field(page, 'Password').fill(password)
  await button(page, 'Sign in').click()
  await page.getByRole('tablist').waitFor()
}

/** Waits until the app itself is stored, then cuts the network. */
export async function goOffline(page) {
  await expect.poll(() => hasOfflineCopy(page), { timeout: 60_000 }).toBe(true)
  await page.context().setOffline(true)
}

/** A return to the app makes it sync at once, so that no test waits for a poll or a retry. */
export const returnToApp = page =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))

export async function goOnline(page) {
  await page.context().setOffline(false)
  await returnToApp(page)
}

export async function choose(page, name, choice) {
  await page.getByRole('button', { name: new RegExp(`^${name}: `) }).click()
  await page.getByRole('radio', { name: choice }).click()
}

export async function fromMenu(page, name) {
  await button(page, 'More actions').click()
  await button(page, name).click()
}

export async function answer(page, queen, temperament, strength) {
  await option(page, 'Queen seen', queen).click()
  await option(page, 'Temperament', temperament).click()
  await option(page, 'Strength', strength).click()
}

/** Saves an image of the screen when `SCREENSHOTS` names a folder. */
export async function screenshot(page, name) {
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` })
}
