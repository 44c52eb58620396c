import { strToU8, zipSync } from 'fflate'
import { escape } from 'html-escaper'

const SCHEMAS = 'http://schemas.openxmlformats.org'
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`

function cell(value, column, row) {
  const r = `r="${String.fromCharCode(65 + column)}${row + 1}"`
  if (value == null || value === '') return ''
  if (value instanceof Date) return `<c ${r} s="1"><v>${+value / 86_400_000 + 25_569}</v></c>`
  if (typeof value === 'string') return `<c ${r} t="inlineStr"><is><t>${escape(value)}</t></is></c>`
  return `<c ${r}${typeof value === 'boolean' ? ' t="b"' : ''}><v>${+value}</v></c>`
}

const links = targets =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
    .map(([type, to], n) => `<Relationship Id="rId${n}" Type="${LINKS}/${type}" Target="${to}"/>`)
    .join('')}</Relationships>`

/** An XLSX file of `{ sheet name: rows }`. A `Date`'s UTC time is the time that its cell shows. */
export function workbook(sheets) {
  const names = Object.keys(sheets)
  const files = {
    '_rels/.rels': links([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': links([
      ...names.map((_, n) => ['worksheet', `worksheets/sheet${n}.xml`]),
      ['styles', 'styles.xml'],
    ]),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${LINKS}"><sheets>${names
      .map((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="rId${n}"/>`)
      .join('')}</sheets></workbook>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  }
  names.forEach((name, n) => {
    const rows = sheets[name].map(
      (cells, row) => `<row r="${row + 1}">${cells.map((v, c) => cell(v, c, row)).join('')}</row>`,
    )
    files[`xl/worksheets/sheet${n}.xml`] =
      `<worksheet ${MAIN}><sheetData>${rows.join('')}</sheetData></worksheet>`
  })
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])),
  )
}
