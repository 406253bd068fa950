import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createGroupManifest, createInstant, createManifest } from '../../test/builders.js';
import { createEvent, createStartedManifest, createStopEvent } from '../../test/tripEvents.js';
import { listManifestRiderIds, summarizeManifest } from './manifestSummary.js';

const CHECK_IN = createStopEvent('check_in', 'Maya pickup');

describe('summarizeManifest', () => {
  it('counts both stops of a no-show as finished', () => {
    const summary = summarizeManifest(
      createStartedManifest([createStopEvent('no_show', 'Maya pickup')]),
    );

    assert.deepEqual([summary.finishedStopCount, summary.stopCount], [2, 4]);
  });

  it('sets nextStopAt to the first open stop', () => {
    assert.equal(
      summarizeManifest(createStartedManifest([CHECK_IN])).nextStopAt,
      createInstant('08:05'),
    );
  });

  it("sets checkOutDueAt to an onboard rider's dropoff", () => {
    assert.equal(
      summarizeManifest(createStartedManifest([CHECK_IN])).checkOutDueAt,
      createInstant('08:30'),
    );
  });

  it('keeps a cancelled manifest active while a rider is on board', () => {
    const manifest = createStartedManifest([CHECK_IN, createEvent('cancel_manifest')]);

    assert.equal(summarizeManifest(manifest).isActive, true);
  });

  it('makes a cancelled manifest inactive when nobody is on board', () => {
    const manifest = createStartedManifest([createEvent('cancel_manifest')]);

    assert.equal(summarizeManifest(manifest).isActive, false);
  });

  it('has null times for a draft without stops', () => {
    const summary = summarizeManifest(createManifest({ status: 'draft', stops: [] }));

    assert.deepEqual(
      [summary.firstStopAt, summary.lastStopAt, summary.nextStopAt],
      [null, null, null],
    );
  });
});

describe('listManifestRiderIds', () => {
  it('lists each rider of an individual manifest once', () => {
    assert.deepEqual(listManifestRiderIds(createManifest()), ['Maya', 'Jonah']);
  });

  it("returns a group's rider list", () => {
    assert.deepEqual(listManifestRiderIds(createGroupManifest({ riderIds: ['Ella'] })), ['Ella']);
  });
});
