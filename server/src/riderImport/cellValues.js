import { normalizeSearchText } from '@ridebell/domain';

const PLACEHOLDER_PATTERN = /^(#?n\/a|na|nan|null|none|unknown|tbd|[-–—?]+)$/i;
const WHEELCHAIR_YES_PATTERN =
  /^(y|yes|t|true|1|x|✓|✔|si|oui|ja|wc|w\/c|wav|((manual|power|electric) )?wheel ?chair)$/;
const WHEELCHAIR_NO_PATTERN = /^(n|no|f|false|0|non|nein|amb|ambulatory|walker|cane)$/;
// Other countries have four-digit postal codes, which must not be padded.
const ZIP_CODE_TIME_ZONE_PATTERN =
  /^(US\/|America\/(New_York|Detroit|Chicago|Denver|Phoenix|Los_Angeles|Puerto_Rico|St_Thomas))/;

/** Trims a cell, and removes the forms `="0123"` and `'=text` that keep it text in a spreadsheet. */
export function cleanCell(cell) {
  return cell
    .replace(/[\u200b\ufeff]/g, '')
    .trim()
    .replace(/^="([^"]*)"$/, '$1')
    .replace(/^'(?='*[=+\-@])/, '')
    .normalize();
}

export function toSingleLine(text) {
  return text.replace(/\s+/g, ' ');
}

export function joinFilled(texts, separator) {
  return texts.filter(Boolean).join(separator);
}

/** Some exporters write the integer 2 as '2.0'. */
export function removeZeroFraction(text) {
  return text.replace(/^(\d+)[.,]0{1,2}$/, '$1');
}

export function isPlaceholder(text) {
  return PLACEHOLDER_PATTERN.test(text);
}

/** Returns true or false, or null for an unknown word. */
export function parseWheelchairFlag(text) {
  const word = normalizeSearchText(removeZeroFraction(text));
  if (WHEELCHAIR_YES_PATTERN.test(word)) return true;
  return WHEELCHAIR_NO_PATTERN.test(word) ? false : null;
}

/** Splits '42.33, -71.12', '42.33,-71.12' or '42,33; -71,12' into its values. */
export function splitCoordinates(text) {
  const separator = [';', ', ', ' '].find((candidate) => text.includes(candidate)) ?? ',';
  return text
    .replace(/[()]/g, '')
    .split(separator)
    .map((value) => value.trim());
}

/** Restores the leading zeros that a spreadsheet drops when it stores a ZIP code as a number. */
export function formatPostalCode(text, timeZone) {
  const digits = removeZeroFraction(text).match(/^'?(\d{3,5}|\d{7,9})$/)?.[1];
  if (!digits || !ZIP_CODE_TIME_ZONE_PATTERN.test(timeZone)) return text;
  if (digits.length <= 5) return digits.padStart(5, '0');
  return `${digits.slice(0, -4).padStart(5, '0')}-${digits.slice(-4)}`;
}
