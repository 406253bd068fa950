import { parseDegrees, pinSchema, placeSchema } from '@ridebell/domain';
import { formatPostalCode, joinFilled, splitCoordinates } from './cellValues.js';
import { quoteValue } from './rowReader.js';

// Only Antarctica is further south. Every longitude of the mainland US is below this value.
const MIN_INHABITED_LATITUDE = -56;
const CLOCK_TIME_PATTERN = /^\d\d?(:\d\d)+ ?([ap]m)?$/i;

export function formatSwappedPinMessage(placeLabel, { lat, lng }) {
  return `${placeLabel} latitude ${lat} and longitude ${lng} look swapped`;
}

function readAddress({ getText, addError }, { prefix, label }, timeZone) {
  const getPart = (part) => getText(prefix + part);
  if (!getPart('Address')) return '';
  if (CLOCK_TIME_PATTERN.test(getPart('Address'))) {
    addError(`${prefix}Address`, `${label} address ${quoteValue(getPart('Address'))} is a time`);
  }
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
  const pin = { lat: parseDegrees(texts[0], 'lat'), lng: parseDegrees(texts[1] ?? '', 'lng') };
  const message = findPinError(texts, pin, label);
  if (!message) return parseValue(field, pinSchema, pin);
  addError(field, message);
  return undefined;
}

/** Reads one of `RIDER_PLACES` from a row, or returns undefined if its cells are empty. */
export function readPlace(reader, riderPlace, timeZone) {
  const { getText, parseValue } = reader;
  const { prefix } = riderPlace;
  const label = getText(`${prefix}Label`);
  const address = readAddress(reader, riderPlace, timeZone);
  const pin = readPin(reader, riderPlace);
  if (!label && !address && !pin) return undefined;
  return {
    label: parseValue(`${prefix}Label`, placeSchema.shape.label, label),
    address: parseValue(`${prefix}Address`, placeSchema.shape.address, address),
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
  };
}
