import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planImport } from './planImport.js';
import { readRiderFile } from './readRiderFile.js';

const HEADER = 'Name,ID,Address,Lat,Lng,Needs,Client';
const CORNER_STOP = { label: 'Corner', address: 'Alder St & Elm Rd', lat: 42.31, lng: -71.12 };

async function planLines(lines, storedRiders = [], storedClients = []) {
  const bytes = Buffer.from([HEADER, ...lines].join('\n'));
  const { rows } = await readRiderFile({ bytes, timeZone: 'America/New_York' });
  return planImport(rows, { storedRiders, storedClients });
}

async function buildImportedRiders(...lines) {
  const { changes } = await planLines(lines);
  return changes.map((change) => change.after);
}

async function planLine(line, storedRiders, storedClients) {
  const { changes } = await planLines([line], storedRiders, storedClients);
  return changes[0];
}

const MATCHING_ROWS = [
  ['its ID and a new name', 'Maya Chen,S1,14 Alder St', 'Mia Lund,S1,14 Alder St'],
  ['its ID and a new address', 'Maya Chen,S1,14 Alder St', 'Maya Chen,S1,9 Elm Rd'],
  [
    'its name and its ID without leading zeros',
    'Maya Chen,007,14 Alder St',
    'Maya Chen,7,9 Elm Rd',
  ],
  [
    'another spelling of its name and address',
    'Zoë Lund,,14 Alder St.',
    'ZOE  LUND,,14 alder street',
  ],
  ['its name and address, and a first ID', 'Maya Chen,,14 Alder St', 'Maya Chen,S1,14 Alder St'],
  ['its name and no address', 'Maya Chen,,14 Alder St', 'Maya Chen'],
  ['its name and a first address', 'Maya Chen', 'Maya Chen,,14 Alder St'],
];

for (const [description, storedLine, line] of MATCHING_ROWS) {
  test(`a rider matches a row with ${description}`, async () => {
    const [rider] = await buildImportedRiders(storedLine);

    const { after } = await planLine(line, [rider]);

    assert.equal(after.id, rider.id);
  });
}

const DISTINCT_ROWS = [
  ['the same name at another address', 'Maya Chen,,14 Alder St', 'Maya Chen,,9 Elm Rd'],
  ['another name at the same address', 'Maya Chen,,14 Alder St', 'Leo Chen,,14 Alder St'],
  ['the same name and address and another ID', 'Sam Lund,1,9 Elm Rd', 'Sam Lund,2,9 Elm Rd'],
];

for (const [description, storedLine, line] of DISTINCT_ROWS) {
  test(`a row with ${description} is a new rider`, async () => {
    const { action } = await planLine(line, await buildImportedRiders(storedLine));

    assert.equal(action, 'create');
  });
}

const CONFLICTS = [
  ['an ID in two rows', ['Ella Novak'], ['Maya Chen,S1', 'Leo Chen,S1'], /ID S1 is also in row 2/],
  [
    'a rider in two rows',
    ['Ella Novak'],
    ['Maya Chen,,9 Elm Rd', 'maya chen,,9 Elm Road'],
    /same rider as row 2/,
  ],
  ['a row that fits two riders', ['Maya Chen,1', 'Maya Chen,2'], ['Maya Chen'], /2 of your riders/],
  [
    'a known ID with another name and address',
    ['Maya Chen,1,14 Alder St'],
    ['Omar Haddad,1,9 Elm Rd'],
    /Omar Haddad has the ID of Maya Chen/,
  ],
];

for (const [description, storedLines, lines, expectedMessage] of CONFLICTS) {
  test(`${description} is a row error`, async () => {
    const { rowErrors } = await planLines(lines, await buildImportedRiders(...storedLines));

    assert.equal(rowErrors.length, 1);
    assert.match(rowErrors[0].message, expectedMessage);
  });
}

test('empty cells change nothing', async () => {
  const riders = await buildImportedRiders('Maya Chen,S1,14 Alder St,42.3,-71.1,Ramp,Lincoln');

  const { action } = await planLine('Maya Chen,S1,,,,,', riders);

  assert.equal(action, 'unchanged');
});

test('the same address without coordinates keeps the pin', async () => {
  const [rider] = await buildImportedRiders('Maya Chen,S1,14 Alder St,42.3,-71.1');

  const { after } = await planLine('Maya Chen,S1,14 ALDER STREET', [rider]);

  assert.deepEqual(after.defaultPickup, rider.defaultPickup);
});

test('a new address loses the pin', async () => {
  const riders = await buildImportedRiders('Maya Chen,S1,14 Alder St,42.3,-71.1');

  const { after } = await planLine('Maya Chen,S1,9 Elm Rd', riders);

  assert.deepEqual(after.defaultPickup, { label: '', address: '9 Elm Rd', lat: null, lng: null });
});

test("a new address beside the old address's coordinates loses the pin", async () => {
  const riders = await buildImportedRiders('Maya Chen,S1,14 Alder St,42.3,-71.1');

  const { after } = await planLine('Maya Chen,S1,9 Elm Rd,42.3,-71.1', riders);

  assert.deepEqual(after.defaultPickup, { label: '', address: '9 Elm Rd', lat: null, lng: null });
});

test("importing the old address's coordinates again does not restore the pin", async () => {
  const line = 'Maya Chen,S1,9 Elm Rd,42.3,-71.1';
  const riders = await buildImportedRiders('Maya Chen,S1,14 Alder St,42.3,-71.1');
  const { after: movedRider } = await planLine(line, riders);

  const { action } = await planLine(line, [movedRider]);

  assert.equal(action, 'unchanged');
});

test('an address that gains its city keeps the coordinates beside it', async () => {
  const riders = await buildImportedRiders('Maya Chen,S1,14 Alder St,42.3,-71.1');

  const { after } = await planLine('Maya Chen,S1,"14 Alder St, Boston",42.3,-71.1', riders);

  assert.equal(after.defaultPickup.lat, 42.3);
});

test('new coordinates move the pin', async () => {
  const riders = await buildImportedRiders('Maya Chen,S1,14 Alder St,42.3,-71.1');

  const { after } = await planLine('Maya Chen,S1,14 Alder St,42.4,-71.1', riders);

  assert.equal(after.defaultPickup.lat, 42.4);
});

test('repeated coordinates keep a pin that was corrected in the app', async () => {
  const line = 'Maya Chen,S1,14 Alder St,42.3,-71.1';
  const [rider] = await buildImportedRiders(line);
  const correctedRider = { ...rider, defaultPickup: { ...rider.defaultPickup, lat: 42.301 } };

  const { action } = await planLine(line, [correctedRider]);

  assert.equal(action, 'unchanged');
});

test('a new home address replaces a corner stop', async () => {
  const [rider] = await buildImportedRiders('Maya Chen,S1,14 Alder St');

  const { after } = await planLine('Maya Chen,S1,9 Elm Rd', [
    { ...rider, defaultPickup: CORNER_STOP },
  ]);

  assert.equal(after.defaultPickup.address, '9 Elm Rd');
});

test("a new rider takes the pin of a sibling's address", async () => {
  const riders = await buildImportedRiders('Maya Chen,,14 Alder St,42.3,-71.1');

  const { after } = await planLine('Leo Chen,,14 Alder St', riders);

  assert.equal(after.defaultPickup.lat, 42.3);
});

test('a new rider takes no pin from an address that has two', async () => {
  const riders = await buildImportedRiders(
    'Maya,,1 Main St,42.3,-71.1',
    'Omar,,1 Main St,42.6,-71.3',
  );

  const { after } = await planLine('Leo,,1 Main St', riders);

  assert.equal(after.defaultPickup.lat, null);
});

test('coordinates without an address give a labelled place', async () => {
  const { after } = await planLine('Maya Chen,,,42.3,-71.1');

  assert.deepEqual(after.defaultPickup, { label: 'Map pin', address: '', lat: 42.3, lng: -71.1 });
});

test('a client is matched by name without case', async () => {
  const { after } = await planLine(
    'Maya Chen,,,,,,LINCOLN',
    [],
    [{ id: 'client-1', name: 'Lincoln' }],
  );

  assert.equal(after.clientId, 'client-1');
});

test('an unknown client is created once', async () => {
  const { clientIndex } = await planLines(['Maya,,,,,,Lincoln', 'Omar,,,,,,lincoln']);

  assert.deepEqual(
    clientIndex.newClients.map((client) => client.name),
    ['Lincoln'],
  );
});
