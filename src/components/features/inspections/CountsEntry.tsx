import { useState, type ReactElement, type ReactNode } from 'react'
import { useController, useFormState, useWatch } from 'react-hook-form'
import { StyleSheet, TextInput, View } from 'react-native'
import {
  fittingSize,
  GloveButton,
  GloveRow,
  GloveText,
  Keypad,
  useGloveWidth,
} from '@/components/glove'
import { FieldMessage } from '@/components/ui'
import { colors, fonts, glove, radii, space, tones } from '@/constants/theme'
import { typedMitesPer100 } from '@/domain/inspection/visitFields'
import { afterKey, type Key } from '@/domain/quickLog/keypad'
import { readNumber, typedNumber } from '@/domain/typing/numbers'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import { raiseShield } from '@/stores/shieldStore'
import type { InspectionEntryProps } from './inspectionForm'
import { LastTime, type Earlier } from './LastTime'

const LARGEST = 9999

export interface Count {
  name: 'framesBees' | 'broodFrames' | 'storesKg' | 'miteCount' | 'sampleBees' | 'miteDropPerDay'
  label: string
}

interface CountBoxProps extends InspectionEntryProps, Count {
  abreast: number
  isOpen: boolean
  onOpen: () => void
}

/** A text field that never raises the keyboard. A real keyboard still types into it. */
function CountBox({ form, name, label, abreast, isOpen, onOpen }: CountBoxProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name })
  const mark = useFormats().number(0.5).charAt(1)
  const room = { width: useGloveWidth(abreast) - space.md, height: 32 }
  return (
    <View style={[styles.box, isOpen && styles.open, error && styles.invalid]}>
      <GloveText
        aria-hidden
        size={fittingSize(label, abreast > 1 ? 12 : 15, room)}
        lines={2}
        style={[styles.label, abreast === 1 && styles.lone]}
      >
        {label}
      </GloveText>
      <TextInput
        aria-label={label}
        inputMode="none"
        caretHidden
        maxFontSizeMultiplier={1}
        placeholder="—"
        placeholderTextColor={colors.muted}
        value={value.replace('.', mark)}
        onChangeText={onChange}
        onFocus={onOpen}
        onPress={onOpen}
        style={styles.value}
      />
    </View>
  )
}

interface CountsEntryProps extends InspectionEntryProps {
  counts: [Count, ...Count[]]
  earlier: Earlier
  startsOpen?: boolean
  /** Shown above the numbers, until the keypad needs its room. */
  children?: ReactNode
}

/** A step's numbers, and one keypad for whichever of them was tapped last. */
export function CountsEntry(props: CountsEntryProps): ReactElement {
  const { form, counts, earlier, startsOpen, children } = props
  const { t } = useTranslation()
  const formats = useFormats()
  const { control } = form
  const [open, setOpen] = useState(startsOpen ? counts[0].name : null)
  // The first digit replaces what the box held, such as the usual sample of 300.
  const [replaces, setReplaces] = useState(true)
  const { errors } = useFormState({ control })
  const error = counts.map(({ name }) => errors[name]?.message).find(Boolean)
  const [miteCount, sampleBees] = useWatch({ control, name: ['miteCount', 'sampleBees'] })
  const per100 = counts[0].name === 'miteCount' ? typedMitesPer100({ miteCount, sampleBees }) : null
  const shown = open ?? counts[0].name
  const isSample = shown === 'miteCount' || shown === 'sampleBees'

  function choose(name: Count['name']): void {
    // Keys are about to appear under the finger.
    if (!open && children) raiseShield()
    setOpen(name)
    setReplaces(true)
  }
  function press(key: Key): void {
    const reading = readNumber(replaces && typeof key === 'number' ? '' : form.getValues(shown))
    const typed = afterKey('value' in reading ? reading.value : null, key)
    if ((typed ?? 0) > LARGEST) return
    setReplaces(false)
    form.setValue(shown, typedNumber(typed), { shouldDirty: true })
    form.clearErrors(counts.map(({ name }) => name))
  }

  return (
    <View style={styles.entry}>
      {!open && children}
      <GloveRow>
        {counts.map(count => (
          <CountBox
            key={count.name}
            form={form}
            {...count}
            abreast={counts.length}
            isOpen={count.name === open}
            onOpen={() => choose(count.name)}
          />
        ))}
      </GloveRow>
      <FieldMessage error={error} />
      <LastTime earlier={earlier} fields={isSample ? ['miteCount', 'sampleBees'] : [shown]} />
      {open && (
        <Keypad
          onKey={press}
          inPlaceOfHalf={
            isSample && (
              <GloveButton abreast={3} label={t('common.done')} onPress={() => setOpen(null)} />
            )
          }
        />
      )}
      {per100 !== null && (
        <GloveText size={16}>{t('mites.per100', { value: formats.number(per100, 2) })}</GloveText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  entry: { gap: glove.gap },
  box: {
    flex: 1,
    borderRadius: radii.card,
    borderWidth: glove.border,
    borderColor: colors.ink,
    backgroundColor: colors.white,
  },
  open: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  invalid: { borderColor: tones.bad.text, backgroundColor: tones.bad.ground },
  label: { textAlign: 'center', paddingHorizontal: space.xs, paddingTop: 1 },
  lone: { paddingTop: 6 },
  value: {
    outlineStyle: 'solid',
    outlineWidth: 0,
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingTop: 26,
    paddingBottom: 0,
    borderRadius: radii.card,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: 26,
    color: colors.ink,
  },
})
