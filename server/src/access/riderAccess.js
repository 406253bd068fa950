import { canServeLinkedUsers, DISPATCH_ROLES } from '@ridebell/domain';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../db/preparedQueries.js';
import { memberships, organizations, riders } from '../db/schema/index.js';
import { requireResource } from '../http/errors.js';
import { createServiceUnavailableError } from './manifestAccess.js';

const queryLinkedRiders = definePreparedQuery('linked_riders', (database) =>
  database
    .select({ rider: riders, organization: organizations })
    .from(riders)
    .innerJoin(organizations, eq(organizations.id, riders.orgId))
    .where(
      sql`${riders.id} in (
        select rider_id from guardian_links
          where guardian_user_id = ${sql.placeholder('userId')} and status = 'approved'
        union select id from riders where rider_user_id = ${sql.placeholder('userId')}
      )`,
    )
    .orderBy(riders.sortKey),
);

/** Lists `{ rider, organization, role }` for each rider that a user is, or is a guardian of. */
export async function listLinkedRiders(database, userId) {
  const rows = await queryLinkedRiders(database, { userId });
  return rows.map((row) => ({
    ...row,
    role: row.rider.riderUserId === userId ? 'rider' : 'guardian',
  }));
}

/** Returns the actor, with its `rider`, if `user` is dispatch of the rider's organization. */
export async function findRiderDispatcher(database, user, riderId) {
  const [row] = await database
    .select({ rider: riders, organization: organizations, role: memberships.role })
    .from(riders)
    .innerJoin(organizations, eq(organizations.id, riders.orgId))
    .innerJoin(memberships, eq(memberships.orgId, riders.orgId))
    .where(
      and(
        eq(riders.id, riderId),
        isNull(riders.deletedAt),
        eq(memberships.userId, user.id),
        eq(memberships.status, 'active'),
        inArray(memberships.role, DISPATCH_ROLES),
      ),
    );
  return row && { ...row, user };
}

/** Returns the actor, with its `rider`, for a request that a linked user or dispatch may make. */
export async function authorizeRider(database, user, riderId) {
  const link = (await listLinkedRiders(database, user.id)).find(
    ({ rider }) => rider.id === riderId,
  );
  if (link && canServeLinkedUsers(link.organization)) return { ...link, user };
  const dispatcher = await findRiderDispatcher(database, user, riderId);
  if (link && !dispatcher) throw createServiceUnavailableError();
  return requireResource(dispatcher, 'rider');
}
