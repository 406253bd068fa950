import { createTextSchema, RIDER_IMPORT_LABELS, RIDER_PLACES, riderSchema } from '@ridebell/domain';
import { joinFilled, parseWheelchairFlag, removeZeroFraction, toSingleLine } from './cellValues.js';
import { readPlace } from './readPlace.js';
import { createRowReader, quoteValue } from './rowReader.js';

const clientNameSchema = createTextSchema('Client');
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const FOOTER_PATTERN =
  /^[^\p{L}\d]+$|^((grand |sub)?totals?|page \d+|(generated|printed|exported) (on|by))\b/iu;

// Names bypass `getText`, because Na and Null are family names.
function readName({ addError, parseValue }, { name, firstName, lastName, riderId }) {
  const text = toSingleLine(name || joinFilled([firstName, lastName], ' '));
  if (FOOTER_PATTERN.test(text) && !riderId) {
    addError('name', `${quoteValue(text)} is not a rider's name. Remove this row`);
  }
  return parseValue('name', riderSchema.shape.name, text);
}

function readExternalId({ getText, addError, parseValue }) {
  const text = getText('externalId');
  if (ROUNDED_NUMBER_PATTERN.test(text)) {
    const message = `ID ${quoteValue(text)} was shortened by a spreadsheet. Format the column as text and enter the full ID`;
    addError('externalId', message);
  }
  return parseValue('externalId', riderSchema.shape.externalId, text);
}

function readWheelchairFlag({ getText, addError }) {
  const text = getText('usesWheelchair');
  const usesWheelchair = parseWheelchairFlag(text);
  if (text && usesWheelchair === null) {
    const message = `${RIDER_IMPORT_LABELS.usesWheelchair} must be Yes or No, not ${quoteValue(text)}`;
    addError('usesWheelchair', message);
  }
  return usesWheelchair;
}

/**
 * Parses a row's cells, keyed by import field, to `{ values, errors: [{ field, message }] }`.
 * The value of an empty or unmapped cell is null or undefined.
 */
export function parseRiderRow(cellByField, timeZone) {
  const reader = createRowReader(cellByField);
  const { getText, parseValue } = reader;
  const parseRiderField = (field, value) => parseValue(field, riderSchema.shape[field], value);
  const values = {
    name: readName(reader, cellByField),
    riderId: getText('riderId').toLowerCase() || null,
    externalId: readExternalId(reader),
    clientName: parseValue('client', clientNameSchema, getText('client')) || null,
    needs: parseRiderField('needs', cellByField.needs),
    usesWheelchair: readWheelchairFlag(reader),
    defaultEscortCount: parseRiderField(
      'defaultEscortCount',
      removeZeroFraction(getText('defaultEscortCount')) || undefined,
    ),
  };
  for (const riderPlace of RIDER_PLACES) {
    values[riderPlace.field] = readPlace(reader, riderPlace, timeZone);
  }
  return { values, errors: reader.errors };
}
