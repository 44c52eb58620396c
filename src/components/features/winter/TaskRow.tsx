import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, OptionRow, RoundButton } from '@/components/ui'
import { space } from '@/constants/theme'
import type { WinterTask } from '@/domain/winter/checklist'
import { useTranslation } from '@/hooks/useTranslation'

interface TaskRowProps {
  task: WinterTask
  onToggle: (task: WinterTask) => void
  onEdit: (task: WinterTask) => void
}

export function TaskRow({ task, onToggle, onEdit }: TaskRowProps): ReactElement {
  const { t } = useTranslation()
  const { label, done } = task
  return (
    <Card style={styles.row}>
      <View style={styles.task}>
        <OptionRow role="checkbox" label={label} checked={done} onPress={() => onToggle(task)} />
      </View>
      <RoundButton
        icon="pencil-outline"
        label={t('winter.editNamed', { task: label })}
        onPress={() => onEdit(task)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  task: { flex: 1 },
})
