import { hasCoordinates, normalizePastedText } from '../common/index.js';
import { isPlausiblePoint } from '../positions/index.js';

// Six decimals of a degree are about 0.1 m.
const COORDINATE_DECIMAL_COUNT = 6;

const URL_DEGREES = '(-?\\d+(?:\\.\\d+)?)';
const URL_PAIR = `${URL_DEGREES},[+ ]*${URL_DEGREES}`;
// A marked place comes before the center of the view, because a URL can hold both.
const URL_PATTERNS = [
  `.*!3d${URL_DEGREES}!4d${URL_DEGREES}`,
  `[?&](?:q|query|coordinate|daddr|destination)=(?:loc:)?${URL_PAIR}`,
  `/(?:place|search)/${URL_PAIR}`,
  `[?&]mlat=${URL_DEGREES}&mlon=${URL_DEGREES}`,
  `(?:[?&]ll=|@|geo:)${URL_PAIR}`,
  `#map=[\\d.]+/${URL_DEGREES}/${URL_DEGREES}`,
].map((source) => new RegExp(source));

const NUMBER = '(\\d+(?:[.,]\\d+)?)';
const ANGLE = `([+-]?)${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
// Each of the two coordinates has five groups: sign, degrees, minutes, seconds and hemisphere.
const COORDINATE = `${ANGLE}(?: ([NSEW]))?`;
const COORDINATE_PATTERN = new RegExp(`^${COORDINATE}$`);
const PAIR_PATTERN = new RegExp(`^${COORDINATE}[ ,;/]+${COORDINATE}$`);
const LEADING_HEMISPHERES_PATTERN = /^([NSEW]) (.+?)[ ,;]+([NSEW]) (.+)$/;
// A spreadsheet writes a value close to 0 as '-5E-05'.
const EXPONENT_NOTATION_PATTERN = /^[+-]?\d+([.,]\d+)?e[+-]?\d+$/i;
const SINGLE_DECIMAL_COMMA_PATTERN = /^[+-]?\d+,\d+$/;

export function isMapUrl(text) {
  return /(https?:\/\/|geo:)/i.test(text);
}

function parseMapUrl(url) {
  const decodedUrl = url.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = URL_PATTERNS.map((pattern) => decodedUrl.match(pattern)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

function normalizeDegreeText(text) {
  return text
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[NSEW]/g, ' $& ')
    .replace(/[\s()[\]]+/g, ' ')
    .trim()
    .replace(LEADING_HEMISPHERES_PATTERN, '$2 $1 $4 $3');
}

function parseCoordinate([sign, degreesText, minutesText, secondsText, hemisphere], defaultAxis) {
  const [degrees, minutes, seconds] = [degreesText, minutesText, secondsText].map((text = '0') =>
    Number(text.replace(',', '.')),
  );
  const magnitude = minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  const axis = { N: 'lat', S: 'lat', E: 'lng', W: 'lng' }[hemisphere] ?? defaultAxis;
  return { [axis]: isNegative ? -magnitude : magnitude };
}

function parsePair(text) {
  const pairText = normalizeDegreeText(text);
  const match = pairText.match(PAIR_PATTERN);
  if (!match || SINGLE_DECIMAL_COMMA_PATTERN.test(pairText)) return null;
  return {
    ...parseCoordinate(match.slice(1, 6), 'lat'),
    ...parseCoordinate(match.slice(6), 'lng'),
  };
}

/** Parses one coordinate on `axis`, 'lat' or 'lng', or returns NaN. It does not check the range. */
export function parseDegrees(text, axis) {
  const plainText = normalizePastedText(text);
  if (EXPONENT_NOTATION_PATTERN.test(plainText)) return Number(plainText.replace(',', '.'));
  const match = normalizeDegreeText(plainText).match(COORDINATE_PATTERN);
  return match ? (parseCoordinate(match.slice(1), axis)[axis] ?? NaN) : NaN;
}

/**
 * Parses a maps URL, or a latitude and longitude in decimal degrees or with minutes and seconds.
 * Returns `{ lat, lng }`, or null if `text` holds no valid point. 0, 0 is not one.
 */
export function parseCoordinates(text) {
  const plainText = normalizePastedText(text);
  const point = isMapUrl(plainText) ? parseMapUrl(plainText) : parsePair(plainText);
  return point && isPlausiblePoint(point) ? point : null;
}

/** Formats a pin without rounding, so that it parses to the same place. Without a pin, returns ''. */
export function formatCoordinates(place) {
  return hasCoordinates(place) ? `${place.lat}, ${place.lng}` : '';
}

export function roundCoordinates({ lat, lng }) {
  const roundDegrees = (degrees) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}
