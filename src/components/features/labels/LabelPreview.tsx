import { useState, type ReactElement } from 'react'
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Rect, Text } from 'react-native-svg'
import { colors, radii, space } from '@/constants/theme'
import { LABEL_CLEARANCE_MM } from '@/domain/documents/sheets'
import { LABEL_INK, type LabelLayout, type TextLine } from '@/domain/labels/layout'
import { fontFamilyOf } from '@/domain/labels/lettering'
import { useTranslation } from '@/hooks/useTranslation'
import { useKeyboardHeight } from '@/lib/keyboard'
import { BuyersCode } from '../batches/BuyersCode'

/** A phone takes one family, not a list: the one that its print engine picks from that list. */
function familyOf(line: TextLine): string | undefined {
  const families = fontFamilyOf(line).split(', ')
  return Platform.select({ ios: families[0], android: families.at(-1), web: families.join() })
}

const SHARE_OF_SCREEN = 0.22
/** What the title, one field and the button need above the keyboard. */
const ROOM_TO_TYPE = 290

/** Draws the layout that is printed. */
export function LabelPreview({
  layout,
  url,
}: {
  layout: LabelLayout
  url: string | null
}): ReactElement {
  const { t } = useTranslation()
  const [shownWidth, setShownWidth] = useState(0)
  const { width, height, boxes, lines, qr } = layout
  const margins = 2 * LABEL_CLEARANCE_MM
  const aspectRatio = (width + margins) / (height + margins)
  const screenHeight = useWindowDimensions().height
  const spare = screenHeight - useKeyboardHeight() - ROOM_TO_TYPE
  const maxWidth = Math.max(0, Math.min(screenHeight * SHARE_OF_SCREEN, spare)) * aspectRatio
  // Scaled here and not by a viewBox, because phones space very small fonts badly.
  const points = (mm: number): number => (mm * shownWidth) / (width + margins)
  return (
    <View
      role="group"
      aria-label={t('label.preview')}
      onLayout={({ nativeEvent }) => setShownWidth(nativeEvent.layout.width)}
      style={[styles.label, { aspectRatio, maxWidth }]}
    >
      {shownWidth > 0 && (
        <View>
          <Svg width={points(width)} height={points(height)}>
            {boxes.map((box, index) => (
              <Rect
                key={index}
                {...box}
                x={points(box.x)}
                y={points(box.y)}
                width={points(box.width)}
                height={points(box.height)}
                strokeWidth={points(box.strokeWidth)}
              />
            ))}
            {lines.map((line, index) => (
              <Text
                key={index}
                x={points(line.x)}
                y={points(line.y)}
                fill={LABEL_INK}
                fontSize={points(line.size)}
                fontFamily={familyOf(line)}
                fontWeight={line.bold ? 'bold' : 'normal'}
                textAnchor={line.anchor}
              >
                {line.text}
              </Text>
            ))}
          </Svg>
          {url && (
            <View style={[styles.code, { left: points(qr.x), top: points(qr.y) }]}>
              <BuyersCode url={url} size={points(qr.side)} />
            </View>
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  label: {
    width: '92%',
    alignSelf: 'center',
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  code: { position: 'absolute' },
})
