import { StyleSheet } from 'react-native'
import { colors, fonts, space } from '@/constants/theme'

/** For the ruled parts of a hive's card. */
export const cardStyles = StyleSheet.create({
  part: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.fill,
  },
  label: { fontFamily: fonts.medium },
  pressed: { backgroundColor: colors.fill },
})
