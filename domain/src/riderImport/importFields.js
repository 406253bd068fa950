import { z } from 'zod';
import { hasCoordinates, LIMITS } from '../common/index.js';

// A column mapping is an object from field name to the header text of the column that holds it.

/** A rider's places. The import fields of a place are its `prefix` and a part, as in `pickupCity`. */
export const RIDER_PLACES = [
  { field: 'defaultPickup', prefix: 'pickup', label: 'Pickup' },
  { field: 'defaultDropoff', prefix: 'dropoff', label: 'Drop-off' },
];

export const IMPORT_FILE_SIZE_TEXT = `${LIMITS.importFileBytes / 1024 ** 2} MB`;
export const IMPORT_FILE_SIZE_MESSAGE = `A file can be at most ${IMPORT_FILE_SIZE_TEXT}. Split it into smaller files.`;

const RIDER_FIELD_LABELS = {
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  externalId: 'ID',
  client: 'Client',
  needs: 'Needs',
  usesWheelchair: 'Wheelchair',
  defaultEscortCount: 'Escorts',
  riderId: 'Ridebell ID',
};

const PLACE_PART_LABELS = {
  Label: 'place name',
  Address: 'address',
  HouseNumber: 'house number',
  Unit: 'apartment',
  City: 'city',
  State: 'state',
  PostalCode: 'ZIP code',
  Lat: 'latitude',
  Lng: 'longitude',
  Coordinates: 'coordinates',
};

const ADDRESS_DETAIL_PARTS = ['HouseNumber', 'Unit', 'City', 'State', 'PostalCode'];

/** `{ name, label, group }` in display order. `group` is 'Rider', 'Pickup' or 'Drop-off'. */
export const RIDER_IMPORT_FIELDS = [
  ...Object.entries(RIDER_FIELD_LABELS).map(([name, label]) => ({ name, label, group: 'Rider' })),
  ...RIDER_PLACES.flatMap((place) =>
    Object.entries(PLACE_PART_LABELS).map(([part, partLabel]) => ({
      name: `${place.prefix}${part}`,
      label: `${place.label} ${partLabel}`,
      group: place.label,
    })),
  ),
];

export const RIDER_IMPORT_LABELS = Object.fromEntries(
  RIDER_IMPORT_FIELDS.map(({ name, label }) => [name, label]),
);

/** A field whose header is null or empty is removed, so it parses as unmapped. */
export const columnMappingSchema = z
  .partialRecord(z.enum(Object.keys(RIDER_IMPORT_LABELS)), z.string().trim().nullable())
  .transform((mapping) =>
    Object.fromEntries(Object.entries(mapping).filter(([, header]) => header)),
  );

export function needsMapPin(rider) {
  return RIDER_PLACES.some(({ field }) => rider[field] && !hasCoordinates(rider[field]));
}

export function listColumnFields(mapping, header) {
  return Object.keys(mapping).filter((field) => mapping[field] === header);
}

/** Returns `mapping` with the column `header` read as `field` only, or not at all if that is null. */
export function assignColumn(mapping, header, field) {
  const otherEntries = Object.entries(mapping).filter(
    ([, mappedHeader]) => mappedHeader !== header,
  );
  return Object.fromEntries(field ? [...otherEntries, [field, header]] : otherEntries);
}

export function hasNameColumns(mapping) {
  return Boolean(mapping.name || (mapping.firstName && mapping.lastName));
}

/** Returns the message that says why `mapping` can't be imported, or null. */
export function findColumnMappingError(mapping) {
  if (!hasNameColumns(mapping)) {
    return "Choose the column with the rider's name, or the columns with their first and last name";
  }
  const incompletePlace = RIDER_PLACES.find(
    ({ prefix }) =>
      !mapping[`${prefix}Address`] && ADDRESS_DETAIL_PARTS.some((part) => mapping[prefix + part]),
  );
  return incompletePlace
    ? `Choose the column with the street of the ${incompletePlace.label.toLowerCase()} address`
    : null;
}
