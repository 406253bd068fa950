import { createLogin, TEST_LOGINS } from '../testLogins.js';
import { PLACES } from './places.js';
import { listRiders } from './riders.js';

const SWIM_RIDERS = listRiders(PLACES.harborPool, [
  ['Leo Chen', PLACES.oakMiddle],
  ['Nadia Petrov', PLACES.oakMiddle],
  ['Miles Abbott', PLACES.oakMiddle],
]);

const SWIM_PRACTICE = {
  name: 'Swim practice',
  driver: 'Erin Doyle',
  vehicle: 'Van 1',
  riders: SWIM_RIDERS,
};
const AIRPORT_CHARTER = {
  name: 'Airport charter',
  driver: 'Hassan Ali',
  vehicle: 'Coach 21',
  riders: [],
  group: { origin: PLACES.copleyHotel, destination: PLACES.airport, passengerCount: 41 },
};
const CONCORD_TOUR = {
  ...AIRPORT_CHARTER,
  name: 'New England Historical Society annual tour of Lexington and Concord',
  group: { origin: PLACES.copleyHotel, destination: PLACES.concordBridge, passengerCount: 48 },
  layoverMinutes: 120,
};

export const HARBOR_CHARTERS = {
  organization: { name: 'Harbor Charters', type: 'charter', phone: '617 555 0119' },
  admin: TEST_LOGINS.charterAdmin,
  scriptedDispatcher: createLogin('Bea Lombardi'),
  dispatchers: [],
  invitations: [],
  vehicles: [
    { label: 'Coach 21', plate: 'BU 7021', capacity: 56, wheelchairSlots: 2 },
    { label: 'Minibus 8', plate: 'BU 4408', capacity: 28 },
    { label: 'Van 1', plate: 'LV 3901', capacity: 12 },
  ],
  drivers: [
    { name: 'Hassan Ali', licenseNo: 'S44580219', script: { hasGps: true } },
    { name: 'Erin Doyle', licenseNo: 'S15923367', script: { hasGps: true } },
  ],
  clients: [
    { name: PLACES.harborPool.label, contactEmail: 'coach@harborswim.example.com' },
    { name: PLACES.copleyHotel.label, notes: 'Coaches load on the Huntington Ave side.' },
  ],
  riders: SWIM_RIDERS,
  links: [{ login: TEST_LOGINS.guardian, riderNames: ['Leo Chen'] }],
  linkRequests: [],
  closures: [],
  schedules: {},
  yesterdayTrips: {
    swimPracticeYesterday: { ...SWIM_PRACTICE, localTime: '15:20' },
  },
  todayTrips: {
    airportCharter: { ...AIRPORT_CHARTER, startMinutes: -5 },
    concordTour: { ...CONCORD_TOUR, startMinutes: 75 },
    swimPractice: { ...SWIM_PRACTICE, startMinutes: 210, isKeptToday: true },
  },
};
