import { sortBy } from '../common/index.js';
import { isLivePosition } from '../positions/index.js';
import { listManifestProblems, MANIFEST_PROBLEMS } from './manifestProblems.js';

const BOARD_ORDER = [
  ...MANIFEST_PROBLEMS,
  'in_progress',
  'scheduled',
  'draft',
  'completed',
  'cancelled',
];

/** Returns `{ id, manifest, problems, hasLivePosition }`. `tracking` is as for `listManifestProblems`. */
export function createBoardEntry(manifest, tracking) {
  const { position, isConnected, now } = tracking;
  return {
    id: manifest.id,
    manifest,
    problems: listManifestProblems(manifest, tracking),
    hasLivePosition:
      manifest.status === 'in_progress' && isConnected && isLivePosition(position, now),
  };
}

export function isSameBoardEntry(first, second) {
  return (
    first.manifest === second.manifest &&
    first.hasLivePosition === second.hasLivePosition &&
    first.problems.join() === second.problems.join()
  );
}

/** Orders entries by their most urgent problem, then by status. Equal ones keep their order. */
export function sortBoardEntries(entries) {
  return sortBy(entries, ({ manifest, problems }) =>
    BOARD_ORDER.indexOf(problems[0] ?? manifest.status),
  );
}

/** Each filter is optional. */
export function filterBoardEntries(entries, { needsAttention, driverId, status }) {
  return entries.filter(
    ({ manifest, problems }) =>
      (!needsAttention || problems.length > 0) &&
      (!driverId || manifest.driverId === driverId) &&
      (!status || manifest.status === status),
  );
}
