import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GloveButton, GloveRow, YesNoChoice } from '@/components/glove'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useSession } from '@/hooks/useSession'
import { clearDraft } from '@/stores/quickLog/draftActions'
import { raiseShield } from '@/stores/shieldStore'
import type { PanelProps } from './panels'
import { PanelTitle } from './PanelTitle'

export function ExceptionsPanel({ hive, show }: PanelProps): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const { answers, give } = useQuickAnswers(hive.id)
  const { miteCount } = answers
  const mites = t('glove.mites')
  const [clearing, setClearing] = useState(false)

  const toggle = (key: 'eggsSeen' | 'queenless' | 'checkNextVisit'): ReactElement => (
    <GloveButton
      role="checkbox"
      size={18}
      lines={2}
      label={t(key === 'eggsSeen' ? 'quickLog.eggsSeen' : `flag.${key}`)}
      checked={answers[key]}
      onPress={() => give({ [key]: answers[key] ? undefined : true })}
    />
  )

  function clear(): void {
    if (!clearing) {
      raiseShield()
      return setClearing(true)
    }
    void clearDraft(quickLog, hive.id)
    show('answers')
  }

  return (
    <>
      <GloveRow>
        <View style={styles.title}>
          <PanelTitle>{hive.data.name}</PanelTitle>
        </View>
        <GloveButton
          icon="eraser"
          invalid={clearing}
          label={t(clearing ? 'quickLog.clearAgain' : 'quickLog.clear')}
          onPress={clear}
        />
      </GloveRow>
      <View style={styles.spacer} />
      <GloveRow>
        {toggle('eggsSeen')}
        {toggle('queenless')}
      </GloveRow>
      <YesNoChoice
        label={t('flag.swarmCells')}
        value={answers.swarmCells}
        onChange={swarmCells => give({ swarmCells })}
      />
      <YesNoChoice
        label={t('flag.disease')}
        value={answers.disease}
        onChange={disease => give({ disease })}
      />
      <GloveRow>
        <GloveButton
          size={18}
          lines={2}
          label={
            miteCount === undefined ? mites : t('common.pair', { name: mites, value: miteCount })
          }
          checked={miteCount !== undefined}
          onPress={() => show('mites')}
        />
        {toggle('checkNextVisit')}
      </GloveRow>
      <GloveRow>
        <GloveButton filled label={t('common.done')} onPress={() => show('answers')} />
      </GloveRow>
    </>
  )
}

const styles = StyleSheet.create({
  title: { flex: 2, justifyContent: 'center' },
  spacer: { flex: 1 },
})
