import { groupBy, indexById } from '../common/index.js';

function getMatchKey(stop) {
  return `${stop.riderId}:${stop.type}`;
}

/**
 * Returns, for each of `editedStops`, the one of `previousStops` that it continues, or undefined.
 * Stops match by id, and otherwise in order, so a rider who is removed and added again in one edit
 * keeps a cancellation. A stop never continues as another rider's stop or as another type.
 */
export function matchStops(previousStops, editedStops) {
  const unmatchedById = indexById(previousStops);
  const matchesById = editedStops.map((stop) => {
    const previousStop = unmatchedById.get(stop.id);
    if (!previousStop || getMatchKey(previousStop) !== getMatchKey(stop)) return undefined;
    unmatchedById.delete(stop.id);
    return previousStop;
  });
  const unmatchedByKey = groupBy(unmatchedById.values(), getMatchKey);
  return editedStops.map(
    (stop, index) => matchesById[index] ?? unmatchedByKey.get(getMatchKey(stop))?.shift(),
  );
}
