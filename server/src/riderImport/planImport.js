import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { normalizeSearchText } from '@ridebell/domain';
import { iterateBatches } from '../db/batches.js';
import { createClientIndex } from './clientIndex.js';
import { mergeRider } from './mergeRider.js';
import { createPinIndex } from './pinIndex.js';
import { createRiderIndex, getNameAndAddressKey, getPickupKey } from './riderIndex.js';

function createEmptyRider() {
  return {
    id: randomUUID(),
    name: '',
    externalId: null,
    clientId: null,
    needs: null,
    usesWheelchair: false,
    defaultEscortCount: 0,
    defaultPickup: null,
    defaultDropoff: null,
    importedPlaces: null,
  };
}

function getAction(before, after) {
  if (!before) return 'create';
  const omitImportedPlaces = ({ importedPlaces, ...rider }) => rider;
  const isUnchanged = isDeepStrictEqual(omitImportedPlaces(before), omitImportedPlaces(after));
  return isUnchanged ? 'unchanged' : 'update';
}

/** Returns a key that is equal for rows that describe one rider. */
function getIdentityKey(values, matchedRider) {
  if (matchedRider) return `rider:${matchedRider.id}`;
  return values.externalId ? `externalId:${values.externalId}` : getNameAndAddressKey(values);
}

/**
 * Two schools can use one ID for different riders. Overwriting one with the other would show a
 * rider's name and address to the other's guardians.
 */
function describesAnotherPerson(values, rider) {
  const listNameWords = ({ name }) => normalizeSearchText(name).split(/[ ,-]+/);
  if (listNameWords(values).some((word) => listNameWords(rider).includes(word))) return false;
  const [filePickupKey, storedPickupKey] = [values, rider].map(getPickupKey);
  return Boolean(filePickupKey && storedPickupKey) && filePickupKey !== storedPickupKey;
}

function findMatchError(values, { matches, earlierRow, externalIdOwner }) {
  const { name, externalId } = values;
  if (matches.length > 1) {
    return `${matches.length} of your riders match ${name}. Give each an ID, in the app and in the file`;
  }
  if (earlierRow && externalId && earlierRow.values.externalId === externalId) {
    return `ID ${externalId} is also in row ${earlierRow.row}`;
  }
  if (earlierRow) {
    return `${name} is the same rider as row ${earlierRow.row}. Remove one row, or give each its own ID`;
  }
  if (externalIdOwner && externalIdOwner !== matches[0]) {
    return `${externalIdOwner.name} already has ID ${externalId}`;
  }
  if (matches[0] && describesAnotherPerson(values, matches[0])) {
    return `${name} has the ID of ${matches[0].name}, who has another address. Change the ID, or rename the rider in the app if they are the same person`;
  }
  return null;
}

/**
 * Matches a file's `rows` to the stored riders, and writes nothing. Returns `rowErrors`, the
 * `clientIndex`, and a change `{ row, action, before, after }` for each other row.
 */
export async function planImport(rows, { storedRiders, storedClients }) {
  const clientIndex = createClientIndex(storedClients);
  const riderIndex = createRiderIndex();
  const pinIndex = createPinIndex();
  for await (const riders of iterateBatches(storedRiders)) {
    riders.forEach(riderIndex.addRider);
    riders.forEach(pinIndex.addRider);
  }

  const changes = [];
  const rowErrors = [];
  const rowByIdentityKey = new Map();

  function planRow({ row, values }) {
    const matches = riderIndex.listMatches(values);
    const before = matches[0] ?? null;
    const identityKey = getIdentityKey(values, before);
    const message = findMatchError(values, {
      matches,
      earlierRow: rowByIdentityKey.get(identityKey),
      externalIdOwner: riderIndex.findByExternalId(values.externalId),
    });
    if (message) {
      rowErrors.push({ row, field: values.externalId ? 'externalId' : 'name', message });
      return;
    }
    rowByIdentityKey.set(identityKey, { row, values });
    const after = mergeRider(before ?? createEmptyRider(), values, { clientIndex, pinIndex });
    changes.push({ row, action: getAction(before, after), before, after });
  }

  for await (const batch of iterateBatches(rows)) batch.forEach(planRow);
  return { changes, rowErrors, clientIndex };
}
