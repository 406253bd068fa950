import assert from 'node:assert/strict';
import { test } from 'node:test';
import { proposeColumnMapping } from './proposeColumnMapping.js';

const MAPPINGS_BY_SOURCE = {
  'a school roster': {
    name: 'Student Name',
    externalId: 'SIS ID',
    client: 'School',
    needs: 'Special Needs',
    usesWheelchair: 'Wheelchair (Y/N)',
    pickupAddress: 'Home Address',
    pickupCity: 'City',
    pickupPostalCode: 'ZIP',
  },
  'a broker trip list': {
    firstName: "Member's First Name",
    lastName: 'Member’s Last Name',
    externalId: 'Medicaid #',
    pickupAddress: 'PU Address',
    pickupCity: 'PU City',
    pickupLat: 'Pickup Lat',
    pickupLng: 'Pickup Long',
    dropoffAddress: 'DO Address',
    dropoffCity: 'DO City',
  },
  'a database dump': {
    firstName: 'givenName',
    lastName: 'familyName',
    externalId: 'sourcedId',
    pickupAddress: 'address_line_1',
    pickupUnit: 'address_line_2',
    pickupLat: 'address_latitude',
    pickupLng: 'address_longitude',
  },
  'a roster that calls riders clients': { name: 'CLIENT NAME', externalId: 'CLIENT ID' },
  'a roster with Name and Surname': { firstName: 'Name', lastName: 'Surname' },
};

for (const [source, expectedMapping] of Object.entries(MAPPINGS_BY_SOURCE)) {
  test(`maps the headers of ${source}`, () => {
    assert.deepEqual(proposeColumnMapping(Object.values(expectedMapping)), expectedMapping);
  });
}

for (const header of ['Guardian Name', 'Name (Parent)', 'School Name', 'Emergency Contact Name']) {
  test(`does not take "${header}" as the rider's name`, () => {
    assert.equal(proposeColumnMapping([header]).name, undefined);
  });
}

test("prefers the student's name to an unqualified first and last name", () => {
  const mapping = proposeColumnMapping(['First Name', 'Last Name', 'Student Name']);

  assert.deepEqual(mapping, { name: 'Student Name' });
});

test('maps Client Name to the client when the rider has a name column', () => {
  assert.deepEqual(proposeColumnMapping(['Client Name', 'Name']), {
    name: 'Name',
    client: 'Client Name',
  });
});

test('does not complete a pickup address with parts of the home address', () => {
  const mapping = proposeColumnMapping(['Home Address', 'ZIP', 'Latitude', 'Pickup Address']);

  assert.deepEqual(mapping, { pickupAddress: 'Pickup Address' });
});

test('leaves a city unmapped when no column has the street', () => {
  assert.deepEqual(proposeColumnMapping(['Name', 'City']), { name: 'Name' });
});

test('maps a school with an address to both the client and the dropoff', () => {
  assert.deepEqual(proposeColumnMapping(['School', 'School Address']), {
    client: 'School',
    dropoffLabel: 'School',
    dropoffAddress: 'School Address',
  });
});
