import {
  createTextSchema,
  pinSchema,
  placeSchema,
  RIDER_IMPORT_LABELS,
  RIDER_PLACES,
  riderSchema,
} from '@ridebell/domain';
import {
  formatPostalCode,
  isPlaceholder,
  parseDegrees,
  parseWheelchairFlag,
  splitCoordinates,
  toSingleLine,
} from './cellValues.js';

const clientNameSchema = createTextSchema('Client');
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
// Only Antarctica is further south. The longitudes of North America are all below this value.
const MIN_INHABITED_LATITUDE = -56;
const MAX_QUOTED_LENGTH = 40;

function quoteValue(text) {
  return `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;
}

function joinFilled(texts, separator) {
  return texts.filter(Boolean).join(separator);
}

export function formatSwappedPinMessage(placeLabel, { lat, lng }) {
  return `${placeLabel} latitude ${lat} and longitude ${lng} look swapped`;
}

function createRowReader(cellByField) {
  const errors = [];
  const addError = (field, message) => {
    errors.push({ field, message });
  };
  return {
    errors,
    addError,

    /** Returns a cell on one line, or '' if it is unmapped or a placeholder such as 'N/A'. */
    getText(field) {
      const text = toSingleLine((cellByField[field] ?? '').replace(/,? ?[\r\n]+/g, ', '));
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

function readAddress({ getText }, prefix, timeZone) {
  const getPart = (part) => getText(prefix + part);
  if (!getPart('Address')) return '';
  const street = joinFilled([getPart('HouseNumber'), getPart('Address')], ' ');
  const unit = getPart('Unit').replace(/^(\d+[a-z]?|[a-z])$/i, '#$1');
  const postalCode = formatPostalCode(getPart('PostalCode'), timeZone);
  const region = joinFilled([getPart('State'), postalCode], ' ');
  return joinFilled([street, unit, getPart('City'), region], ', ');
}

function findPinError(texts, pin, placeLabel) {
  const [latText, lngText] = texts;
  if (texts.length > 2) return `${placeLabel} coordinates must be like 42.3302, -71.1241`;
  if (!lngText) return `${placeLabel} has a latitude but no longitude`;
  if (!latText) return `${placeLabel} has a longitude but no latitude`;
  if (Number.isNaN(pin.lat)) {
    return `${placeLabel} latitude ${quoteValue(latText)} must be a number such as 42.3302`;
  }
  if (Number.isNaN(pin.lng)) {
    return `${placeLabel} longitude ${quoteValue(lngText)} must be a number such as -71.1241`;
  }
  const isLatitude = (degrees) => degrees >= MIN_INHABITED_LATITUDE && degrees <= 90;
  const isSwapped = !isLatitude(pin.lat) && Math.abs(pin.lat) <= 180 && isLatitude(pin.lng);
  return isSwapped ? formatSwappedPinMessage(placeLabel, pin) : null;
}

function readPin({ getText, addError, parseValue }, { prefix, label }) {
  const combinedText = getText(`${prefix}Coordinates`);
  const field = combinedText ? `${prefix}Coordinates` : `${prefix}Lat`;
  const texts = combinedText
    ? splitCoordinates(combinedText)
    : [getText(`${prefix}Lat`), getText(`${prefix}Lng`)];
  if (!texts.some(Boolean)) return undefined;
  const pin = { lat: parseDegrees(texts[0], 'NS'), lng: parseDegrees(texts[1] ?? '', 'EW') };
  const message = findPinError(texts, pin, label);
  if (!message) return parseValue(field, pinSchema, pin);
  addError(field, message);
  return undefined;
}

function readPlace(reader, riderPlace, timeZone) {
  const { getText, parseValue } = reader;
  const { prefix } = riderPlace;
  const label = getText(`${prefix}Label`);
  const address = readAddress(reader, prefix, timeZone);
  const pin = readPin(reader, riderPlace);
  if (!label && !address && !pin) return undefined;
  return {
    label: parseValue(`${prefix}Label`, placeSchema.shape.label, label),
    address: parseValue(`${prefix}Address`, placeSchema.shape.address, address),
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
  };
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
  // Names bypass `getText`, because Na and Null are family names.
  const { name, firstName, lastName, needs } = cellByField;
  const values = {
    name: parseRiderField('name', toSingleLine(name || joinFilled([firstName, lastName], ' '))),
    riderId: getText('riderId').toLowerCase() || null,
    externalId: readExternalId(reader),
    clientName: parseValue('client', clientNameSchema, getText('client')) || null,
    needs: parseRiderField('needs', needs),
    usesWheelchair: readWheelchairFlag(reader),
    defaultEscortCount: parseRiderField(
      'defaultEscortCount',
      getText('defaultEscortCount') || undefined,
    ),
  };
  for (const riderPlace of RIDER_PLACES) {
    values[riderPlace.field] = readPlace(reader, riderPlace, timeZone);
  }
  return { values, errors: reader.errors };
}
