// A path is an array of node indexes. `distances[a][b]` is symmetric, and its last two nodes are
// the fixed start and end of every path.

const MAX_MOVED_SEGMENT_LENGTH = 3;
// A smaller gain is rounding error, and accepting it could loop forever.
const MIN_GAIN = 1e-6;

/** Returns the index of `path` at which a segment from `firstNode` to `lastNode` adds least. */
function findCheapestInsertion(distances, path, firstNode, lastNode) {
  let cheapest = { index: 1, cost: Infinity };
  for (let index = 1; index < path.length; index += 1) {
    const before = path[index - 1];
    const after = path[index];
    const cost =
      distances[firstNode][before] + distances[lastNode][after] - distances[before][after];
    if (cost < cheapest.cost) cheapest = { index, cost };
  }
  return cheapest;
}

function buildPathByFarthestInsertion(distances) {
  const startNode = distances.length - 2;
  const endNode = distances.length - 1;
  const path = [startNode, endNode];
  // The sum, unlike the minimum, still ranks the nodes when one end is at distance 0 from all.
  let distancesToPath = distances
    .slice(0, -2)
    .map((row) => row[startNode] + row[endNode] || Infinity);
  while (path.length < distances.length) {
    const node = distancesToPath.indexOf(Math.max(...distancesToPath));
    path.splice(findCheapestInsertion(distances, path, node, node).index, 0, node);
    distancesToPath = distancesToPath.map((distance, otherNode) =>
      otherNode === node ? -Infinity : Math.min(distance, distances[node][otherNode]),
    );
  }
  return path;
}

/** Runs one 2-opt pass in place, and returns whether it shortened `path`. */
function reverseSegments(distances, path) {
  let isImproved = false;
  for (let start = 1; start < path.length - 2; start += 1) {
    for (let end = start + 1; end < path.length - 1; end += 1) {
      const fromBefore = distances[path[start - 1]];
      const fromAfter = distances[path[end + 1]];
      const currentCost = fromBefore[path[start]] + fromAfter[path[end]];
      const reversedCost = fromBefore[path[end]] + fromAfter[path[start]];
      if (currentCost - reversedCost > MIN_GAIN) {
        path.splice(start, end - start + 1, ...path.slice(start, end + 1).reverse());
        isImproved = true;
      }
    }
  }
  return isImproved;
}

/** Moves a segment to its cheapest index and direction, and returns whether it moved. */
function moveSegment(distances, path, start, length) {
  const segment = path.splice(start, length);
  const firstNode = segment[0];
  const lastNode = segment[length - 1];
  const before = path[start - 1];
  const after = path[start];
  const currentCost =
    distances[firstNode][before] + distances[lastNode][after] - distances[before][after];
  const forward = findCheapestInsertion(distances, path, firstNode, lastNode);
  const backward = findCheapestInsertion(distances, path, lastNode, firstNode);
  const isImproved = currentCost - Math.min(forward.cost, backward.cost) > MIN_GAIN;
  if (!isImproved) path.splice(start, 0, ...segment);
  else if (forward.cost <= backward.cost) path.splice(forward.index, 0, ...segment);
  else path.splice(backward.index, 0, ...segment.reverse());
  return isImproved;
}

/** Runs one Or-opt pass in place, and returns whether it shortened `path`. */
function moveSegments(distances, path) {
  let isImproved = false;
  for (let length = 1; length <= MAX_MOVED_SEGMENT_LENGTH; length += 1) {
    for (let start = 1; start + length < path.length; start += 1) {
      if (moveSegment(distances, path, start, length)) isImproved = true;
    }
  }
  return isImproved;
}

/** Returns the inner nodes in the order of a short, not always shortest, path from start to end. */
export function findShortPath(distances) {
  const path = buildPathByFarthestInsertion(distances);
  let isImproved = true;
  while (isImproved) {
    isImproved = reverseSegments(distances, path) || moveSegments(distances, path);
  }
  return path.slice(1, -1);
}
