import path from 'node:path'

/** Such a file never changes, so a browser may keep it for good. */
export const hasHashedName = (file: string): boolean =>
  /[.-][0-9a-f]{32}[.@]/.test(path.basename(file))
