import { createLogin, TEST_LOGINS } from '../testLogins.js';
import {
  EARLY_RIDERS,
  ROUTE_2_RIDERS,
  ROUTE_4_RIDERS,
  ROUTE_7_RIDERS,
  ROUTE_9_RIDERS,
  SWIM_RIDERS,
  UNROUTED_RIDERS,
} from './mapleRiders.js';
import { PLACES } from './places.js';

const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];

const ROUTE_2 = {
  name: 'Route 2 AM',
  driver: 'Priya Nair',
  vehicle: 'Van 2',
  riders: ROUTE_2_RIDERS,
};
const ROUTE_4 = {
  name: 'Route 4 AM',
  driver: 'Sam Ortiz',
  vehicle: 'Bus 4',
  riders: ROUTE_4_RIDERS,
};
const ROUTE_7 = {
  name: 'Route 7 AM',
  driver: 'Ana Ruiz',
  vehicle: 'Bus 7',
  riders: ROUTE_7_RIDERS,
};
const ROUTE_9 = {
  name: 'Route 9 AM',
  driver: 'Tom Baker',
  vehicle: 'Bus 9',
  riders: ROUTE_9_RIDERS,
};
const EARLY_BAND = {
  name: 'Early band',
  driver: 'Kim Diaz',
  vehicle: 'Bus 12',
  riders: EARLY_RIDERS,
};
const ROUTE_2_RETURN = { ...ROUTE_2, name: 'Route 2 PM', isReturn: true };
const ROUTE_7_RETURN = { ...ROUTE_7, name: 'Route 7 PM', isReturn: true };
const ROUTE_9_RETURN = { ...ROUTE_9, name: 'Route 9 PM', isReturn: true };
// Sam Ortiz and Bus 4 have no later trips, so that Route 4 AM can repeat at any hour.
const ROUTE_4_RETURN = {
  ...ROUTE_4,
  name: 'Route 4 PM',
  driver: 'Kim Diaz',
  vehicle: 'Bus 12',
  isReturn: true,
};
const SWIM_TEAM = {
  name: 'Swim team',
  driver: 'Kim Diaz',
  vehicle: 'Bus 12',
  riders: SWIM_RIDERS,
  group: { origin: PLACES.oakMiddle, destination: PLACES.harborPool, passengerCount: 16 },
};
const MUSEUM_TRIP = {
  name: 'Museum trip',
  driver: 'Lee Wong',
  vehicle: 'Coach 1',
  riders: EARLY_RIDERS,
  group: { origin: PLACES.oakMiddle, destination: PLACES.scienceMuseum, passengerCount: 44 },
};
const SOCCER_MATCH = {
  name: 'Soccer match',
  driver: 'Gus Pappas',
  vehicle: 'Bus 15',
  riders: [],
  group: { origin: PLACES.oakMiddle, destination: PLACES.riversideFields, passengerCount: 22 },
};
const ORCHESTRA_TRIP = {
  name: 'Orchestra rehearsal',
  driver: 'Lee Wong',
  riders: [],
  group: {
    origin: PLACES.whitcombAcademy,
    destination: PLACES.conventionCenter,
    passengerCount: 38,
  },
};

export const MAPLE_SCHOOL_BUS = {
  organization: { name: 'Maple School Bus', type: 'school_bus', phone: '617 555 0142' },
  admin: TEST_LOGINS.admin,
  scriptedDispatcher: createLogin('Noor Rahman'),
  dispatchers: [TEST_LOGINS.dispatcher],
  invitations: [{ email: 'jordan.pike@example.com', role: 'driver' }],
  vehicles: [
    { label: 'Bus 4', plate: 'SB 4471', capacity: 24 },
    { label: 'Bus 7', plate: 'SB 2087', capacity: 48 },
    { label: 'Bus 9', plate: 'SB 9316', capacity: 24, wheelchairSlots: 1 },
    { label: 'Bus 12', plate: 'SB 5528', capacity: 48 },
    { label: 'Bus 15', plate: 'SB 7740', capacity: 30 },
    { label: 'Van 2', plate: 'SP 1190', capacity: 8, wheelchairSlots: 2 },
    { label: 'Coach 1', plate: 'BU 6603', capacity: 54 },
    { label: 'Car 1', plate: 'SP 3054', capacity: 2 },
    { label: 'Bus 3', plate: 'SB 1002', capacity: 24, active: false },
  ],
  drivers: [
    { name: 'Sam Ortiz', licenseNo: 'S48210937', script: { hasGps: true } },
    { name: 'Ana Ruiz', licenseNo: 'S70355812', script: { hasGps: true } },
    { name: 'Kim Diaz', licenseNo: 'S19064478', script: { hasGps: true } },
    { name: 'Priya Nair', licenseNo: 'S56602194', script: { hasGps: false } },
    {
      name: 'Lee Wong',
      licenseNo: 'S33897051',
      script: { hasGps: true, delay: { minutes: 18, note: 'Roadworks on Storrow Drive' } },
    },
    { name: 'Tom Baker', licenseNo: 'S82471360', login: TEST_LOGINS.driver },
    { name: 'Gus Pappas', licenseNo: 'S27748005' },
  ],
  clients: [
    {
      name: PLACES.lincolnElementary.label,
      contactEmail: 'office@lincoln.example.com',
      notes: 'Buses unload in the Kennard Rd loop.',
    },
    { name: PLACES.oakMiddle.label, contactEmail: 'transport@oakmiddle.example.com' },
    { name: PLACES.whitcombAcademy.label, notes: 'Staff meet the van at the rear entrance.' },
  ],
  riders: [
    ROUTE_2_RIDERS,
    ROUTE_4_RIDERS,
    ROUTE_7_RIDERS,
    ROUTE_9_RIDERS,
    EARLY_RIDERS,
    SWIM_RIDERS,
    UNROUTED_RIDERS,
  ].flat(),
  links: [
    { login: TEST_LOGINS.guardian, riderNames: ['Maya Chen'] },
    { login: TEST_LOGINS.driver, riderNames: ['Ruby Baker'] },
    { login: createLogin('Carmen Reyes'), riderNames: ['Jonah Reyes', 'Sofia Reyes'] },
    { login: createLogin('Samir Haddad'), riderNames: ['Omar Haddad'] },
    { login: createLogin('Ada Okafor'), riderNames: ['Theo Okafor'] },
    { login: createLogin('Deepa Menon'), riderNames: ['Ravi Menon', 'Anika Menon'] },
    { login: createLogin('Ruth Feldman'), riderNames: ['Isaac Feldman'] },
    { login: TEST_LOGINS.route9Guardian, riderNames: ['Amara Diallo'] },
  ],
  linkRequests: [
    { login: TEST_LOGINS.pendingGuardian, riderName: 'Caleb Frost' },
    { login: createLogin('Petra Novak'), riderName: 'Ella N.' },
  ],
  closures: [{ minDaysAhead: 9, note: 'Teacher training day' }],
  schedules: {
    route7Schedule: { ...ROUTE_7, localTime: '07:30', weekdays: SCHOOL_WEEKDAYS, dayCount: 28 },
    route2Schedule: { ...ROUTE_2, localTime: '07:45', weekdays: SCHOOL_WEEKDAYS, dayCount: 28 },
    route4Schedule: {
      ...ROUTE_4_RETURN,
      localTime: '14:45',
      weekdays: SCHOOL_WEEKDAYS,
      dayCount: 28,
    },
    endingSchedule: { ...SWIM_TEAM, localTime: '09:15', weekdays: [2, 4], dayCount: 12 },
  },
  yesterdayTrips: {
    route4Yesterday: { ...ROUTE_4, localTime: '07:40', noShowRiderName: 'Omar Haddad' },
    swimTeamYesterday: { ...SWIM_TEAM, localTime: '09:15' },
  },
  todayTrips: {
    route4: { ...ROUTE_4, startMinutes: -9, noShowRiderName: 'Lucy Brandt', isRepeated: true },
    route7: { ...ROUTE_7, startMinutes: -8, noShowRiderName: 'Felix Lund' },
    withoutGps: { ...ROUTE_2, name: 'Therapy shuttle', layoverMinutes: 30, startMinutes: -54 },
    delayedGroup: { ...MUSEUM_TRIP, startMinutes: -20 },
    completed: { ...EARLY_BAND, startMinutes: -55, isKeptToday: true },
    scheduled: { ...ROUTE_9, startMinutes: 25, isKeptToday: true, isRepeated: true },
    scheduledGroup: { ...SWIM_TEAM, startMinutes: 85 },
    cancelled: {
      ...SOCCER_MATCH,
      startMinutes: 70,
      isKeptToday: true,
      cancellationNote: 'The field is flooded',
    },
    draft: { ...ORCHESTRA_TRIP, startMinutes: 115, isKeptToday: true, status: 'draft' },
    route2Return: { ...ROUTE_2_RETURN, startMinutes: 140 },
    route7Return: { ...ROUTE_7_RETURN, startMinutes: 160 },
    route9Return: { ...ROUTE_9_RETURN, startMinutes: 240 },
  },
};
