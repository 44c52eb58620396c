import { existsSync } from 'node:fs'
import path from 'node:path'

const onPath = (...names) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => names.map(name => path.join(folder, name)))
    .find(existsSync)

// Chromium reads only the last such list, so this one repeats Playwright's own.
const PLAYWRIGHT_DISABLES =
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,LensOverlay,MediaRouter,PaintHolding,SuppressFullscreenFromUnfocusedView,ThirdPartyStoragePartitioning,AvoidCorsURLLoaderRestartOnRedirect,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch'
// Each new window would spend over a second of CPU on loading these.
const ADDRESS_BAR_POPUPS = 'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup'

/** `CHROMIUM` names the browser; otherwise one on the PATH, and failing that Playwright's own. */
export const chromiumOptions = {
  executablePath: process.env.CHROMIUM ?? onPath('chromium', 'chromium-browser', 'google-chrome'),
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${PLAYWRIGHT_DISABLES},${ADDRESS_BAR_POPUPS}`,
  ],
}

/** The same engine without the browser around it, if installed. It opens a profile far faster. */
export const headlessShellOptions = {
  ...chromiumOptions,
  executablePath:
    process.env.CHROMIUM ?? onPath('chromium-headless-shell') ?? chromiumOptions.executablePath,
}
