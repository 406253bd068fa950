import { normalizeSearchText } from '@ridebell/domain';

const ABBREVIATIONS = new Map(
  Object.entries({
    street: 'st',
    avenue: 'ave',
    road: 'rd',
    drive: 'dr',
    lane: 'ln',
    court: 'ct',
    place: 'pl',
    square: 'sq',
    terrace: 'ter',
    circle: 'cir',
    boulevard: 'blvd',
    highway: 'hwy',
    parkway: 'pkwy',
    apartment: 'apt',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
  }),
);

/** Returns a key that ignores case, accents, punctuation, and 'Street' for 'St'. */
export function normalizeAddress(address) {
  return normalizeSearchText(address.replace(/[.,#]/g, ' '))
    .split(' ')
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ');
}
