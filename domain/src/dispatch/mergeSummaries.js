import { indexById } from '../common/index.js';

/**
 * Replaces each of `summaries` with its highest revision among `updates`. An update of a manifest
 * that is not listed is appended if `belongsInList(update)`.
 */
export function mergeSummaries(summaries, updates, belongsInList) {
  const summaryById = indexById(summaries);
  for (const update of updates) {
    const summary = summaryById.get(update.id);
    const isAccepted = summary ? update.revision > summary.revision : belongsInList(update);
    if (isAccepted) summaryById.set(update.id, update);
  }
  return [...summaryById.values()];
}
