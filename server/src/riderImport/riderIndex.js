import { listDistinct, normalizeSearchText } from '@ridebell/domain';
import { normalizeAddress } from './addressKeys.js';

const NO_ADDRESS = '';
const ANY_ADDRESS = '#any';

function createKey(...parts) {
  return parts.join('\n');
}

/** Returns the normalized pickup address, or the place's name if it has none. */
export function getPickupKey({ defaultPickup }) {
  return normalizeAddress(defaultPickup?.address || defaultPickup?.label || NO_ADDRESS);
}

export function getNameAndAddressKey(rider) {
  return createKey(normalizeSearchText(rider.name), getPickupKey(rider));
}

/** Removes case, and the leading zeros that a spreadsheet drops. */
export function normalizeExternalId(externalId) {
  return normalizeSearchText(externalId).replace(/^0+/, '');
}

function appendRider(ridersByKey, key, rider) {
  if (!ridersByKey.has(key)) ridersByKey.set(key, []);
  ridersByKey.get(key).push(rider);
}

/** An index of an organization's riders, in which the rows of a file are looked up. */
export function createRiderIndex() {
  const riderById = new Map();
  const riderByExternalId = new Map();
  const ridersByNameAndId = new Map();
  const ridersByNameAndAddress = new Map();
  const ridersWithoutIdByNameAndAddress = new Map();

  function listMatchesByName(values) {
    const nameKey = normalizeSearchText(values.name);
    const addressKey = getPickupKey(values);
    // The name decides alone only if the row or the rider has no address.
    const fallbackKey = addressKey === NO_ADDRESS ? ANY_ADDRESS : NO_ADDRESS;
    const findByAddress = (ridersByKey) =>
      ridersByKey.get(createKey(nameKey, addressKey)) ??
      ridersByKey.get(createKey(nameKey, fallbackKey)) ??
      [];
    if (!values.externalId) return findByAddress(ridersByNameAndAddress);
    return (
      ridersByNameAndId.get(createKey(nameKey, normalizeExternalId(values.externalId))) ??
      findByAddress(ridersWithoutIdByNameAndAddress)
    );
  }

  return {
    addRider(rider) {
      const { externalId, importedPlaces } = rider;
      const nameKey = normalizeSearchText(rider.name);
      riderById.set(rider.id, rider);
      if (externalId) {
        riderByExternalId.set(externalId, rider);
        appendRider(ridersByNameAndId, createKey(nameKey, normalizeExternalId(externalId)), rider);
      }
      // A rider who was moved to a corner stop is still found at the address of the last import.
      const addressKeys = [getPickupKey(rider), getPickupKey({ ...rider, ...importedPlaces })];
      for (const addressKey of listDistinct([...addressKeys, ANY_ADDRESS])) {
        const key = createKey(nameKey, addressKey);
        appendRider(ridersByNameAndAddress, key, rider);
        if (!externalId) appendRider(ridersWithoutIdByNameAndAddress, key, rider);
      }
    },

    findByExternalId: (externalId) => riderByExternalId.get(externalId),

    /** Lists the riders that a row's `values` may describe. More than one is ambiguous. */
    listMatches(values) {
      const rider = riderById.get(values.riderId) ?? riderByExternalId.get(values.externalId);
      return rider ? [rider] : listMatchesByName(values);
    },
  };
}
