import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Choice } from '@/components/ui'
import type { Spreadsheet } from '@/services/import/openFile'
import { PreviewPage, type Source } from './PreviewPage'
import { SheetPreview } from './SheetPreview'

interface SpreadsheetPreviewProps {
  source: Source
  spreadsheet: Spreadsheet
  onEncoding: (encoding: string) => void
}

/** Those in which Windows saves the app's languages, each with letters to know it by. */
const ENCODINGS: Record<string, string> = {
  'UTF-8': '',
  'windows-1252': 'ä é ñ ç',
  'windows-1250': 'ł ż ă ţ',
  'windows-1254': 'ğ ş ı',
  'windows-1253': 'α β γ',
  'windows-1251': 'б ж ї',
}

/** Settles how the file is opened: which sheet, and in what encoding. */
export function SpreadsheetPreview({
  source,
  spreadsheet,
  onEncoding,
}: SpreadsheetPreviewProps): ReactElement {
  const { t } = useTranslation()
  const { options, suggested, own, encoding } = spreadsheet
  const [index, setIndex] = useState(suggested)
  const chosen = options[index ?? -1]
  const sheetChoice = options.length > 1 && (
    <Choice
      label={t('import.sheet')}
      options={options.map(({ name }, value) => ({ value, label: name ?? t('import.allSheets') }))}
      value={index}
      onChange={setIndex}
    />
  )
  if (!chosen) {
    return (
      <PreviewPage source={source} unit="rows" waiting>
        {sheetChoice}
      </PreviewPage>
    )
  }
  return (
    <SheetPreview
      key={index}
      source={{ ...source, sheet: sheetChoice ? chosen.name : null }}
      table={chosen.table}
      own={own}
      above={sheetChoice}
    >
      {encoding && encoding !== 'ASCII' && (
        <Choice
          label={t('import.encoding')}
          options={Object.entries({ [encoding]: '', ...ENCODINGS }).map(([value, letters]) => ({
            value,
            label: letters ? `${value} (${letters})` : value,
          }))}
          value={encoding}
          onChange={onEncoding}
        />
      )}
    </SheetPreview>
  )
}
