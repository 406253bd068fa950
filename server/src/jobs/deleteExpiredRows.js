import { addMilliseconds, DAY_MS } from '@ridebell/domain';
import { lt } from 'drizzle-orm';
import { getSessionExpiryCutoff } from '../access/sessions.js';
import {
  alertLevels,
  positions,
  rateLimitCounters,
  sessions,
  signInCodes,
} from '../db/schema/index.js';

const POSITION_RETENTION_MS = 30 * DAY_MS;
const ALERT_LEVEL_RETENTION_MS = 30 * DAY_MS;

export async function deleteExpiredRows({ database, clock }) {
  const now = clock.now();
  await database
    .delete(positions)
    .where(lt(positions.at, addMilliseconds(now, -POSITION_RETENTION_MS)));
  await database
    .delete(alertLevels)
    .where(lt(alertLevels.createdAt, addMilliseconds(now, -ALERT_LEVEL_RETENTION_MS)));
  await database.delete(sessions).where(lt(sessions.lastUsedAt, getSessionExpiryCutoff(now)));
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  // rate-limiter-flexible writes `expire` from the system clock.
  await database.delete(rateLimitCounters).where(lt(rateLimitCounters.expire, Date.now()));
}
