import {
  calendarModule,
  emitterModule,
  permissionsModule,
  schedulerModule,
} from '@test/support/nativeReminders'
import { events, idle } from './parts'

/** The same doubles as under Jest. All phones of a test share one calendar. */
export const reminders = {
  modules: () => ({
    ExpoCalendar: calendarModule,
    ExpoNotificationScheduler: schedulerModule,
    ExpoNotificationPermissionsModule: permissionsModule,
    ExpoNotificationsEmitter: { ...emitterModule, ...events() },
    ExpoNotificationsHandlerModule: events(),
    ExpoNotificationChannelManager: idle('setNotificationChannelAsync'),
    ExpoNotificationPresenter: idle('dismissAllNotificationsAsync'),
    NotificationsServerRegistrationModule: idle('getRegistrationInfoAsync'),
    ExpoPushTokenManager: events(),
    ExpoBackgroundNotificationTasksModule: {},
    ExpoBadgeModule: {},
    ExpoNotificationCategoriesModule: {},
    ExpoNotificationChannelGroupManager: {},
  }),
}
