import { openApp, tap } from '@test/support/phoneApp'
import { Camera } from 'expo-camera'
import { act, screen } from 'expo-router/testing-library'
import { Linking } from 'react-native'
import { anApiaryWithHives } from '@test/support/records'

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native')
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView: props => <View testID="native-camera" {...props} />,
  }
})

const allowCamera = granted => Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted })

test('of a burst of scans only the first counts, and the camera then stops', async () => {
  allowCamera(true)
  const { hives, records } = anApiaryWithHives(2)
  await openApp(records, '/scan')
  const { onBarcodeScanned } = (await screen.findByTestId('native-camera')).props
  await act(async () => {
    for (const n of [0, 0, 1]) onBarcodeScanned({ data: hives[n].data.qrCode })
  })
  expect(screen).toHavePathname(`/hive/${hives[0].id}`)
  expect(screen.queryByTestId('native-camera', { includeHiddenElements: true })).toBeNull()
})

test('a denied camera leads to the settings, and starts once it is allowed', async () => {
  allowCamera(false)
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await openApp(anApiaryWithHives(1).records, '/scan')
  await tap('button', 'Open settings')
  expect(openSettings).toHaveBeenCalled()
  expect(screen.getByLabelText('Enter code')).toBeOnTheScreen()
  allowCamera(true)
  await tap('button', 'Try again')
  expect(await screen.findByTestId('native-camera')).toBeOnTheScreen()
})
