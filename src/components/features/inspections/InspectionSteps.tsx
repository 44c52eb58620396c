import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useTranslation } from '@/hooks/useTranslation'
import { KeyboardAvoidingView } from '@/lib/keyboard'
import { AppText, Banner, Page, PageScroll, RoundButton, Row } from '@/components/ui'
import { space } from '@/constants/theme'
import { unanswered, type InspectionValues } from '@/domain/inspection/form'
import { firstStepAsking, STEP_FIELDS, STEPS, type Step } from '@/domain/inspection/steps'
import { inspectionsNewestFirst } from '@/domain/inspection/summary'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useAttempt } from '@/hooks/useAttempt'
import { useHiveHistory } from '@/hooks/usePartition'
import { useSave } from '@/hooks/useSave'
import { goBack } from '@/lib/navigation'
import { newInspection } from '@/services/writes/inspectionWrites'
import type { OpenDraft } from '@/stores/inspectionDraft'
import { dismissNotice, notify } from '@/stores/noticeStore'
import { raiseShield } from '@/stores/shieldStore'
import { BlankNotice } from './BlankNotice'
import { CheckNext } from './CheckNext'
import { DraftNotice } from './DraftNotice'
import { GloveGutters } from './GloveGutters'
import { StepButtons } from './StepButtons'
import { StepFields } from './StepFields'
import { StepHint } from './StepHint'
import { StepsSheet } from './StepsSheet'
import { useAddedPhotos } from './useAddedPhotos'
import { useDraftForm } from './useDraftForm'

const ROOM_FOR_KEYPAD_AND_HINT = 780

interface InspectionStepsProps {
  hive: HiveRecord
  opened: OpenDraft
  onDiscarded: () => void
}

export function InspectionSteps({ hive, opened, onDiscarded }: InspectionStepsProps): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const { attempt, failure } = useAttempt()
  const { form, step, goTo } = useDraftForm(opened)
  const freePhotos = useAddedPhotos(form)
  const [hints, setHints] = useState(opened.firstTime)
  const isTall = useWindowDimensions().height >= ROOM_FOR_KEYPAD_AND_HINT
  const [jumping, setJumping] = useState(false)
  const earlier = inspectionsNewestFirst(useHiveHistory(hive.id).records).map(({ data }) => data)
  // Save points at the first blank answer. A second Save with that still blank keeps the blanks.
  const [pointedAt, setPointedAt] = useState<Step>()
  const index = STEPS.indexOf(step)
  const previous = STEPS[index - 1]
  const next = STEPS[index + 1]

  // The last Quick Log's Undo would lie just above Next, and seem to be about this inspection.
  useEffect(dismissNotice, [])
  const onLeave = useEffectEvent(() => {
    const text = t('common.pair', { name: hive.data.name, value: t('inspection.leftUnsaved') })
    if (opened.isPending()) notify({ failed: true, text })
  })
  useEffect(() => () => onLeave(), [])

  // Checked as a submit is, so that an error clears as soon as it is put right.
  const check = form.handleSubmit(
    () => goTo(next ?? step),
    errors => {
      const mine = STEP_FIELDS[step].some(field => field in errors)
      form.clearErrors(STEPS.flatMap(other => (other === step ? [] : STEP_FIELDS[other])))
      if (!mine) goTo(next ?? step)
    },
  )

  async function store(values: InspectionValues): Promise<void> {
    const blank = firstStepAsking(unanswered(values.findings))
    if (blank && blank !== pointedAt) {
      setPointedAt(blank)
      return goTo(blank)
    }
    await save(newInspection(opened.draft.inspectionId, hive, values))
    await opened.close('saved')
    raiseShield()
    goBack(`/hive/${hive.id}`)
  }
  const submit = form.handleSubmit(store, errors =>
    goTo(firstStepAsking(Object.keys(errors)) ?? step),
  )

  function jump(to: Step): void {
    setJumping(false)
    goTo(to)
  }

  async function discard(): Promise<void> {
    await opened.close('discarded')
    await freePhotos()
    onDiscarded()
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page
        white
        title={t('inspection.of', { hive: hive.data.name })}
        parent={`/hive/${hive.id}`}
        action={
          <RoundButton
            icon={hints ? 'lightbulb-off-outline' : 'lightbulb-outline'}
            label={t(hints ? 'inspection.hideHints' : 'inspection.showHints')}
            onPress={() => setHints(!hints)}
          />
        }
        footer={
          <>
            {failure && <Banner tone="bad" text={failure} />}
            <GloveGutters gap={0}>
              <StepButtons
                onPrevious={previous && (() => goTo(previous))}
                onNext={next && (() => check())}
                onSteps={() => setJumping(true)}
                onSave={() => attempt(submit)}
              />
            </GloveGutters>
          </>
        }
      >
        <PageScroll key={step}>
          <GloveGutters gap={space.sm}>
            {step === opened.draft.step && <DraftNotice opened={opened} onDiscard={discard} />}
            <Row spread>
              <AppText role="heading" aria-level={2} variant="sheetTitle" style={styles.fill}>
                {t(`inspection.step.${step}`)}
              </AppText>
              <AppText variant="caption">
                {t('round.place', { position: index + 1, total: STEPS.length })}
              </AppText>
            </Row>
            {step === pointedAt && <BlankNotice form={form} step={step} />}
            <StepFields
              form={form}
              step={step}
              units={opened.draft.units}
              atHive={{ earlier, opensKeypad: !hints || isTall }}
            />
            <CheckNext form={form} step={step} units={opened.draft.units} />
            {hints && <StepHint step={step} />}
          </GloveGutters>
        </PageScroll>
        {jumping && <StepsSheet form={form} current={step} onChoose={jump} />}
      </Page>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
