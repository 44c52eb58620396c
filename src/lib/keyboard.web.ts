// A browser makes room for its keyboard itself, and the library would add Reanimated to first load.
export { Fragment as KeyboardProvider } from 'react'
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native'

export const useKeyboardHeight = (): number => 0
