import { execFileSync } from 'node:child_process'
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../../scripts/expo'

test('the generated native config gives Android 1 GB, and has iOS back the records up', () => {
  // Runs every config plugin as prebuild does, but writes no files.
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
    { env: EXPO_ENVIRONMENT, encoding: 'utf8' },
  )
  const { android, ios } = JSON.parse(output)._internal.modResults
  expect(
    android.gradleProperties.filter(({ key }) => key === 'AsyncStorage_db_size_in_MB'),
  ).toEqual([{ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' }])
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false)
})
