import { formatCount, formatPlace } from '@ridebell/domain';
import { joinDetails } from './text';

export const RECORD_TYPES = {
  vehicle: {
    icon: 'bus',
    getTitle: (vehicle) => vehicle.label,
    getSubtitle: ({ capacity, wheelchairSlots, plate }) =>
      joinDetails([
        `Holds ${capacity}`,
        wheelchairSlots > 0 && formatCount(wheelchairSlots, 'wheelchair'),
        plate,
      ]),
  },
  driver: {
    icon: 'person',
    isPerson: true,
    getTitle: (driver) => driver.name,
    getSubtitle: ({ userId, licenseNo }) =>
      joinDetails([
        userId ? 'Uses the app' : 'No app account',
        licenseNo && `License ${licenseNo}`,
      ]),
  },
  client: {
    icon: 'business',
    getTitle: (client) => client.name,
    getSubtitle: (client) => client.contactEmail,
  },
  rider: {
    icon: 'people',
    isPerson: true,
    getTitle: (rider) => rider.name,
    getSubtitle: ({ defaultPickup, clientName }) =>
      joinDetails([defaultPickup && formatPlace(defaultPickup), clientName]),
  },
};
