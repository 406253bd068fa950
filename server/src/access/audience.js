import {
  canServeLinkedUsers,
  DISPATCH_ROLES,
  groupBy,
  listDistinct,
  listManifestRiderIds,
} from '@ridebell/domain';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../db/preparedQueries.js';
import { organizations } from '../db/schema/index.js';

const MEMBERS_SQL = sql`(
  select coalesce(json_agg(json_build_object(
    'userId', member.user_id, 'role', member.role, 'driverId', member.driver_id,
    'riderId', member.rider_id,
    'alertSettings', (select alert_settings from users where users.id = member.user_id)
  ) order by member), '[]') as members
  from (
    select user_id, role, null::uuid as driver_id, null::uuid as rider_id from memberships
      where org_id = ${sql.placeholder('orgId')} and status = 'active'
        and role in ('admin', 'dispatcher')
    union all
    select user_id, 'driver', drivers.id, null from drivers
      where drivers.id = any(${sql.placeholder('driverIds')}) and user_id is not null
    union all
    select guardian_user_id, 'guardian', null, rider_id from guardian_links
      where rider_id = any(${sql.placeholder('riderIds')}) and status = 'approved'
    union all
    select rider_user_id, 'rider', null, riders.id from riders
      where riders.id = any(${sql.placeholder('riderIds')}) and rider_user_id is not null
  ) as member
) as member_list`;

const HASH_SQL = sql`md5(organizations::text || members::text)`;

/** The current `hash` of the audience whose `getAudienceParameters` fill the placeholders. */
export const AUDIENCE_HASH_SQL = sql`(
  select ${HASH_SQL} from organizations, ${MEMBERS_SQL} where id = ${sql.placeholder('orgId')}
)`;

const queryAudience = definePreparedQuery('audience', (database) =>
  database
    .select({ organization: organizations, members: sql`members`, hash: HASH_SQL })
    .from(organizations)
    .crossJoin(MEMBERS_SQL)
    .where(eq(organizations.id, sql.placeholder('orgId'))),
);

/**
 * Loads an audience: the organization, its dispatch, and the users behind the given drivers and
 * riders. Access checks and alert recipients both derive from it. Each member is
 * `{ userId, role, driverId, riderId, alertSettings }`, so a user can appear several times.
 * `hash` changes whenever the organization or a member does.
 */
export async function loadAudience(database, orgId, { driverIds = [], riderIds = [] } = {}) {
  const [{ organization, members, hash }] = await queryAudience(database, {
    orgId,
    driverIds,
    riderIds,
  });
  const linkedMembers = canServeLinkedUsers(organization)
    ? members.filter((member) => member.riderId)
    : [];
  return {
    organization,
    hash,
    membersByUserId: groupBy(members, (member) => member.userId),
    dispatchMembers: members.filter((member) => DISPATCH_ROLES.includes(member.role)),
    driverMembers: members.filter((member) => member.driverId),
    linkedMembersByRiderId: groupBy(linkedMembers, (member) => member.riderId),
  };
}

export function getAudienceParameters(manifests) {
  const driverIds = manifests.flatMap(({ driverId, formerDrivers }) => [
    driverId,
    ...formerDrivers.map((formerDriver) => formerDriver.driverId),
  ]);
  return {
    orgId: manifests[0].orgId,
    driverIds: listDistinct(driverIds),
    riderIds: listDistinct(manifests.flatMap(listManifestRiderIds)),
  };
}

/** Loads the audience of one or more manifests of one organization. */
export function loadManifestAudience(database, manifests) {
  const { orgId, ...recordIds } = getAudienceParameters(manifests);
  return loadAudience(database, orgId, recordIds);
}
