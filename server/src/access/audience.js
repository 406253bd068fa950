import {
  canServeLinkedUsers,
  DISPATCH_ROLES,
  groupBy,
  listDistinct,
  listManifestRiderIds,
} from '@ridebell/domain';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../db/queryHelpers.js';
import { organizations } from '../db/schema/index.js';

const MEMBERS_SQL = sql`(
  select coalesce(json_agg(json_build_object(
    'userId', member.user_id, 'role', member.role, 'driverId', member.driver_id,
    'riderId', member.rider_id,
    'alertSettings', (select alert_settings from users where users.id = member.user_id)
  )), '[]')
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
)`;

const queryAudience = definePreparedQuery('audience', (database) =>
  database
    .select({ organization: organizations, members: MEMBERS_SQL })
    .from(organizations)
    .where(eq(organizations.id, sql.placeholder('orgId'))),
);

/**
 * Loads an audience: the organization, its dispatch, and the users behind the given drivers and
 * riders. Access checks and alert recipients both derive from it. Each member is
 * `{ userId, role, driverId, riderId, alertSettings }`, so a user can appear several times.
 */
export async function loadAudience(database, orgId, { driverIds = [], riderIds = [] } = {}) {
  const [{ organization, members }] = await queryAudience(database, { orgId, driverIds, riderIds });
  const linkedMembers = canServeLinkedUsers(organization)
    ? members.filter((member) => member.riderId)
    : [];
  return {
    organization,
    membersByUserId: groupBy(members, (member) => member.userId),
    dispatchMembers: members.filter((member) => DISPATCH_ROLES.includes(member.role)),
    driverMembers: members.filter((member) => member.driverId),
    linkedMembersByRiderId: groupBy(linkedMembers, (member) => member.riderId),
  };
}

/** Loads the audience of one or more manifests of one organization. */
export function loadManifestAudience(database, manifests) {
  const driverIds = manifests.flatMap(({ driverId, formerDrivers }) => [
    driverId,
    ...formerDrivers.map((formerDriver) => formerDriver.driverId),
  ]);
  return loadAudience(database, manifests[0].orgId, {
    driverIds: listDistinct(driverIds),
    riderIds: listDistinct(manifests.flatMap(listManifestRiderIds)),
  });
}
