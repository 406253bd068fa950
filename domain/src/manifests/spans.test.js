import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import {
  createDropoff,
  createInstant,
  createManifest,
  createManifestSummary,
  createPickup,
  createRideStops,
  DST_END_DATE,
  DST_START_DATE,
  NEXT_DATE,
  ORGANIZATION,
} from '../../test/builders.js';
import { assertProperty, createInstantAtMinute } from '../../test/properties.js';
import { areSpansOverlapping, calculateSpan, listOverlapErrors } from './spans.js';

const MANIFEST = createManifest({ stops: createRideStops('Maya', '08:00', '09:00') });
const BOTH_FIELDS = ['driverId', 'vehicleId'];

function listOverlapFields(manifest, otherManifest) {
  return listOverlapErrors(manifest, [otherManifest], ORGANIZATION).map((error) => error.field);
}

describe('calculateSpan', () => {
  const calculateCompletedSpan = (localTime) =>
    calculateSpan({ ...MANIFEST, status: 'completed', endedAt: createInstant(localTime) });

  it('runs from 15 minutes before the first stop to the last stop', () => {
    assert.deepEqual(calculateSpan(MANIFEST), {
      spanStart: createInstant('07:45'),
      spanEnd: createInstant('09:00'),
    });
  });

  it('has null bounds without stops', () => {
    assert.deepEqual(calculateSpan({ stops: [] }), { spanStart: null, spanEnd: null });
  });

  it('ends at an early completion', () => {
    assert.equal(calculateCompletedSpan('08:40').spanEnd, createInstant('08:40'));
  });

  it('is not extended by a late completion', () => {
    assert.equal(calculateCompletedSpan('09:20').spanEnd, createInstant('09:00'));
  });

  it('is empty after a completion before its start', () => {
    const { spanStart, spanEnd } = calculateCompletedSpan('07:00');

    assert.equal(spanEnd, spanStart);
  });
});

describe('areSpansOverlapping', () => {
  it('is true exactly when the spans have a minute in common', () => {
    const rangeArbitrary = fc.record({ start: fc.nat(12), length: fc.nat(8) });
    const listMinutes = ({ start, length }) => Array.from({ length }, (_, index) => start + index);
    const convertToSpan = ({ start, length }) => ({
      spanStart: createInstantAtMinute(start),
      spanEnd: createInstantAtMinute(start + length),
    });
    assertProperty([rangeArbitrary, rangeArbitrary], (first, second) => {
      const hasCommonMinute = listMinutes(first).some((minute) =>
        listMinutes(second).includes(minute),
      );

      assert.equal(
        areSpansOverlapping(convertToSpan(first), convertToSpan(second)),
        hasCommonMinute,
      );
    });
  });
});

describe('listOverlapErrors', () => {
  it('names the driver, the other manifest and its times', () => {
    const otherManifest = createManifestSummary('08:30', '09:30', { vehicleId: 'Van' });

    const errors = listOverlapErrors(MANIFEST, [otherManifest], ORGANIZATION);

    assert.equal(errors.length, 1);
    assert.match(errors[0].message, /^Sam is already on Route 4 AM \(08:30–09:30\)/);
  });

  it('reports only the vehicle when the drivers differ', () => {
    const otherManifest = createManifestSummary('08:30', '09:30', { driverId: 'Kim' });

    assert.deepEqual(listOverlapFields(MANIFEST, otherManifest), ['vehicleId']);
  });

  it('accepts spans that touch', () => {
    assert.deepEqual(listOverlapFields(MANIFEST, createManifestSummary('09:15', '10:00')), []);
  });

  it('reports a manifest that starts 14 minutes after the last stop', () => {
    assert.deepEqual(
      listOverlapFields(MANIFEST, createManifestSummary('09:14', '10:00')),
      BOTH_FIELDS,
    );
  });

  it('reports 23:30–01:00 against 00:30 on the next date', () => {
    const stops = [
      createPickup('Maya', '23:30'),
      createDropoff('Maya', '01:00', { date: NEXT_DATE }),
    ];
    const otherManifest = createManifestSummary('00:30', '01:30', { date: NEXT_DATE });

    assert.deepEqual(listOverlapFields(createManifest({ stops }), otherManifest), BOTH_FIELDS);
  });

  it('reports 01:55 against 03:05 when DST starts, which are 10 minutes apart', () => {
    const stops = createRideStops('Maya', '01:00', '01:55', { date: DST_START_DATE });
    const otherManifest = createManifestSummary('03:05', '04:00', { date: DST_START_DATE });

    assert.deepEqual(listOverlapFields(createManifest({ stops }), otherManifest), BOTH_FIELDS);
  });

  it('accepts 01:55 against 02:05 when DST ends, which are 70 minutes apart', () => {
    const stops = createRideStops('Maya', '01:00', '01:55', { date: DST_END_DATE });
    const otherManifest = createManifestSummary('02:05', '03:00', { date: DST_END_DATE });

    assert.deepEqual(listOverlapFields(createManifest({ stops }), otherManifest), []);
  });

  for (const status of ['draft', 'cancelled']) {
    it(`ignores a ${status} manifest`, () => {
      assert.deepEqual(
        listOverlapFields(MANIFEST, createManifestSummary('08:00', '09:00', { status })),
        [],
      );
    });
  }

  it("ignores the manifest's own saved version", () => {
    const savedVersion = createManifestSummary('08:00', '09:00', { id: MANIFEST.id });

    assert.deepEqual(listOverlapFields(MANIFEST, savedVersion), []);
  });
});
