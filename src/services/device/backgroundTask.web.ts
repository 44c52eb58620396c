/** A hidden tab keeps syncing by itself, and a closed one cannot. */
export function runWhileAway(_work: () => Promise<void>): void {}
