import { useEffect, useState } from 'react'
import { useSchemaForm } from '@/components/forms'
import { inspectionFormSchema, typedInspection } from '@/domain/inspection/form'
import type { Step } from '@/domain/inspection/steps'
import { useSession } from '@/hooks/useSession'
import { recoverShot } from '@/services/device/camera'
import type { OpenDraft } from '@/stores/inspectionDraft'
import { raiseShield } from '@/stores/shieldStore'
import { attachPhotos } from './attachPhotos'
import type { InspectionForm } from './inspectionForm'

interface DraftForm {
  form: InspectionForm
  step: Step
  goTo: (step: Step) => void
}

/** A form whose every change, and the step it is on, is kept in the draft. */
export function useDraftForm(opened: OpenDraft): DraftForm {
  const { photos } = useSession()
  const { startedAt, units, typed } = opened.draft
  // A draft from an earlier release lacks the fields added since.
  const filled = { ...typedInspection({ at: startedAt }, units), ...typed }
  const form = useSchemaForm(inspectionFormSchema({ at: startedAt }, units), filled)
  const [step, setStep] = useState(opened.draft.step)

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (name) opened.keep({ step, typed: values })
        },
      }),
    [form, opened, step],
  )
  useEffect(() => {
    const wasCutShort = typed.photoWork === 'choosing' || typed.photoWork === 'keeping'
    if (wasCutShort) void attachPhotos(form, photos, recoverShot)
  }, [form, photos, typed])

  function goTo(next: Step): void {
    raiseShield()
    setStep(next)
    // Looking through the steps answers nothing, so it starts no draft.
    if (opened.isPending()) opened.keep({ step: next, typed: form.getValues() })
  }
  return { form, step, goTo }
}
