import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';

// Without it, Excel reads UTF-8 as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';
// Matching text gets an apostrophe, and numbers never do. Text that already starts with apostrophes
// gets one more, so that an import can always remove one.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

function formatLines(rows) {
  return rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n` : '';
}

async function* generateCsv(columns, pages) {
  yield BYTE_ORDER_MARK + formatLines([columns.map((column) => column.header)]);
  for await (const items of pages) {
    yield formatLines(items.map((item) => columns.map((column) => column.getValue(item))));
  }
}

/**
 * Streams a CSV download. `columns` is a list of `{ header, getValue(item) }`, and `pages` is an
 * async iterable of item lists, which is read only as fast as the client receives.
 */
export async function sendCsv(response, { fileName, columns, pages }) {
  response.attachment(fileName);
  try {
    await pipeline(generateCsv(columns, pages), response);
  } catch (error) {
    const isCancelledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelledByClient) throw error;
  }
}
