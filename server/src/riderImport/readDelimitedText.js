import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { createUnreadableFileError } from './fileErrors.js';
import { countKnownHeaders, HEADER_SEARCH_ROW_COUNT } from './headerRow.js';

const DELIMITERS = [',', ';', '\t', '|'];
// NUL marks binary data. The prefixes are those of PDF, HTML, XML, JSON and RTF.
const OTHER_FORMAT_PATTERN = /\0|^\s*(%PDF|<[!?a-z]|\[?\s*\{)/i;

// Papa Parse picks the delimiter with the steadiest cell count, which a title row or decimal commas
// mislead. Its guess applies only when no delimiter gives a known header.
function detectDelimiter(text) {
  const parseFirstRows = (options) =>
    Papa.parse(text, { preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: 'greedy', ...options });
  const matchCounts = DELIMITERS.map((delimiter) =>
    Math.max(0, ...parseFirstRows({ delimiter }).data.map(countKnownHeaders)),
  );
  const maxMatchCount = Math.max(...matchCounts);
  return maxMatchCount > 0
    ? DELIMITERS[matchCounts.indexOf(maxMatchCount)]
    : parseFirstRows({ delimitersToGuess: DELIMITERS }).meta.delimiter;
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
  const { data, errors } = Papa.parse(text.trimEnd(), { delimiter: detectDelimiter(text) });
  if (errors.length > 0) {
    throw createUnreadableFileError(
      `Row ${errors[0].row + 1} has a quotation mark (") that is not closed at the end of its cell.`,
    );
  }
  return data;
}
