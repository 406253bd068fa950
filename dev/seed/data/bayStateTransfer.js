import { createLogin, TEST_LOGINS } from '../testLogins.js';
import { createHome, PLACES } from './places.js';
import { listRiders } from './riders.js';

const DIALYSIS_RIDERS = listRiders(PLACES.dialysisCenter, [
  [
    'Walter Briggs',
    createHome('48 Winthrop St', 42.4118, -71.1216),
    { usesWheelchair: true, needs: 'Manual wheelchair. The ramp is at the side door.' },
  ],
  [
    'Dolores Pereira',
    createHome('215 Forest St', 42.4312, -71.1094),
    { defaultEscortCount: 1, needs: 'Uses a walker. Her daughter rides along.' },
  ],
]);

const REHAB_RIDERS = listRiders(PLACES.rehabClinic, [
  [
    'Agnes Lindqvist',
    createHome('6 Orchard St', 42.3781, -71.1764),
    { usesWheelchair: true, defaultEscortCount: 1 },
  ],
  ['Harold Kim', createHome('130 School St', 42.3874, -71.1689), { needs: 'Hard of hearing' }],
]);

const CARDIOLOGY_RIDERS = listRiders(PLACES.medicalCenter, [
  [
    'Yvonne Toussaint',
    createHome('72 Savin Hill Ave', 42.3117, -71.0561),
    { needs: 'Portable oxygen' },
  ],
  ['Frank DiNapoli', createHome('19 Dorset St', 42.3228, -71.0587), { usesWheelchair: true }],
]);

const DIALYSIS_NORTH = {
  name: 'Dialysis north',
  driver: 'Joy Adeyemi',
  vehicle: 'Lift Van 1',
  riders: DIALYSIS_RIDERS,
};
const REHAB_ROUND_TRIP = {
  name: 'Rehab round trip',
  driver: 'Victor Sousa',
  vehicle: 'Lift Van 3',
  riders: REHAB_RIDERS,
  layoverMinutes: 60,
};
const CARDIOLOGY_ROUND_TRIP = {
  ...DIALYSIS_NORTH,
  name: 'Cardiology round trip',
  riders: CARDIOLOGY_RIDERS,
  layoverMinutes: 45,
};

export const BAY_STATE_TRANSFER = {
  organization: {
    name: 'Bay State Patient Transfer',
    type: 'patient_transfer',
    phone: '617 555 0177',
    timeFormat: '12h',
  },
  admin: TEST_LOGINS.transferAdmin,
  scriptedDispatcher: createLogin('Colin Mercer'),
  dispatchers: [],
  invitations: [],
  vehicles: [
    { label: 'Lift Van 1', plate: 'LV 8841', capacity: 6, wheelchairSlots: 2 },
    { label: 'Lift Van 3', plate: 'LV 2209', capacity: 5, wheelchairSlots: 1 },
    { label: 'Sedan 5', plate: 'LV 6172', capacity: 3 },
  ],
  drivers: [
    { name: 'Joy Adeyemi', licenseNo: 'S61129843', script: { hasGps: true } },
    { name: 'Victor Sousa', licenseNo: 'S90437726', script: { hasGps: true } },
  ],
  clients: [
    { name: PLACES.dialysisCenter.label, contactEmail: 'desk@northside.example.com' },
    { name: PLACES.rehabClinic.label, notes: 'Call the front desk on arrival.' },
    { name: PLACES.medicalCenter.label },
  ],
  riders: [DIALYSIS_RIDERS, REHAB_RIDERS, CARDIOLOGY_RIDERS].flat(),
  links: [
    { login: TEST_LOGINS.rider, role: 'rider', riderNames: ['Walter Briggs'] },
    { login: createLogin('Lidia Pereira'), riderNames: ['Dolores Pereira'] },
  ],
  linkRequests: [],
  closures: [],
  schedules: {
    dialysisSchedule: {
      ...DIALYSIS_NORTH,
      layoverMinutes: 240,
      localTime: '09:00',
      weekdays: [1, 3, 5],
      dayCount: 28,
    },
  },
  yesterdayTrips: {
    dialysisYesterday: { ...DIALYSIS_NORTH, layoverMinutes: 240, localTime: '09:00' },
  },
  todayTrips: {
    dialysis: { ...DIALYSIS_NORTH, startMinutes: -9 },
    roundTrip: { ...REHAB_ROUND_TRIP, startMinutes: 40, isKeptToday: true },
    cardiology: { ...CARDIOLOGY_ROUND_TRIP, startMinutes: 90 },
    dialysisReturn: {
      ...DIALYSIS_NORTH,
      name: 'Dialysis return',
      isReturn: true,
      startMinutes: 260,
    },
  },
};
