import {
  findColumnMappingError,
  LIMITS,
  listDistinct,
  normalizeSearchText,
  proposeColumnMapping,
} from '@ridebell/domain';
import { cleanCell } from './cellValues.js';
import {
  createColumnCountError,
  createRowCountError,
  createUnreadableFileError,
} from './fileErrors.js';
import { countFilledCells, findHeaderIndex, listHeaders } from './headerRow.js';
import { parseRiderRow } from './parseRiderRow.js';
import { readDelimitedText } from './readDelimitedText.js';
import { readWorkbook } from './readWorkbook.js';
import { listSwappedPinErrors } from './swappedPins.js';

const ZIP_SIGNATURE = '504b0304';
// The container of both .xls files and password-protected .xlsx files.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const SAMPLE_VALUE_COUNT = 3;
const SAMPLED_ROW_COUNT = 200;

function readTable(bytes) {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw createUnreadableFileError(
      'This is an old Excel file (.xls) or has a password. Save it as .xlsx or CSV, without a password.',
    );
  }
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes) : readDelimitedText(bytes);
}

/** Splits a table at its header. `row` is the row number that a spreadsheet shows. */
function splitTable(table) {
  const headerIndex = findHeaderIndex(table);
  const headerCells = table[headerIndex] ?? [];
  // A paginated report repeats its header on each page.
  const isHeader = (cells) => headerCells.every((header, index) => cells[index] === header);
  const dataRows = table.flatMap((cells, index) =>
    index > headerIndex && countFilledCells(cells) > 0 && !isHeader(cells)
      ? [{ row: index + 1, cells }]
      : [],
  );
  if (dataRows.length > LIMITS.importRowCount) throw createRowCountError();
  if (headerCells.length > LIMITS.importColumnCount) throw createColumnCountError();
  if (dataRows.length === 0) {
    throw createUnreadableFileError(
      'This file has no riders. Its first sheet needs a row of column names, then a row for each rider.',
    );
  }
  return { headerRow: headerIndex + 1, headers: listHeaders(headerCells), dataRows };
}

function listColumns({ headers, dataRows }) {
  const sampledRows = dataRows.slice(0, SAMPLED_ROW_COUNT);
  return headers.map((header, index) => {
    const values = sampledRows.map(({ cells }) =>
      cleanCell(cells[index] ?? '').slice(0, LIMITS.nameLength),
    );
    return {
      header,
      sampleValues: listDistinct(values.filter(Boolean)).slice(0, SAMPLE_VALUE_COUNT),
    };
  });
}

function findColumnIndex(headers, header) {
  return headers.map(normalizeSearchText).indexOf(normalizeSearchText(header));
}

function listMappingErrors({ headers, headerRow }, columnMapping) {
  const message = findColumnMappingError(columnMapping);
  if (message) return [{ row: headerRow, field: null, message }];
  return Object.entries(columnMapping)
    .filter(([, header]) => findColumnIndex(headers, header) === -1)
    .map(([field, header]) => ({
      row: headerRow,
      field,
      message: `No column is named "${header}"`,
    }));
}

function parseDataRows({ headers, dataRows }, columnMapping, timeZone) {
  const mappedColumns = Object.entries(columnMapping).map(([field, header]) => ({
    field,
    index: findColumnIndex(headers, header),
  }));
  const rows = [];
  const rowErrors = [];
  for (const { row, cells } of dataRows) {
    if (countFilledCells(cells.slice(headers.length)) > 0) {
      const message =
        'This row has more cells than there are column names. Put quotation marks around text that contains a comma';
      rowErrors.push({ row, field: null, message });
      continue;
    }
    const cellByField = Object.fromEntries(
      mappedColumns.map(({ field, index }) => [field, cleanCell(cells[index] ?? '')]),
    );
    const { values, errors } = parseRiderRow(cellByField, timeZone);
    if (errors.length === 0) rows.push({ row, values });
    rowErrors.push(...errors.map((error) => ({ row, ...error })));
  }
  return { rows, rowErrors: [...rowErrors, ...listSwappedPinErrors(rows)] };
}

/**
 * Reads an uploaded file to `{ columns, columnMapping, rowCount, rows, rowErrors }`, where `rows`
 * are the valid ones as `{ row, values }`. Throws an HttpError if the file as a whole is unusable.
 */
export async function readRiderFile({ bytes, columnMapping: chosenMapping, timeZone }) {
  const sheet = splitTable(await readTable(bytes));
  const columnMapping = chosenMapping ?? proposeColumnMapping(sheet.headers);
  const summary = { columns: listColumns(sheet), columnMapping, rowCount: sheet.dataRows.length };
  const mappingErrors = listMappingErrors(sheet, columnMapping);
  if (mappingErrors.length > 0) return { ...summary, rows: [], rowErrors: mappingErrors };
  return { ...summary, ...parseDataRows(sheet, columnMapping, timeZone) };
}
