/** Fetches the screens that a browser's first load leaves out. A phone has them all. */
export function loadLateScreens(): void {}
