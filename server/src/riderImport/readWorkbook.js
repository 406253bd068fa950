import { LIMITS } from '@ridebell/domain';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { HttpError } from '../http/errors.js';
import {
  createColumnCountError,
  createContentSizeError,
  createRowCountError,
  createUnreadableFileError,
} from './fileErrors.js';
import { MAX_TABLE_ROW_COUNT } from './headerRow.js';

// A sheet's XML takes several times the bytes of the same cells as CSV.
const MAX_XML_BYTES = 6 * LIMITS.importFileBytes;
// Captures the column and row of a cell with content. A cell that has only a style is self-closing.
const FILLED_CELL_PATTERN = /<c r="([A-Z]+)(\d+)"[^<>/]*>/g;

/** fflate allocates each entry's declared size and no more, so a false size can't exceed the limit. */
function extractXmlEntries(bytes) {
  let xmlByteCount = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      xmlByteCount += originalSize;
      if (xmlByteCount > MAX_XML_BYTES) throw createContentSizeError();
      return true;
    },
  });
}

/** Refuses a sheet that is too long or wide, far faster than parsing it would. */
function assertSheetSize(xmlBytes) {
  for (const [, columnLetters, rowNumber] of strFromU8(xmlBytes).matchAll(FILLED_CELL_PATTERN)) {
    if (Number(rowNumber) > MAX_TABLE_ROW_COUNT) throw createRowCountError();
    // AAA is column 703.
    if (columnLetters.length > 2) throw createColumnCountError();
  }
}

// Cells can share one stored string, so their text can be far larger than the XML.
function assertTextLimit(table) {
  const textLength = table.flat().reduce((sum, cell) => sum + cell.length, 0);
  if (textLength > LIMITS.importFileBytes) throw createContentSizeError();
}

function formatCell(value) {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

/** Reads the first sheet of an .xlsx file as rows of text cells, empty rows included. */
export async function readWorkbook(bytes) {
  try {
    const entries = extractXmlEntries(bytes);
    Object.values(entries).forEach(assertSheetSize);
    // readSheet has no size limit, so it gets an archive of only the entries that were checked.
    const rows = await readSheet(Buffer.from(zipSync(entries, { level: 0 })));
    const table = rows.map((cells) => cells.map(formatCell));
    assertTextLimit(table);
    return table;
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw createUnreadableFileError(
      'This file is damaged or is not an Excel workbook. Save it again as .xlsx or CSV.',
    );
  }
}
