// An event replaces the stop objects that it changes and keeps the others, so each stop's JSON is
// reused until then. Encoding every stop again would be the largest cost of recording an event.
const jsonByStop = new WeakMap();

function stringifyStop(stop) {
  if (!jsonByStop.has(stop)) jsonByStop.set(stop, JSON.stringify(stop));
  return jsonByStop.get(stop);
}

/** Adds a property, whose value is already encoded, to the JSON of a non-empty object. */
function appendProperty(objectJson, name, valueJson) {
  return `${objectJson.slice(0, -1)},"${name}":${valueJson}}`;
}

/** Returns the JSON of `{ results, manifest? }`. */
export function stringifyEventResponse({ results, manifest }) {
  const resultsJson = JSON.stringify({ results });
  if (!manifest) return resultsJson;
  const fieldsJson = JSON.stringify({ ...manifest, stops: undefined });
  const stopsJson = `[${manifest.stops.map(stringifyStop).join()}]`;
  return appendProperty(resultsJson, 'manifest', appendProperty(fieldsJson, 'stops', stopsJson));
}
