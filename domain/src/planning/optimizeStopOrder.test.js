import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { createPlace, createUnpinnedPlace } from '../../test/builders.js';
import { assertProperty } from '../../test/properties.js';
import { calculateDistanceMeters } from '../common/index.js';
import { optimizeStopOrder } from './optimizeStopOrder.js';

const pointArbitrary = fc
  .tuple(fc.nat(20), fc.nat(20))
  .map(([row, column]) => ({ lat: 42 + row / 100, lng: -71 + column / 100 }));
const endsArbitrary = fc.record(
  { origin: pointArbitrary, destination: pointArbitrary },
  { requiredKeys: [] },
);

/** Orders places on one line, and returns their kilometers. */
function orderKilometers(kilometers, ends) {
  const places = kilometers.map((kilometer) => ({ ...createPlace(kilometer), kilometer }));
  return optimizeStopOrder(places, ends).map((place) => place.kilometer);
}

function calculatePathMeters(places, { origin, destination }) {
  const points = [origin, ...places, destination].filter(Boolean);
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + calculateDistanceMeters(points[index], point), 0);
}

function listSegmentReversals(items) {
  return items.flatMap((_, start) =>
    items.slice(start).map((_, offset) => {
      const end = start + offset + 1;
      return [...items.slice(0, start), ...items.slice(start, end).reverse(), ...items.slice(end)];
    }),
  );
}

describe('optimizeStopOrder', () => {
  it('returns no places for no places', () => {
    assert.deepEqual(optimizeStopOrder([]), []);
  });

  it('returns a single place', () => {
    assert.deepEqual(orderKilometers([3]), [3]);
  });

  it('starts near the origin', () => {
    assert.deepEqual(orderKilometers([2, 4, 1, 3], { origin: createPlace(0) }), [1, 2, 3, 4]);
  });

  it('ends near the destination', () => {
    assert.deepEqual(orderKilometers([2, 4, 1, 3], { destination: createPlace(0) }), [4, 3, 2, 1]);
  });

  it('visits a place behind the origin first when both ends are given', () => {
    assert.deepEqual(
      orderKilometers([8, 1, 6], { origin: createPlace(5), destination: createPlace(9) }),
      [1, 6, 8],
    );
  });

  it('runs from one extreme to the other without ends', () => {
    assert.match(orderKilometers([2, 4, 1, 3]).join(''), /^(1234|4321)$/);
  });

  it('ignores an end without coordinates', () => {
    const ends = { origin: createPlace(5), destination: createUnpinnedPlace('8 Cedar Ct') };

    assert.deepEqual(orderKilometers([2, 1, 3], ends), [3, 2, 1]);
  });

  it('keeps places at one point together in input order', () => {
    const places = [createPlace(1, 'First'), createPlace(2), createPlace(1, 'Second')];

    assert.deepEqual(optimizeStopOrder(places, { origin: createPlace(3) }), [
      places[1],
      places[0],
      places[2],
    ]);
  });

  it('puts places without coordinates last', () => {
    const places = [createUnpinnedPlace('8 Cedar Ct'), createPlace(1)];

    assert.deepEqual(optimizeStopOrder(places), [places[1], places[0]]);
  });

  it('orders 400 shuffled places on a line', () => {
    const kilometers = Array.from({ length: 400 }, (_, index) => index);
    const shuffledKilometers = kilometers.map((index) => (index * 173 + 59) % 400);

    assert.deepEqual(orderKilometers(shuffledKilometers, { origin: createPlace(-1) }), kilometers);
  });

  it('returns each input object exactly once', () => {
    assertProperty([fc.array(pointArbitrary), endsArbitrary], (places, ends) => {
      const orderedPlaces = optimizeStopOrder(Object.freeze(places), ends);

      assert.equal(orderedPlaces.length, places.length);
      assert.ok(places.every((place) => orderedPlaces.includes(place)));
    });
  });

  it('returns a path that no segment reversal shortens', () => {
    assertProperty([fc.array(pointArbitrary, { minLength: 3 }), endsArbitrary], (places, ends) => {
      const path = optimizeStopOrder(places, ends);

      const reversalLengths = listSegmentReversals(path).map((reversal) =>
        calculatePathMeters(reversal, ends),
      );
      assert.ok(calculatePathMeters(path, ends) <= Math.min(...reversalLengths) + 0.001);
    });
  });
});
