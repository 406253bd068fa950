import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import {
  createManifest,
  createManifestSummary,
  createRideStops,
  createSpan,
  DATE,
  NEXT_DATE,
  ORGANIZATION,
} from '../../test/builders.js';
import { assertProperty } from '../../test/properties.js';
import { MANIFEST_STATUSES } from '../common/index.js';
import { listOverlapErrors } from '../manifests/index.js';
import { findResourceConflicts, listConflictingManifests } from './resourceConflicts.js';

const QUERY = { spans: [createSpan('08:00', '09:00')], date: DATE };
const CONFLICT = createManifestSummary('08:30', '09:30');

describe('findResourceConflicts', () => {
  it('counts the spans for which listOverlapErrors reports the driver', () => {
    const timeArbitrary = fc.constantFrom('00:05', '08:00', '08:15', '08:30', '09:00', '23:55');
    const tripArbitrary = fc.record({
      times: fc.tuple(timeArbitrary, timeArbitrary).map((times) => [...times].sort()),
      date: fc.constantFrom(DATE, NEXT_DATE),
      status: fc.constantFrom(...MANIFEST_STATUSES),
      driverId: fc.constantFrom('Sam', 'Kim'),
    });
    assertProperty(
      [fc.array(tripArbitrary), fc.array(tripArbitrary)],
      (plannedTrips, otherTrips) => {
        const summaries = otherTrips.map(({ times, ...fields }) =>
          createManifestSummary(...times, fields),
        );
        const spans = plannedTrips.map(({ times, date }) => createSpan(...times, date));
        const expectedTrips = plannedTrips.filter(({ times, date }) => {
          const manifest = createManifest({
            stops: createRideStops('Maya', ...times, { date }),
            vehicle: null,
          });
          return listOverlapErrors(manifest, summaries, ORGANIZATION).length > 0;
        });

        const conflicts = findResourceConflicts(summaries, { spans, date: DATE });

        assert.equal(conflicts.drivers.Sam?.busySpanCount ?? 0, expectedTrips.length);
      },
    );
  });

  it('reports the earliest of several conflicts', () => {
    const earlierConflict = createManifestSummary('07:00', '08:00');

    const conflicts = findResourceConflicts([CONFLICT, earlierConflict], QUERY);

    assert.deepEqual(conflicts.vehicles['Bus 4'].firstConflict, earlierConflict);
  });

  it('ignores the excluded manifest', () => {
    const conflicts = findResourceConflicts([CONFLICT], {
      ...QUERY,
      excludedManifestId: CONFLICT.id,
    });

    assert.deepEqual(conflicts, { spanCount: 1, drivers: {}, vehicles: {} });
  });

  it('returns a value that JSON preserves', () => {
    const conflicts = findResourceConflicts([CONFLICT], QUERY);

    assert.deepEqual(JSON.parse(JSON.stringify(conflicts)), conflicts);
  });
});

describe('listConflictingManifests', () => {
  it('lists a manifest that holds both the driver and the vehicle once', () => {
    assert.deepEqual(
      listConflictingManifests(createManifest(), findResourceConflicts([CONFLICT], QUERY)),
      [CONFLICT],
    );
  });

  it('lists separate conflicts of the driver and the vehicle', () => {
    const summaries = [
      { ...CONFLICT, vehicleId: 'Van' },
      createManifestSummary('08:00', '08:20', { driverId: 'Kim' }),
    ];

    assert.deepEqual(
      listConflictingManifests(createManifest(), findResourceConflicts(summaries, QUERY)),
      summaries,
    );
  });

  it('lists nothing for a manifest without a driver and vehicle', () => {
    const manifest = createManifest({ driver: null, vehicle: null });

    assert.deepEqual(
      listConflictingManifests(manifest, findResourceConflicts([CONFLICT], QUERY)),
      [],
    );
  });
});
