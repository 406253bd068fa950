import { strToU8, zipSync } from 'fflate';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function formatCell(value, reference) {
  if (value == null || value === '') return '';
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  if (typeof value === 'boolean') return `<c r="${reference}" t="b"><v>${Number(value)}</v></c>`;
  const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${reference}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function formatRow(values, index) {
  const cells = values.map((value, columnIndex) =>
    formatCell(value, `${String.fromCharCode(65 + columnIndex)}${index + 1}`),
  );
  // Like Excel, omit an empty row.
  return cells.length > 0 ? `<row r="${index + 1}">${cells.join('')}</row>` : '';
}

/** Builds an .xlsx file whose one sheet has the `<row>` elements of `rowsXml`. */
export function buildWorkbookFromXml(rowsXml) {
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets><sheet name="Riders" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowsXml}</sheetData></worksheet>`,
    ),
  });
}

/** Builds an .xlsx file from rows of at most 26 strings, numbers and booleans. */
export function buildWorkbook(rows) {
  return buildWorkbookFromXml(rows.map(formatRow).join(''));
}
