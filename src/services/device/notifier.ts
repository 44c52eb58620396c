import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type { Destination } from '@/domain/reminders/reminders'
import { i18n } from '@/lib/i18n'
import { accessOf, type DeviceAccess } from './deviceAccess'

const CHANNEL = 'reminders'

interface ReminderNotification {
  id: string
  dueAt: number
  title: string
  body: string
  destination: Destination
}

interface NotifierListener {
  onOpen(destination: Destination): void
  mayInterrupt(): boolean
}

export interface Notifier {
  /** Replaces a pending notification of the same id. */
  schedule(reminder: ReminderNotification): Promise<void>
  cancel(id: string): Promise<void>
  requestPermission(): Promise<DeviceAccess>
  permission(): Promise<DeviceAccess>
  pending(): Promise<{ id: string; dueAt: unknown; title: unknown; body: unknown }[]>
  /** Cancels what is pending, and takes down what is showing. */
  clear(): Promise<void>
  /** Also reports the tap that started the app. Gives the way to stop. */
  listen(listener: NotifierListener): () => void
}

// Android 13 shows no permission prompt until a channel exists.
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('reminders.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  })
}

export const notifier: Notifier = {
  async schedule({ id, dueAt, title, body, destination }) {
    await openChannel()
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { ...destination, dueAt } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: dueAt,
        channelId: CHANNEL,
      },
    })
  },

  cancel: id => Notifications.cancelScheduledNotificationAsync(id),

  async requestPermission() {
    await openChannel()
    return accessOf(await Notifications.requestPermissionsAsync())
  },

  permission: async () => accessOf(await Notifications.getPermissionsAsync()),

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync()
    return requests.map(({ identifier, content: { title, body, data } }) => ({
      id: identifier,
      dueAt: data?.dueAt,
      title,
      body,
    }))
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync()
    await Notifications.dismissAllNotificationsAsync()
  },

  listen({ onOpen, mayInterrupt }) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return
      Notifications.clearLastNotificationResponse()
      onOpen(response.notification.request.content.data ?? {})
    }
    // Without a handler, nothing shows while the app is open.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: mayInterrupt(),
        shouldPlaySound: mayInterrupt(),
        shouldShowList: true,
        shouldSetBadge: false,
      }),
    })
    // After start-up has reopened any interrupted Quick Log, so that the tap has the last word.
    const launch = setTimeout(() => open(Notifications.getLastNotificationResponse()))
    const taps = Notifications.addNotificationResponseReceivedListener(open)
    return () => {
      clearTimeout(launch)
      taps.remove()
      Notifications.setNotificationHandler(null)
    }
  },
}
