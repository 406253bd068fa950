import * as fc from 'fast-check';

const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], {}, [null], { toString: null }],
  ...[0, -1, 1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324],
  ...['', ' ', '\0', '\ud800', '%', '\\', "'", '__proto__', 'constructor', 'x'.repeat(3000)],
  ...['2027-02-30', '0000-01-01', '2000-01-01', '2099-12-31', '00:00', '23:59', '24:00'],
  ...['2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59.999999-23:59', '9999-12-31T23:59:59Z'],
  ...['group', 'draft', 'pickup', 'dropoff', 'driver', 'undo_event', 'group_status'],
];
const COMMON_QUERY_KEYS = ['limit', 'cursor', 'search'];

/** Lists the key path of `value` itself, and of every field and item inside it. */
function listPaths(value) {
  const entries = value && typeof value === 'object' ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map((path) => [key, ...path]))];
}

/** Returns a copy of `target` that has `value` at the key path `path`. */
export function applyMutation(target, { path: [key, ...childPath], value }) {
  if (key === undefined) return value;
  const child = applyMutation(target?.[key], { path: childPath, value });
  return Array.isArray(target) ? target.with(key, child) : { ...target, [key]: child };
}

function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/** Generates boundary values, arbitrary JSON, and ids of the scenario's resources of any type. */
function createValueArbitrary({ manifest, pickup, riders, vehicle, otherProvider }) {
  const ids = [manifest, pickup, riders[1], vehicle, otherProvider.organization].map(
    ({ id }) => id,
  );
  return fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
    fc.constantFrom(...ids),
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  );
}

/** Generates `{ path, value }`: a replacement for `payload`, or for one field at any depth in it. */
export function createMutationArbitrary(scenario, payload) {
  const paths = fc.constantFrom(...listPaths(payload));
  return fc.record({ path: paths, value: createValueArbitrary(scenario) });
}

function createBodyMutationArbitrary(scenario, body) {
  // axios can't send a number or a boolean as the whole body.
  const isSendable = ({ path, value }) =>
    path.length > 0 || !['number', 'boolean'].includes(typeof value);
  return createMutationArbitrary(scenario, body)
    .filter(isSendable)
    .map(({ path, value }) => ({ path: ['body', ...path], value }));
}

function createUrlMutationArbitrary(scenario, route, { query }) {
  const values = createValueArbitrary(scenario);
  const texts = values.map((value) => (typeof value === 'string' ? value : JSON.stringify(value)));
  const cursors = fc.array(values, { minLength: 1, maxLength: 3 }).map(encodeCursor);
  const queryKeys = [...COMMON_QUERY_KEYS, ...Object.keys(query ?? {})];
  const invalidIds = fc.oneof(fc.uuid(), fc.constantFrom('null', '1', '%00', '%E0%A4%A', '%27'));
  return fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        path: fc.constantFrom(...queryKeys.map((key) => ['query', key])),
        value: texts,
      }),
    },
    fc.record({ path: fc.constant(['query', 'cursor']), value: cursors }),
    fc.record({ path: fc.constant([route.includes(':id') ? 'id' : 'orgId']), value: invalidIds }),
  );
}

function createFormMutationArbitrary(scenario, validForm) {
  const fieldNames = fc.constantFrom(...validForm.keys());
  return fc.tuple(fieldNames, createValueArbitrary(scenario)).map(([mutatedName, value]) => {
    const form = new FormData();
    for (const [name, validValue] of validForm) form.set(name, validValue);
    form.set(mutatedName, JSON.stringify(value));
    return { path: ['form'], value: form };
  });
}

/** Generates mutations of a request's id, of one query parameter, or of its body or form. */
export function createRequestMutationArbitrary(scenario, route, request) {
  const { body, form } = request;
  const urlMutations = createUrlMutationArbitrary(scenario, route, request);
  if (!body && !form) return urlMutations;
  const contentMutations = form
    ? createFormMutationArbitrary(scenario, form)
    : createBodyMutationArbitrary(scenario, body);
  return fc.oneof(urlMutations, { weight: 9, arbitrary: contentMutations });
}
