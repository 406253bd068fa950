import { getManifestStatusStyle, PROBLEM_STYLES } from '../../../utils/statusStyles';

/** Lists an entry's chips: its problems, then its status unless a problem implies it. */
export function listEntryChips({ manifest, problems }) {
  const { status, groupStatus } = manifest;
  const hasDistinctStatus = status === 'cancelled' || (groupStatus && groupStatus !== 'delayed');
  // The progress line gives the lateness of a delayed manifest.
  const problemChips = problems
    .filter((problem) => problem !== 'late' || groupStatus !== 'delayed')
    .map((problem) => PROBLEM_STYLES[problem]);
  return problems.length === 0 || hasDistinctStatus
    ? [...problemChips, getManifestStatusStyle(manifest)]
    : problemChips;
}

export function getMarkerTone({ problems, hasLivePosition }) {
  if (problems.length > 0) return PROBLEM_STYLES[problems[0]].tone;
  return hasLivePosition ? 'success' : 'neutral';
}
