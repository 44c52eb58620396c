import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { AppState } from 'react-native'
import { logged } from '../diagnostics/errorLog'

const TASK = 'catch-up'
// The least that Android allows. Both systems also wait for a network, and may wait far longer.
const INTERVAL_MINUTES = 15

/** Runs `work` when the app leaves the foreground, and then whenever the system allows. */
export function runWhileAway(work: () => Promise<void>): void {
  const run = (): Promise<BackgroundTaskResult> =>
    work().then(
      () => BackgroundTaskResult.Success,
      logged('working in the background', BackgroundTaskResult.Failed),
    )
  defineTask(TASK, run)
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(
    logged('registering the background task'),
  )
  AppState.addEventListener('change', state => {
    if (state === 'background') void run()
  })
}
