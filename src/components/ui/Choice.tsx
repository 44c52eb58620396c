import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { colors } from '@/constants/theme'
import { useTranslation } from '@/hooks/useTranslation'
import { AppText } from './AppText'
import { Chip } from './Chip'
import { FieldFrame, type FieldNote } from './FieldFrame'
import { Icon } from './Icon'
import { Options, type OptionsProps } from './Options'
import { Row } from './Row'
import { Sheet } from './Sheet'
import { Pressable } from './Pressable'

export type ChoiceProps<T> = OptionsProps<T> &
  FieldNote & {
    afterOptions?: ReactNode
    /** Draws it small, for outside a form. */
    chip?: Pick<ComponentProps<typeof Chip>, 'icon' | 'active'>
  }

/** A field whose options open in a sheet. */
export function Choice<T>({
  error,
  help,
  onChange,
  afterOptions,
  chip,
  ...list
}: ChoiceProps<T>): ReactElement {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const shown = list.options.find(({ value }) => value === list.value)?.label ?? t('common.choose')
  function choose(value: T): void {
    setOpen(false)
    onChange(value)
  }
  return (
    <>
      {chip ? (
        <Chip {...chip} chooses={list.label} label={shown} onPress={() => setOpen(true)} />
      ) : (
        <Pressable
          role="button"
          aria-label={`${list.label}: ${shown}`}
          onPress={() => setOpen(true)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <FieldFrame label={list.label} error={error} help={help}>
            <Row spread>
              <AppText style={styles.value}>{shown}</AppText>
              <Icon name="chevron-down" color={colors.outline} />
            </Row>
          </FieldFrame>
        </Pressable>
      )}
      {open && (
        <Sheet title={list.label} onClose={() => setOpen(false)}>
          <Options {...list} onChange={choose} />
          {afterOptions}
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, value: { flex: 1 } })
