import { useState, type ReactElement } from 'react'
import { Choice } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'
import type { Spreadsheet } from '@/services/import/openFile'
import { PreviewPage, type Source } from './PreviewPage'
import { SheetPreview } from './SheetPreview'

interface SpreadsheetPreviewProps {
  source: Source
  spreadsheet: Spreadsheet
  encoding: string
  onEncoding: (encoding: string) => void
}

/** A file does not name its Windows code page, so the keeper picks one by its letters. */
const ENCODINGS = [
  { value: '', label: 'Unicode, Windows-1252 (ä é ñ)' },
  { value: 'windows-1250', label: 'Windows-1250 (ł ż ă)' },
  { value: 'windows-1254', label: 'Windows-1254 (ğ ş ı)' },
  { value: 'windows-1253', label: 'Windows-1253 (α β γ)' },
  { value: 'windows-1251', label: 'Windows-1251 (б ж ї)' },
]

/** Settles how the file is opened: which sheet, and in what encoding. */
export function SpreadsheetPreview({
  source,
  spreadsheet,
  encoding,
  onEncoding,
}: SpreadsheetPreviewProps): ReactElement {
  const { t } = useTranslation()
  const { options, suggested, own, isText } = spreadsheet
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
      suggested={chosen.columns}
      own={own}
      above={sheetChoice}
    >
      {isText && (
        <Choice
          label={t('import.encoding')}
          options={ENCODINGS}
          value={encoding}
          onChange={onEncoding}
        />
      )}
    </SheetPreview>
  )
}
