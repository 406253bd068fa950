import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addMilliseconds,
  createBoardEntry,
  filterBoardEntries,
  listManifestProblems,
  mergeSummaries,
  sortBoardEntries,
} from '../../index.js';
import { createInstant, createManifestSummary, listIds } from '../../test/builders.js';

const NOW = createInstant('08:00');

function createSummary(overrides) {
  return createManifestSummary('07:50', '08:30', {
    status: 'in_progress',
    nextStopAt: createInstant('08:05'),
    lastEventAt: null,
    checkOutDueAt: null,
    onboardCount: 0,
    ...overrides,
  });
}

function createTracking({ now = NOW, delayMinutes = 0, ...overrides } = {}) {
  return { now, isConnected: true, position: { at: now, delayMinutes }, ...overrides };
}

function createAgedPosition(ageSeconds) {
  return { at: addMilliseconds(NOW, -ageSeconds * 1000), delayMinutes: 0 };
}

// Each case is a title, the summary's fields, the tracking's fields and the expected problems.
const PROBLEM_CASES = [
  ['a vehicle 9 minutes behind has no problem', {}, { delayMinutes: 9 }, []],
  ['a vehicle 10 minutes behind is late', {}, { delayMinutes: 10 }, ['late']],
  ['a started manifest without a position has no GPS', {}, { position: null }, ['no_gps']],
  ['a position 60 s old is live', {}, { position: createAgedPosition(60) }, []],
  ['a position 61 s old is no GPS', {}, { position: createAgedPosition(61) }, ['no_gps']],
  [
    'an old position claims no delay',
    {},
    { position: { ...createAgedPosition(61), delayMinutes: 20 } },
    ['no_gps'],
  ],
  ['a disconnected viewer claims no GPS loss', {}, { position: null, isConnected: false }, []],
  [
    'a manifest 4 hours past its last stop is overdue instead of without GPS',
    {},
    { position: null, now: createInstant('12:31') },
    ['sharing_overdue'],
  ],
  [
    'a scheduled manifest has no problem before its first open stop',
    { status: 'scheduled' },
    {},
    [],
  ],
  [
    'a scheduled manifest is not started at its first open stop',
    { status: 'scheduled', nextStopAt: NOW },
    {},
    ['not_started'],
  ],
  [
    'a manifest without open stops needs no Start',
    { status: 'scheduled', nextStopAt: null },
    {},
    [],
  ],
  ['a check-out 29 minutes due is no problem', { checkOutDueAt: createInstant('07:31') }, {}, []],
  [
    'a check-out 30 minutes due comes before no GPS',
    { checkOutDueAt: createInstant('07:30') },
    { position: null },
    ['check_out_overdue', 'no_gps'],
  ],
  [
    'a rider on a cancelled manifest is a problem',
    { status: 'cancelled', onboardCount: 1 },
    {},
    ['cancelled_with_riders'],
  ],
  ['an empty cancelled manifest has no problem', { status: 'cancelled' }, { position: null }, []],
  ['the group status delayed is a problem', { groupStatus: 'delayed' }, {}, ['delayed']],
];

for (const [title, summaryFields, trackingFields, expectedProblems] of PROBLEM_CASES) {
  test(title, () => {
    const summary = createSummary(summaryFields);

    const problems = listManifestProblems(summary, createTracking(trackingFields));

    assert.deepEqual(problems, expectedProblems);
  });
}

function createEntry(id, summaryFields, trackingFields) {
  return createBoardEntry(createSummary({ id, ...summaryFields }), createTracking(trackingFields));
}

test('entries sort by problem, then by status', () => {
  const entries = [
    createEntry('completed', { status: 'completed' }),
    createEntry('scheduled', { status: 'scheduled' }),
    createEntry('on time'),
    createEntry('late', {}, { delayMinutes: 15 }),
    createEntry('no GPS', {}, { position: null }),
  ];

  const sortedIds = listIds(sortBoardEntries(entries));

  assert.deepEqual(sortedIds, ['no GPS', 'late', 'on time', 'scheduled', 'completed']);
});

test('the driver and status filters both apply', () => {
  const entries = [
    createEntry('match'),
    createEntry('other driver', { driverId: 'Lee' }),
    createEntry('other status', { status: 'completed' }),
  ];

  const matches = filterBoardEntries(entries, { driverId: 'Sam', status: 'in_progress' });

  assert.deepEqual(listIds(matches), ['match']);
});

test('updates that arrive out of order leave the highest revision', () => {
  const updates = [3, 2].map((revision) => ({ id: 'a', revision }));

  const summaries = mergeSummaries([{ id: 'a', revision: 1 }], updates, () => false);

  assert.deepEqual(summaries, [{ id: 'a', revision: 3 }]);
});

test('an unlisted manifest is appended only if it belongs in the list', () => {
  const updates = [
    { id: 'started', isActive: true },
    { id: 'next week', isActive: false },
  ];

  const summaries = mergeSummaries([{ id: 'listed' }], updates, (update) => update.isActive);

  assert.deepEqual(listIds(summaries), ['listed', 'started']);
});
