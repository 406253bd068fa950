import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createPlaceFormSchema } from './placeFormSchema.js';

function parsePlaceForm(fields, { isPinRequired = false } = {}) {
  const values = { label: '', address: '14 Alder St', coordinates: '', ...fields };
  return createPlaceFormSchema({ isPinRequired }).safeParse(values);
}

describe('createPlaceFormSchema', () => {
  it('parses the coordinates to the pin', () => {
    const { data } = parsePlaceForm({ coordinates: '42.33, -71.12' });

    assert.deepEqual(data, { label: '', address: '14 Alder St', lat: 42.33, lng: -71.12 });
  });

  it('parses empty coordinates to a place without a pin', () => {
    const { data } = parsePlaceForm({});

    assert.deepEqual(data, { label: '', address: '14 Alder St', lat: null, lng: null });
  });

  it('rejects empty coordinates when the pin is required', () => {
    const { error } = parsePlaceForm({}, { isPinRequired: true });

    assert.equal(error.issues[0].message, 'Set the map pin');
  });

  it('says that a short link has no coordinates', () => {
    const { error } = parsePlaceForm({ coordinates: 'https://maps.app.goo.gl/Xy12AbCd34' });

    assert.match(error.issues[0].message, /^This link has no coordinates/);
  });

  it('rejects a pin without an address or name', () => {
    const { error } = parsePlaceForm({ address: ' ', coordinates: '42.33, -71.12' });

    assert.equal(error.issues[0].message, 'Address is required');
  });
});
