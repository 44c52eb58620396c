import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, Text } from 'react-native'
import { AppText, Card } from '@/components/ui'
import { fonts, space, tones } from '@/constants/theme'
import { excerptAround, isSought, type Note } from '@/domain/search/notes'
import { dayOf } from '@/domain/time/days'
import { useFormats } from '@/hooks/useFormats'
import { useHiveIndex } from '@/hooks/useLogbook'
import { listed, unbroken } from '@/lib/timelineText'

const PATHS = { inspection: 'inspection', action: 'work', job: 'job' } as const

export function NoteMatch({ note, words }: { note: Note; words: readonly string[] }): ReactElement {
  const formats = useFormats()
  const { hiveById, apiaryById } = useHiveIndex()
  const hive = hiveById.get(note.hiveId)?.data
  const apiary = apiaryById.get(hive?.apiaryId ?? '')?.data
  return (
    <Card
      onPress={() => router.push(`/hive/${note.hiveId}/${PATHS[note.type]}/${note.id}`)}
      style={styles.card}
    >
      <AppText numberOfLines={3}>
        {excerptAround(note.text, words)
          .split(/( )/)
          .map((written, position) =>
            isSought(written, words) ? (
              <Text key={position} style={styles.sought}>
                {written}
              </Text>
            ) : (
              written
            ),
          )}
      </AppText>
      <AppText variant="caption">
        {listed([hive?.name, apiary?.name, unbroken(formats.day(dayOf(note.time)))])}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: space.xs },
  sought: { fontFamily: fonts.semibold, backgroundColor: tones.warning.ground },
})
