import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GloveButton, GloveRow, RatingChoice } from '@/components/glove'
import { glove, space } from '@/constants/theme'
import type { InspectionEntryProps } from './inspectionForm'

interface RatingEntryProps extends InspectionEntryProps {
  scale: 'temperament' | 'strength' | 'broodPattern'
  optional?: boolean
}

export function RatingEntry({ form, scale, optional }: RatingEntryProps): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: scale })
  return (
    <>
      <View style={styles.wide}>
        <RatingChoice
          scale={scale}
          value={field.value}
          onChange={field.onChange}
          problem={fieldState.invalid ? t('quickLog.chooseOne') : undefined}
        />
      </View>
      {optional && (
        <GloveRow>
          <GloveButton
            role="checkbox"
            size={16}
            label={t('common.notChecked')}
            checked={field.value === null}
            onPress={() => field.onChange(null)}
          />
        </GloveRow>
      )}
    </>
  )
}

// Five gloved targets need more of a small phone than the page's gutters leave.
const styles = StyleSheet.create({ wide: { marginHorizontal: glove.margin - space.lg } })
