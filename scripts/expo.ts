/** Keeps Expo's command line from calling Expo's servers. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
}

export const EXPO_CLI: string = require.resolve('expo/bin/cli')
