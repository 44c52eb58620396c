import { act, renderHook } from '@testing-library/react-native'
import { aSpringTreatment } from '@test/support/honey'
import { treatmentFormSchema, typedTreatment } from '@/domain/treatments/treatmentForm'
import { useEditForm } from './useEditForm'

const { data } = aSpringTreatment({ id: 'hive' }, { notes: 'Own note' })

function open(stored = {}) {
  const { result, rerender } = renderHook(
    now => useEditForm(treatmentFormSchema, typedTreatment(['hive'], '', { ...data, ...now })),
    { initialProps: stored },
  )
  const type = (name, text) => act(() => result.current.form.setValue(name, text))
  async function submit() {
    const { form, changesIn } = result.current
    let outcome
    await act(() =>
      form.handleSubmit(
        values => (outcome = changesIn(values)),
        errors => (outcome = { rejected: Object.keys(errors) }),
      )(),
    )
    return outcome
  }
  return { type, submit, syncIn: rerender }
}

test('blank fields that were left alone are no change', async () => {
  expect(await open().submit()).toEqual({})
})

test('only what was typed is saved, whatever syncs in meanwhile', async () => {
  const { type, submit, syncIn } = open()
  type('dose', '1 strip')
  syncIn({ withdrawalDays: 42 })
  syncIn({ withdrawalDays: 28, dose: '3 strips' })
  expect(await submit()).toEqual({ dose: '1 strip' })
})

test('what was typed is checked against the record as it is now', async () => {
  const { type, submit, syncIn } = open()
  type('endAt', '2025-05-01')
  syncIn({ startAt: '2025-05-20' })
  expect(await submit()).toEqual({ rejected: ['endAt'] })
})

test('correcting a record that the form would reject changes only that field', async () => {
  const { type, submit } = open({ endAt: '2205-06-01' })
  type('endAt', '2025-06-01')
  expect(await submit()).toEqual({ endAt: '2025-06-01' })
})
