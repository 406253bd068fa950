import { INVITE_CODE_LENGTH } from '@ridebell/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { manifests, memberships, organizations } from '../db/schema/index.js';
import { runInTransaction, runWithOrganizationLock } from '../db/transactions.js';
import { createFieldError, createIdConflictError } from '../http/errors.js';
import { sendChange } from '../realtime/changeChannel.js';
import { generateCode } from './codes.js';
import { activateMembership } from './memberships.js';

async function requireOwnOrganization(database, userId, orgId) {
  const [row] = await database
    .select({ organization: organizations })
    .from(organizations)
    .innerJoin(memberships, eq(memberships.orgId, organizations.id))
    .where(
      and(
        eq(organizations.id, orgId),
        eq(memberships.userId, userId),
        eq(memberships.role, 'admin'),
        eq(memberships.status, 'active'),
      ),
    );
  if (!row) throw createIdConflictError();
  return row.organization;
}

/** Creates an organization on trial, with the user as its admin. */
export function createOrganization(context, user, input) {
  return runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const [organization] = await database
      .insert(organizations)
      .values({ ...input, inviteCode: generateCode(INVITE_CODE_LENGTH), createdAt: now })
      .onConflictDoNothing({ target: organizations.id })
      .returning();
    if (!organization) return requireOwnOrganization(database, user.id, input.id);
    await activateMembership(transaction, {
      userId: user.id,
      orgId: organization.id,
      role: 'admin',
    });
    return organization;
  });
}

export function updateOrganization(context, { id: orgId, timeZone }, update) {
  return runWithOrganizationLock(context, orgId, async ({ database }) => {
    const isTimeZoneChanged = update.timeZone && update.timeZone !== timeZone;
    const isOwnManifest = and(eq(manifests.orgId, orgId), isNull(manifests.deletedAt));
    if (isTimeZoneChanged && (await database.$count(manifests, isOwnManifest)) > 0) {
      throw createFieldError(
        422,
        'time_zone_fixed',
        'timeZone',
        "The time zone can't change once there is a manifest.",
      );
    }
    const [organization] = await database
      .update(organizations)
      .set({ ...update, id: orgId })
      .where(eq(organizations.id, orgId))
      .returning();
    await sendChange(database, { ids: [orgId], refreshedOrgId: orgId });
    return organization;
  });
}

export async function rotateInviteCode({ database }, orgId) {
  const [organization] = await database
    .update(organizations)
    .set({ inviteCode: generateCode(INVITE_CODE_LENGTH) })
    .where(eq(organizations.id, orgId))
    .returning();
  return organization;
}
