import { hasCoordinates, isSamePlace, RIDER_PLACES } from '@ridebell/domain';
import { normalizeAddress } from './addressKeys.js';

/** An index of the pins that an organization's riders have, by address. */
export function createPinIndex() {
  // null marks an address with several different pins, such as one street name in two towns.
  const pinByAddress = new Map();

  return {
    addRider(rider) {
      for (const { field } of RIDER_PLACES) {
        const place = rider[field];
        if (!hasCoordinates(place) || !place.address) continue;
        const key = normalizeAddress(place.address);
        const knownPin = pinByAddress.get(key);
        if (knownPin === undefined) pinByAddress.set(key, { lat: place.lat, lng: place.lng });
        else if (knownPin && !isSamePlace(knownPin, place)) pinByAddress.set(key, null);
      }
    },

    findPin: (address) => pinByAddress.get(normalizeAddress(address)),
  };
}
