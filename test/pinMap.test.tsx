import { fireEvent, render, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { PinMap } from '@/components/features/apiaries/PinMap'
import { PinPicker } from '@/components/features/apiaries/PinPicker'
import '@/lib/i18n'

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }))
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }))

test('Android offers the map only when it was built with a key', async () => {
  const offered = async hasMapsKey => {
    Constants.expoConfig.extra.hasMapsKey = hasMapsKey
    await render(<PinPicker position={null} onChange={jest.fn()} />)
    return screen.queryByLabelText('Choose on a map') !== null
  }
  expect(await offered(false)).toBe(Platform.OS === 'ios')
  expect(await offered(true)).toBe(true)
})

test('a tap on the map places the pin', async () => {
  const onChange = jest.fn()
  await render(<PinMap position={null} onChange={onChange} />)
  await fireEvent.press(screen.getByLabelText('Tap the map to place the pin.'), {
    nativeEvent: { coordinate: { latitude: -33.9, longitude: 18.4 } },
  })
  expect(onChange).toHaveBeenCalledWith({ lat: -33.9, lon: 18.4 })
})
