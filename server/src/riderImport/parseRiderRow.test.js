import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRiderRow } from './parseRiderRow.js';

function parseCells(cellByField, timeZone = 'America/New_York') {
  return parseRiderRow({ name: 'Maya Chen', pickupAddress: 'Alder St', ...cellByField }, timeZone);
}

test('joins the first and last name', () => {
  const { values } = parseCells({ name: undefined, firstName: 'Li', lastName: 'Na' });

  assert.equal(values.name, 'Li Na');
});

test('joins an address from several columns', () => {
  const { values } = parseCells({
    pickupHouseNumber: '14',
    pickupUnit: '2B',
    pickupCity: 'Boston',
    pickupState: 'MA',
    pickupPostalCode: '02132',
  });

  assert.equal(values.defaultPickup.address, '14 Alder St, #2B, Boston, MA 02132');
});

test('gives no place for a city without a street', () => {
  assert.equal(
    parseCells({ pickupAddress: '', pickupCity: 'Boston' }).values.defaultPickup,
    undefined,
  );
});

test('restores the leading zero of a ZIP+4 code', () => {
  const { values } = parseCells({ pickupPostalCode: '21321234' });

  assert.equal(values.defaultPickup.address, 'Alder St, 02132-1234');
});

test('keeps a four-digit postal code outside the US', () => {
  const { values } = parseCells({ pickupPostalCode: '2000' }, 'Australia/Sydney');

  assert.equal(values.defaultPickup.address, 'Alder St, 2000');
});

test('reads the words for yes as using a wheelchair', () => {
  for (const word of ['Yes', 'y', 'TRUE', '1', '1.0', 'X', 'Sí', 'WC', 'Power wheelchair']) {
    assert.equal(parseCells({ usesWheelchair: word }).values.usesWheelchair, true, word);
  }
});

test('reads the words for no as not using a wheelchair', () => {
  for (const word of ['No', 'n', 'FALSE', '0', 'Ambulatory']) {
    assert.equal(parseCells({ usesWheelchair: word }).values.usesWheelchair, false, word);
  }
});

test('reads a placeholder ID as no ID', () => {
  assert.equal(parseCells({ externalId: 'N/A' }).values.externalId, null);
});

const PIN_CELLS_BY_NOTATION = {
  'hemisphere letters': { pickupLat: '42.3° N', pickupLng: '71.1° W' },
  'minutes and seconds': { pickupLat: `42°18'0"N`, pickupLng: `71°6'0"W` },
  exponents: { pickupLat: '4.23E+01', pickupLng: '-7,11e1' },
  'a typographic minus': { pickupLat: '42.3', pickupLng: '−71.1' },
  'one column': { pickupCoordinates: '42.3,-71.1' },
  'one column and decimal commas': { pickupCoordinates: '42,3; -71,1' },
};

for (const [notation, cells] of Object.entries(PIN_CELLS_BY_NOTATION)) {
  test(`reads coordinates with ${notation}`, () => {
    const { lat, lng } = parseCells(cells).values.defaultPickup;

    assert.deepEqual([lat, lng], [42.3, -71.1]);
  });
}

const INVALID_ROWS = [
  ['a missing name', { name: '' }, /Name is required/],
  ['a name of 121 characters', { name: 'a'.repeat(121) }, /at most 120 characters/],
  ['a total row', { name: 'Total: 25' }, /not a rider's name/],
  ['an ID in scientific notation', { externalId: '1.23457E+11' }, /shortened by a spreadsheet/],
  ['an unknown wheelchair word', { usesWheelchair: 'maybe' }, /Yes or No, not "maybe"/],
  ['a fractional escort count', { defaultEscortCount: '1.5' }, /whole number/],
  ['an address of 301 characters', { pickupAddress: 'a'.repeat(301) }, /at most 300 characters/],
  ['a time as the address', { pickupAddress: '7:30 AM' }, /is a time/],
  ['a latitude alone', { pickupLat: '42.3' }, /latitude but no longitude/],
  ['a longitude alone', { dropoffLng: '-71.1' }, /Drop-off has a longitude but no latitude/],
  ['text as a latitude', { pickupLat: 'north', pickupLng: '-71.1' }, /"north" must be a number/],
  ['a latitude with an E or W', { pickupLat: '42.3 W', pickupLng: '-71.1' }, /must be a number/],
  ['a latitude out of range', { pickupLat: '423', pickupLng: '-71.1' }, /from -90 to 90/],
  ['swapped Boston coordinates', { pickupLat: '-71.1', pickupLng: '42.3' }, /look swapped/],
  ['swapped Sydney coordinates', { pickupLat: '151.2', pickupLng: '-33.9' }, /look swapped/],
  ['the point 0, 0', { pickupLat: '0', pickupLng: '0' }, /not a valid map pin/],
];

for (const [description, cells, expectedMessage] of INVALID_ROWS) {
  test(`reports ${description}`, () => {
    const { errors } = parseCells(cells);

    assert.equal(errors.length, 1);
    assert.match(errors[0].message, expectedMessage);
  });
}
