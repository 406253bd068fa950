import { hasCoordinates, isSamePlace, RIDER_PLACES } from '@ridebell/domain';
import { normalizeAddress } from './addressKeys.js';
import { toSingleLine } from './cellValues.js';
import { normalizeExternalId } from './riderIndex.js';

const COORDINATES_ONLY_LABEL = 'Map pin';

/** Compares by the most exact text that `filePlace` has. Coordinates alone contradict no address. */
function hasSameAddress(place, filePlace) {
  const textField = ['address', 'label'].find((field) => filePlace[field]);
  if (!textField || place[textField] === filePlace[textField]) return true;
  return normalizeAddress(place[textField]) === normalizeAddress(filePlace[textField]);
}

function hasSamePin(place, filePlace) {
  return hasCoordinates(place) && isSamePlace(place, filePlace);
}

/**
 * Someone who types a new street into a row rarely clears the old coordinates beside it. An address
 * that only gains or loses a part, such as its ZIP code, is still at those coordinates.
 */
function isStalePin(oldPlace, filePlace) {
  if (!hasSamePin(oldPlace, filePlace) || !oldPlace.address) return false;
  const [oldStreet, newStreet] = [oldPlace, filePlace].map(
    ({ address }) => ` ${normalizeAddress(address.split(',')[0])} `,
  );
  return !oldStreet.includes(newStreet) && !newStreet.includes(oldStreet);
}

function createPlace(filePlace, pinIndex) {
  if (!hasCoordinates(filePlace)) return { ...filePlace, ...pinIndex.findPin(filePlace.address) };
  const hasText = filePlace.address || filePlace.label;
  return hasText ? filePlace : { ...filePlace, label: COORDINATES_ONLY_LABEL };
}

/**
 * What a file repeats from `previousFilePlace`, the place of the last import, changes nothing. So a
 * corner stop or a corrected pin lasts until the file has a new address or new coordinates.
 */
function mergePlace({ storedPlace, filePlace, previousFilePlace }, pinIndex) {
  if (!storedPlace) return createPlace(filePlace, pinIndex);
  if (!hasSameAddress(storedPlace, filePlace)) {
    const isRepeatedAddress = previousFilePlace && hasSameAddress(previousFilePlace, filePlace);
    if (isRepeatedAddress) return storedPlace;
    const hasStalePin = [storedPlace, previousFilePlace].some((place) =>
      isStalePin(place, filePlace),
    );
    return createPlace(hasStalePin ? { ...filePlace, lat: null, lng: null } : filePlace, pinIndex);
  }
  const keepsPin = !hasCoordinates(filePlace) || hasSamePin(previousFilePlace, filePlace);
  const { lat, lng } = keepsPin ? storedPlace : filePlace;
  return {
    label: mergeText(storedPlace.label, filePlace.label),
    address: storedPlace.address,
    lat,
    lng,
  };
}

/** Keeps `storedText` if the cell is empty, or differs only in whitespace or Unicode form. */
function mergeText(storedText, fileText) {
  if (!fileText) return storedText;
  const isSameText = storedText && toSingleLine(storedText).normalize() === toSingleLine(fileText);
  return isSameText ? storedText : fileText;
}

function mergeExternalId(storedId, fileId) {
  if (!fileId) return storedId;
  const isSameId = storedId && normalizeExternalId(storedId) === normalizeExternalId(fileId);
  return isSameId ? storedId : fileId;
}

/** Returns `rider` with a row's `values`. An empty or unmapped cell leaves its field unchanged. */
export function mergeRider(rider, values, { clientIndex, pinIndex }) {
  const mergedRider = {
    ...rider,
    name: mergeText(rider.name, values.name),
    externalId: mergeExternalId(rider.externalId, values.externalId),
    clientId: values.clientName
      ? clientIndex.resolveClientId(values.clientName, rider.clientId)
      : rider.clientId,
    needs: mergeText(rider.needs, values.needs),
    usesWheelchair: values.usesWheelchair ?? rider.usesWheelchair,
    defaultEscortCount: values.defaultEscortCount ?? rider.defaultEscortCount,
  };
  // A row of the organization's own export is an edit of the record, and not a version of the roster.
  const isRosterRow = values.riderId !== rider.id;
  for (const { field } of RIDER_PLACES) {
    const filePlace = values[field];
    if (!filePlace) continue;
    const previousFilePlace = isRosterRow ? rider.importedPlaces?.[field] : null;
    mergedRider[field] = mergePlace(
      { storedPlace: rider[field], filePlace, previousFilePlace },
      pinIndex,
    );
    if (isRosterRow) {
      mergedRider.importedPlaces = { ...mergedRider.importedPlaces, [field]: filePlace };
    }
  }
  return mergedRider;
}
