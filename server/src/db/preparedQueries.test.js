import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { setUpTestServer } from '../../test/testServer.js';
import { defineBatchedLookup } from './preparedQueries.js';

const server = setUpTestServer();

const findSquare = defineBatchedLookup('squares', (database) =>
  database
    .select({ key: sql`number`, square: sql`number * number` })
    .from(sql`generate_series(1, 9) as number`)
    .where(sql`number = any(${sql.placeholder('keys')})`),
);

function findSquares(numbers) {
  return Promise.all(numbers.map((number) => findSquare(server.database, number)));
}

test('each lookup of a batch resolves to the row of its own key', async () => {
  const rows = await findSquares([3, 10, 2, 3]);

  assert.deepEqual(rows, [{ square: 9 }, undefined, { square: 4 }, { square: 9 }]);
});

test('a lookup succeeds after a failed batch', async () => {
  await assert.rejects(findSquares(['not a number']));

  assert.deepEqual(await findSquares([2]), [{ square: 4 }]);
});
