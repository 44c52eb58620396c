import { existsSync } from 'node:fs'
import path from 'node:path'

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(folder, name)),
  )
  .find(existsSync)

/** `CHROMIUM` names the browser; otherwise one on the PATH, and failing that Playwright's own. */
export const chromiumOptions = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: ['--disable-gpu', '--disable-quic'],
}
