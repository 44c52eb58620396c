import { useFocusEffect, useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { Banner, Button, ConfirmSheet, Page, type PageProps } from '@/components/ui'
import { useAttempt } from '@/hooks/useAttempt'
import { useTranslation } from '@/hooks/useTranslation'
import { dismissNotice } from '@/stores/noticeStore'
import { raiseShield } from '@/stores/shieldStore'
import { FormScroll } from './FormScroll'

interface FormPageProps<Typed extends FieldValues, Values> extends Omit<PageProps, 'white'> {
  form: UseFormReturn<Typed, unknown, Values>
  /** Asked first. If the plan rejects, what was typed is still unsaved. */
  allows?: (values: Values) => boolean
  /** Saves, then navigates. If it rejects, the form stays and says why. */
  onSubmit: (values: Values) => Promise<void>
  submitLabel?: string
  /** Stays in view above the fields. */
  header?: ReactNode
}

/** A form that saves once however often it is tapped, and asks before typed text is lost. */
export function FormPage<Typed extends FieldValues, Values>({
  form,
  allows,
  onSubmit,
  submitLabel,
  header,
  footer,
  children,
  ...page
}: FormPageProps<Typed, Values>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { attempt, busy, failure } = useAttempt()
  const { isDirty, errors } = useFormState({ control: form.control })
  const [leaving, setLeaving] = useState<NavigationAction | null>(null)
  // The form as it was submitted: leaving that behind loses nothing.
  const submitted = useRef<string | null>(null)

  // The last save's "Saved locally" would seem to be about this form.
  useFocusEffect(dismissNotice)

  // iOS lets a swipe finish and then pushes the screen back, so the question would open mid-slide.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isDirty }), [navigation, isDirty])

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (submitted.current === JSON.stringify(form.getValues())) navigation.dispatch(action)
    else setLeaving(action)
  })

  async function submit(values: Values): Promise<void> {
    if (allows && !allows(values)) return
    submitted.current = JSON.stringify(form.getValues())
    await onSubmit(values).catch((error: unknown) => {
      submitted.current = null
      throw error
    })
    raiseShield()
  }

  const problem = failure ?? (Object.keys(errors).length > 0 ? t('invalid.seeAbove') : null)
  return (
    <Page {...page} white>
      {header}
      <FormScroll
        footer={
          <>
            {footer}
            {problem && <Banner tone="bad" text={problem} />}
            <Button
              label={submitLabel ?? t('common.save')}
              busy={busy}
              onPress={() => attempt(form.handleSubmit(submit))}
            />
          </>
        }
      >
        {children}
      </FormScroll>
      {leaving && (
        <ConfirmSheet
          title={t('discard.title')}
          text={t('discard.text')}
          confirmLabel={t('discard.confirm')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Page>
  )
}
