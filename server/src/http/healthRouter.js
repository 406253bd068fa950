import { sql } from 'drizzle-orm';
import { HttpError } from './errors.js';
import { createRouter } from './router.js';

export function createHealthRouter({ database }) {
  return createRouter().get('/health', async (_request, response) => {
    try {
      await database.execute(sql`select 1`);
    } catch {
      throw new HttpError(503, 'database_unavailable', 'The database does not answer.');
    }
    response.json({ status: 'ok' });
  });
}
