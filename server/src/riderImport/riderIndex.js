import { listDistinct, normalizeSearchText } from '@ridebell/domain';
import { normalizeAddress } from './addressKeys.js';

const NO_ADDRESS = '';
const ANY_ADDRESS = null;

function createKey(name, address) {
  return JSON.stringify([normalizeSearchText(name), address && normalizeAddress(address)]);
}

function getAddress(place) {
  return place?.address || place?.label || NO_ADDRESS;
}

export function getNameAndAddressKey({ name, defaultPickup }) {
  return createKey(name, getAddress(defaultPickup));
}

/** Compares IDs without case, and without the leading zeros that a spreadsheet drops. */
export function isEquivalentId(firstId, secondId) {
  const normalizeId = (id) => id.replace(/^0+/, '').toLowerCase();
  return normalizeId(firstId) === normalizeId(secondId);
}

/** An index of an organization's riders, in which the rows of a file are looked up. */
export function createRiderIndex() {
  const riderById = new Map();
  const riderByExternalId = new Map();
  const ridersByKey = new Map();

  function listMatchesByName({ name, defaultPickup, externalId }) {
    const address = getAddress(defaultPickup);
    const hasCompatibleId = (rider) =>
      !externalId || !rider.externalId || isEquivalentId(rider.externalId, externalId);
    const listRidersAt = (riderAddress) =>
      (ridersByKey.get(createKey(name, riderAddress)) ?? []).filter(hasCompatibleId);
    const exactMatches = listRidersAt(address);
    if (exactMatches.length > 0) return exactMatches;
    // The name decides alone only if the row or the rider has no address.
    return listRidersAt(address === NO_ADDRESS ? ANY_ADDRESS : NO_ADDRESS);
  }

  return {
    addRider(rider) {
      riderById.set(rider.id, rider);
      if (rider.externalId) riderByExternalId.set(rider.externalId, rider);
      const importedPickup = rider.importedPlaces?.defaultPickup ?? rider.defaultPickup;
      const addresses = [getAddress(rider.defaultPickup), getAddress(importedPickup), ANY_ADDRESS];
      for (const key of listDistinct(addresses.map((address) => createKey(rider.name, address)))) {
        if (!ridersByKey.has(key)) ridersByKey.set(key, []);
        ridersByKey.get(key).push(rider);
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
