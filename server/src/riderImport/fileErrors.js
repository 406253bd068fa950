import {
  formatCount,
  IMPORT_FILE_SIZE_MESSAGE,
  IMPORT_FILE_SIZE_TEXT,
  LIMITS,
} from '@ridebell/domain';
import { HttpError } from '../http/errors.js';

export function createFileSizeError() {
  return new HttpError(413, 'file_too_large', IMPORT_FILE_SIZE_MESSAGE);
}

export function createContentSizeError() {
  const message = `This file expands to more than the limit of ${IMPORT_FILE_SIZE_TEXT} of data. Remove the sheets and columns that you don't need, or split it.`;
  return new HttpError(413, 'file_too_large', message);
}

export function createRowCountError() {
  const message = `A file can have at most ${formatCount(LIMITS.importRowCount, 'row')}. Split it into smaller files.`;
  return new HttpError(413, 'too_many_rows', message);
}

export function createColumnCountError() {
  const message = `A file can have at most ${LIMITS.importColumnCount} columns. Remove those that you don't need.`;
  return new HttpError(413, 'too_many_columns', message);
}

export function createUnreadableFileError(message) {
  return new HttpError(400, 'unreadable_file', message);
}
