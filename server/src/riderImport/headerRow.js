import { LIMITS, normalizeSearchText, proposeColumnMapping } from '@ridebell/domain';
import { cleanCell, toSingleLine } from './cellValues.js';

/** The header must be among this many first rows. */
export const HEADER_SEARCH_ROW_COUNT = 25;
/** Reading stops past this many rows: the limit, with room for titles and the header. */
export const MAX_TABLE_ROW_COUNT = LIMITS.importRowCount + HEADER_SEARCH_ROW_COUNT;

// Below the first row, one match is no proof of a header: a data cell can hold 'Wheelchair'.
const MIN_HEADER_MATCH_COUNT = 2;

function toHeader(cell) {
  return toSingleLine(cleanCell(cell.slice(0, LIMITS.nameLength)));
}

export function countKnownHeaders(cells) {
  const headers = cells.slice(0, LIMITS.importColumnCount).map(toHeader);
  return Object.keys(proposeColumnMapping(headers)).length;
}

export function countFilledCells(cells) {
  return cells.filter((cell) => cell.trim()).length;
}

/** Returns the index of the row with the most known headers, or else of the first wide row. */
export function findHeaderIndex(table) {
  const candidateRows = table.slice(0, HEADER_SEARCH_ROW_COUNT);
  const matchCounts = candidateRows.map(countKnownHeaders);
  const cellCounts = candidateRows.map(countFilledCells);
  const maxMatchCount = Math.max(...matchCounts);
  const maxCellCount = Math.max(...cellCounts);
  const bestIndex = matchCounts.indexOf(maxMatchCount);
  const minMatchCount = bestIndex === 0 || maxCellCount === 1 ? 1 : MIN_HEADER_MATCH_COUNT;
  if (maxMatchCount >= minMatchCount) return bestIndex;
  return cellCounts.findIndex((cellCount) => cellCount > maxCellCount / 2);
}

/** Returns a distinct header per column. An empty or repeated one gets its column number. */
export function listHeaders(headerCells) {
  const seenKeys = new Set();
  return headerCells.map((cell, index) => {
    const header = toHeader(cell);
    if (!header) return `Column ${index + 1}`;
    const key = normalizeSearchText(header);
    if (seenKeys.has(key)) return `${header} (column ${index + 1})`;
    seenKeys.add(key);
    return header;
  });
}
