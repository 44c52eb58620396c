/** react-native-maps cannot load in a browser, which has the current location and typed coordinates. */
export function PinPicker(): null {
  return null
}
