import { apiaryFormSchema, typedApiary } from './apiaryForm'

const submit = typed =>
  apiaryFormSchema(['Almond Ranch']).safeParse({ ...typedApiary(), name: 'Moor', ...typed })

test.each([
  '51.61, -1.33',
  ' 51.61,-1.33',
  '51,61 -1,33',
  '51,61; -1,33',
  '51.61°N 1.33°W',
  '51.61° N, 1.33° W',
  '(51.61, -1.33)',
  `51°36'36.0"N 1°19'48.0"W`,
  '51° 36′ 36″ N, 1° 19′ 48″ W',
  "51˚36'36''N,1˚19'48''W",
  "N 51° 36.600' W 001° 19.800'",
  '51 36 36 n 1 19 48 w',
  '51:36:36 -1:19:48',
])('the pair %j, pasted as the latitude, gives both coordinates', lat =>
  expect(submit({ lat, lon: '4' }).data).toMatchObject({ lat: 51.61, lon: -1.33 }),
)

test.each([
  [{ lat: '51,61' }, 'halfCoordinates'],
  [{ lat: '51.61, -1.33, 20', lon: '4' }, 'notANumber'],
  [{ lat: `51°76'36"N 1°19'48"W`, lon: '4' }, 'notANumber'],
  [{ name: ' almond  ranch' }, 'apiaryNameTaken'],
])('%j is questioned', (typed, key) => {
  expect(submit(typed).error.issues).toMatchObject([{ params: { key } }])
})
