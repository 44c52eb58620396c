import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GloveButton, GloveRow, YesNoChoice } from '@/components/glove'
import { COUNT_NAMES } from '@/hooks/useAnswerWords'
import { useFormats } from '@/hooks/useFormats'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { clearDraft } from '@/stores/quickLog/draftActions'
import { raiseShield } from '@/stores/shieldStore'
import type { Count, PanelProps } from './panels'
import { PanelTitle } from './PanelTitle'
import { SaveButton } from './SaveButton'

const HALF_WIDTH = { abreast: 2, inset: true, size: 18, lines: 2 }

export function ExceptionsPanel({ hive, show, save }: PanelProps): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const { answers, give } = useQuickAnswers(hive.id)
  const formats = useFormats()
  const [clearing, setClearing] = useState(false)

  const toggle = (key: 'queenless' | 'checkNextVisit'): ReactElement => (
    <GloveButton
      role="checkbox"
      {...HALF_WIDTH}
      label={t(`flag.${key}`)}
      checked={!!answers[key]}
      onPress={() => give({ [key]: answers[key] ? null : true })}
    />
  )

  function count(key: Count): ReactElement {
    const name = t(COUNT_NAMES[key])
    const value = answers[key]
    return (
      <GloveButton
        {...HALF_WIDTH}
        label={value == null ? name : t('common.pair', { name, value: formats.number(value) })}
        checked={value != null}
        onPress={() => show(key)}
      />
    )
  }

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
      <GloveRow>
        {toggle('queenless')}
        {toggle('checkNextVisit')}
      </GloveRow>
      <YesNoChoice
        label={t('flag.swarmCells')}
        value={answers.swarmCells ?? undefined}
        onChange={swarmCells => give({ swarmCells: swarmCells ?? null })}
      />
      <YesNoChoice
        label={t('flag.disease')}
        value={answers.disease ?? undefined}
        onChange={disease => give({ disease: disease ?? null })}
      />
      <GloveRow style={styles.counts}>
        {count('broodFrames')}
        {count('framesBees')}
      </GloveRow>
      <GloveRow style={styles.counts}>
        {count('miteCount')}
        {count('miteDropPerDay')}
      </GloveRow>
      <GloveRow>
        <GloveButton label={t('common.done')} onPress={() => show('answers')} />
        <SaveButton onPress={save} />
      </GloveRow>
    </>
  )
}

const styles = StyleSheet.create({
  title: { flex: 2, justifyContent: 'center' },
  counts: { flexGrow: 1 },
})
