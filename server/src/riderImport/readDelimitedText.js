import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { createRowCountError, createUnreadableFileError } from './fileErrors.js';
import {
  countFilledCells,
  countKnownHeaders,
  HEADER_SEARCH_ROW_COUNT,
  MAX_TABLE_ROW_COUNT,
} from './headerRow.js';

const DELIMITERS = [',', ';', '\t', '|'];
// A spreadsheet app can save this many rows, however few of them are filled.
const MAX_SPREADSHEET_ROW_COUNT = 1_048_576;
const DELIMITER_SAMPLE_LENGTH = 100_000;
// NUL marks binary data. The prefixes are those of PDF, HTML, XML, JSON and RTF.
const OTHER_FORMAT_PATTERN = /\0|^(%PDF|<[!?a-z]|\[?\s*\{)/i;

/**
 * Picks the delimiter that gives the most known headers, and among those the one that splits the
 * most rows. Papa Parse's own guess needs a steady cell count, which a title row breaks.
 */
function detectDelimiter(text) {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data: rows } = Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return {
      delimiter,
      matchCount: Math.max(0, ...rows.map(countKnownHeaders)),
      splitRowCount: rows.filter((cells) => cells.length > 1).length,
    };
  });
  candidates.sort(
    (first, second) =>
      second.matchCount - first.matchCount || second.splitRowCount - first.splitRowCount,
  );
  return candidates[0].delimiter;
}

function parseRows(text, delimiter) {
  const table = [];
  let filledRowCount = 0;
  Papa.parse(text, {
    delimiter,
    step({ data: cells, errors }) {
      table.push(cells);
      if (countFilledCells(cells) > 0) filledRowCount += 1;
      if (filledRowCount > MAX_TABLE_ROW_COUNT || table.length > MAX_SPREADSHEET_ROW_COUNT) {
        throw createRowCountError();
      }
      if (errors.length > 0) {
        throw createUnreadableFileError(
          `Row ${table.length} has a quotation mark (") that is not closed at the end of its cell.`,
        );
      }
    },
  });
  return table;
}

/** Reads CSV or TSV bytes as rows of text cells. Empty rows are kept, so indexes give row numbers. */
export function readDelimitedText(bytes) {
  // A byte order mark overrides the encoding that is passed.
  const decodedText = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const text = decodedText.replace(/\r\n?/g, '\n');
  if (OTHER_FORMAT_PATTERN.test(text.trimStart())) {
    throw createUnreadableFileError(
      'This is not a CSV, TSV or .xlsx file. Open it in a spreadsheet app and save it as .xlsx or CSV UTF-8.',
    );
  }
  return parseRows(text.trimEnd(), detectDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH)));
}
