import Papa from 'papaparse'
import { toCsv } from './csv'

test.each(['ok;=3+3;x', 'ok\t@SUM(1)', 'ok\n+3+3', 'ok;"=3+3', ' =3+3'])(
  'no piece of %j is a formula, wherever a spreadsheet splits the line',
  note => {
    const csv = toCsv(
      { columns: [{ key: 'hive' }, { key: 'notes' }], rows: [['One', note]] },
      String,
    )
    expect(csv.split(/[,;\t\n]/).filter(piece => /^[\s"]*[=+@-]/.test(piece))).toEqual([])
    expect(Papa.parse(csv, { delimiter: ',' }).data[1][1].replaceAll('\u200B', '')).toBe(note)
  },
)
