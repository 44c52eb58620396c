import { comb } from '@test/support/photos'
import { answer, button } from './app'

export async function answerWithPhoto(page) {
  await answer(page, 'Yes', 4, 3)
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Photo').click()
  const buffer = await (await comb(400, 300)).toBuffer()
  await (await chooser).setFiles({ name: 'frame.jpg', mimeType: 'image/jpeg', buffer })
  await button(page, 'Photo, added').waitFor()
  await page.getByRole('button', { name: /^Save/ }).click()
}
