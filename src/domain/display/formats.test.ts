import { formatsFor } from './formats'

test.each([
  [-0.3, 'metric', '0 °C'],
  [-0.5, 'metric', '-1 °C'],
  [-17.9, 'imperial', '0 °F'],
])('%s °C in %s units reads %s', (tempC, units, text) => {
  expect(formatsFor('en', units).measure('temperature', tempC)).toBe(text)
})
