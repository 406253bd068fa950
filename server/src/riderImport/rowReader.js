import { isPlaceholder, toSingleLine } from './cellValues.js';

const MAX_QUOTED_LENGTH = 40;

export function quoteValue(text) {
  return `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;
}

/** Reads the cells of one row by import field, and collects its `errors`. */
export function createRowReader(cellByField) {
  const errors = [];
  const addError = (field, message) => {
    errors.push({ field, message });
  };
  return {
    errors,
    addError,

    /** Returns a cell on one line, or '' if it is unmapped or a placeholder such as 'N/A'. */
    getText(field) {
      const text = toSingleLine(cellByField[field] ?? '');
      return isPlaceholder(text) ? '' : text;
    },

    /** Returns the parsed value, or records the schema's message and returns undefined. */
    parseValue(field, schema, value) {
      const result = schema.safeParse(value);
      if (!result.success) addError(field, result.error.issues[0].message);
      return result.data;
    },
  };
}
