import { openTab, pressControl } from './actions.js';
import { launchApp } from './phoneApp.js';

/** Launches the app as `account`, on one tab of Records. */
export async function openRecords(account, tabLabel) {
  const app = await launchApp(account.server, { account });
  await openTab('Records');
  await pressControl(tabLabel);
  return app;
}

export async function openRider(account, rider) {
  const app = await openRecords(account, 'Riders');
  await pressControl(rider.name);
  return app;
}

export async function openRecordsMenuItem(account, label) {
  const app = await openRecords(account, 'Vehicles');
  await pressControl('More actions');
  await pressControl(label);
  return app;
}

export function fetchRider({ admin, path }, rider) {
  return admin.api.get(`${path}/riders/${rider.id}`);
}

/** Lists the names of the riders that a guardian or rider account can see. */
export async function listLinkedRiderNames(account) {
  const { items } = await account.api.get('/me/riders');
  return items.map((rider) => rider.name).sort();
}
