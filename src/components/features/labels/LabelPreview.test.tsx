import { fireEvent, render, screen } from '@testing-library/react-native'
import { labelData } from '@test/support/honey'
import { layOutLabel } from '@/domain/labels/layout'
import '@/lib/i18n'
import { LabelPreview } from './LabelPreview'

test('a phone draws the label’s text in one font family', () => {
  const weight = { phrases: ['340 g'], figureMm: 4, clearMm: 1 }
  const text = { name: 'Ann & Sons', details: [['L2025-001']], weight }
  render(<LabelPreview layout={layOutLabel(labelData() as never, text)} url={null} />)
  fireEvent(screen.getByLabelText('Label preview'), 'layout', {
    nativeEvent: { layout: { width: 328 } },
  })
  const drawn = JSON.stringify(screen.toJSON())
  expect(drawn).toContain('"content":"Ann & Sons"')
  expect(drawn).toContain('"content":"L2025-001"')
  expect(drawn).toMatch(/"fontFamily":"(Helvetica|sans-serif)"/)
})
