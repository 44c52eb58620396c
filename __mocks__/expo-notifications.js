/* global jest */
// Jest applies this to every phone test: the real library, above stand-ins for its native modules.
const native = require('../test/support/nativeReminders')

const BUILD = '../node_modules/expo-notifications/build'

for (const [name, standIn] of Object.entries({
  NotificationScheduler: native.schedulerModule,
  NotificationPermissionsModule: native.permissionsModule,
  NotificationsEmitterModule: native.emitterModule,
  NotificationChannelManager: { setNotificationChannelAsync: async () => null },
  NotificationChannelGroupManager: {},
  'DevicePushTokenAutoRegistration.fx': {},
})) {
  jest.doMock(`${BUILD}/${name}`, () => ({ __esModule: true, default: standIn }))
}

module.exports = jest.requireActual('expo-notifications')
