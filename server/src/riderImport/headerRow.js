import { normalizeSearchText, proposeColumnMapping } from '@ridebell/domain';
import { cleanCell, toSingleLine } from './cellValues.js';

/** The header must be among this many first rows. */
export const HEADER_SEARCH_ROW_COUNT = 25;

// One match is no proof of a header, because a data cell can hold 'Student' or 'Wheelchair'.
const MIN_HEADER_MATCH_COUNT = 2;

export function countKnownHeaders(cells) {
  return Object.keys(proposeColumnMapping(cells)).length;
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
  return maxMatchCount >= Math.min(MIN_HEADER_MATCH_COUNT, maxCellCount)
    ? matchCounts.indexOf(maxMatchCount)
    : cellCounts.findIndex((cellCount) => cellCount > maxCellCount / 2);
}

/** Returns a distinct header per column. An empty or repeated one gets its column number. */
export function listHeaders(headerCells) {
  const seenKeys = new Set();
  return headerCells.map((cell, index) => {
    const header = toSingleLine(cleanCell(cell));
    if (!header) return `Column ${index + 1}`;
    const key = normalizeSearchText(header);
    if (seenKeys.has(key)) return `${header} (column ${index + 1})`;
    seenKeys.add(key);
    return header;
  });
}
