import { events } from './parts'

const AVAILABLE = 2

export const tasks = {
  state: () => ({ tasks: new Set() }),

  modules: phone => ({
    ExpoBackgroundTask: {
      getStatusAsync: async () => AVAILABLE,
      registerTaskAsync: async name => phone.tasks.add(name),
    },
    ExpoTaskManager: {
      ...events(),
      EVENT_NAME: 'execute',
      isTaskRegisteredAsync: async name => phone.tasks.has(name),
      notifyTaskFinishedAsync: async () => phone.onTaskFinished(),
    },
  }),
}
