import {
  addDriverRecord,
  addManifest,
  addRiders,
  addVehicle,
  buildRideStops,
  createProvider,
} from '@ridebell/dev/fixtures/index.js';
import {
  addDays,
  convertToScheduleStops,
  formatLongDate,
  getDaysBetween,
  getLocalDate,
  getWeekday,
  resolveLocalTime,
  WEEKDAYS,
} from '@ridebell/domain';
import {
  captureScreen,
  enterText,
  openTab,
  pressControl,
  pressControls,
} from '../support/actions.js';
import { test } from '../support/previewTest.js';

const LONG_NAME = 'Whitcomb Academy extended day program, north side';

async function openManifests(openApp, account) {
  const page = await openApp(account);
  await openTab(page, 'Manifests');
  return page;
}

async function showDate(page, today, date) {
  const weekCount = Math.floor((getDaysBetween(today, date) + getWeekday(today) - 1) / 7);
  await pressControls(page, Array(weekCount).fill('Next week'));
  await pressControl(page, new RegExp(`^${formatLongDate(date)}`));
}

/** Creates a provider with long names, 12-hour times and a daily schedule with each kind of exception. */
async function createExceptionProvider(server) {
  const provider = await createProvider(server, { timeFormat: '12h' });
  const {
    admin: { api },
    path,
  } = provider;
  const today = getLocalDate(server.clock.now(), server.timeZone);
  const driver = await addDriverRecord(provider, { name: 'Maximiliana Featherstonehaugh' });
  const substitute = await addDriverRecord(provider, { name: 'Lee Wong' });
  const vehicle = await addVehicle(provider, { label: 'Wheelchair minibus 214' });
  const riders = await addRiders(provider, 3);
  const plan = { name: LONG_NAME, kind: 'individual', driverId: driver.id, vehicleId: vehicle.id };
  const buildStops = (dayCount) =>
    buildRideStops(riders, resolveLocalTime(addDays(today, dayCount), '10:30', server.timeZone));

  const schedule = await api.post(`${path}/schedules`, {
    ...plan,
    weekdays: WEEKDAYS,
    startDate: today,
    endDate: addDays(today, 9),
    excludedDates: [addDays(today, 7)],
    stops: convertToScheduleStops(buildStops(0), server.timeZone),
  });
  const { items } = await api.get(`/schedules/${schedule.id}/manifests`);
  await api.put(`/manifests/${items[1].id}/assignment`, { driverId: substitute.id });
  await api.post(`${path}/manifests/cancel`, { manifestIds: [items[2].id], note: 'Flat tire' });
  await api.post(`${path}/closures?confirm=true`, {
    date: addDays(today, 4),
    endDate: addDays(today, 6),
    note: 'Winter break',
  });
  await addManifest(provider, { ...plan, name: 'Ski trip', stops: buildStops(5) });
  await addManifest(provider, { ...plan, name: 'Zoo visit', stops: buildStops(12) });
  return provider;
}

test('the day view', async ({ openApp, demo, server }) => {
  const { admin, path } = demo.providers.school;
  const page = await openManifests(openApp, admin);
  await captureScreen(page, 'day-list', 'Select');
  await pressControl(page, 'By driver');
  await captureScreen(page, 'day-by-driver', 'Ana Ruiz');
  await pressControl(page, 'By vehicle');
  await page.mouse.move(250, 400);
  await page.mouse.wheel(230, 0);
  await captureScreen(page, 'day-by-vehicle', 'No vehicle');
  await pressControl(page, 'Needs attention');
  await captureScreen(page, 'day-needs-attention', 'Swim team ends soon');
  await pressControls(page, ['Close', 'List']);
  const { items: closures } = await admin.api.get(`${path}/closures`);
  await showDate(page, getLocalDate(server.clock.now(), server.timeZone), closures[0].date);
  await captureScreen(page, 'day-closed', /^No trips scheduled on/);
});

test('a selection of manifests', async ({ openApp, demo }) => {
  const page = await openManifests(openApp, demo.accounts.admin);
  await pressControl(page, 'Search');
  await enterText(page, 'Trip, driver or vehicle', 'route');
  await captureScreen(page, 'day-search', /^Today · \d trips/);
  await pressControls(page, ['Select', 'Select all', 'Close search']);
  await captureScreen(page, 'day-selection', /^\d selected/);
  await pressControl(page, 'Shift times');
  await captureScreen(page, 'day-shift', /^Move \d trips earlier/);
  await pressControls(page, ['Close', 'Cancel trips']);
  await captureScreen(page, 'day-cancel', /^Cancel \d trips\?/);
});

test('the empty and error states of planning', async ({ openApp, server }) => {
  const { admin } = await createProvider(server);
  const page = await openManifests(openApp, admin);
  await captureScreen(page, 'day-empty', 'Plan a trip');
  await page.route('**/manifests?*', (route) => route.abort());
  await pressControls(page, ['By driver', 'Next week']);
  await captureScreen(page, 'day-error', 'Retry');
  await pressControl(page, 'Schedules');
  await captureScreen(page, 'schedules-empty', 'No schedules yet');
  await pressControl(page, 'Closure dates');
  await captureScreen(page, 'closures-empty', 'No closures ahead');
});

test('schedules', async ({ openApp, demo }) => {
  const page = await openManifests(openApp, demo.accounts.admin);
  await pressControl(page, 'Schedules');
  await captureScreen(page, 'schedules-list', 'Route 7 AM');
  await pressControl(page, 'Route 7 AM');
  await captureScreen(page, 'schedule-dates', /^Exceptions/);
  await pressControl(page, 'Stops');
  await captureScreen(page, 'schedule-stops', /^Pickup/);
  await pressControl(page, 'Edit');
  await captureScreen(page, 'schedule-edit', 'Changes start on');
  await pressControls(page, ['Close', 'More actions']);
  await captureScreen(page, 'schedule-menu', 'Delete schedule');
  await pressControl(page, 'End early');
  await captureScreen(page, 'schedule-end', 'New last day');
});

test('a substitution', async ({ openApp, demo }) => {
  const page = await openManifests(openApp, demo.accounts.admin);
  await pressControls(page, ['Closures and substitutes', 'Substitute a driver']);
  await captureScreen(page, 'substitution-empty', 'Choose a driver');
  await pressControls(page, ['1 week', 'Replace', 'Ana Ruiz', 'With']);
  await captureScreen(page, 'substitution-picker', 'Available');
  await pressControl(page, 'Gus Pappas');
  await captureScreen(page, 'substitution-ready', /^Reassign \d+ trips/);
  await pressControls(page, ['With', 'Priya Nair']);
  await captureScreen(page, 'substitution-conflict', /^Priya Nair can't take/);
});

test('exceptions, an extension and closures, with long names', async ({ openApp, server }) => {
  const { admin } = await createExceptionProvider(server);
  const page = await openManifests(openApp, admin);
  await captureScreen(page, 'day-long-names', LONG_NAME);
  await pressControls(page, ['Schedules', LONG_NAME, /^Exceptions/]);
  await captureScreen(page, 'schedule-exceptions', 'Flat tire');
  await pressControl(page, 'Extend');
  await captureScreen(page, 'schedule-extend', 'Extend schedule');
  await pressControl(page, 'Review added dates');
  await captureScreen(page, 'schedule-extend-conflict', 'Save it as a draft');
  await pressControls(page, ['Close', 'Close', 'Back', 'Closure dates']);
  await captureScreen(page, 'closures-list', 'Reopen');
  await pressControl(page, 'Reopen');
  await captureScreen(page, 'closures-reopen', 'All 3 days');
  await pressControl(page, 'Reopen and restore trips');
  await captureScreen(page, 'closures-restored', '1 trip is a draft');
  await pressControls(page, ['Done', 'New closure']);
  await captureScreen(page, 'closures-new', 'Add closure');
  await pressControl(page, 'Add closure');
  await captureScreen(page, 'closures-confirmation', 'Cancel 1 trip?');
});
