import {
  addMilliseconds,
  DAY_MS,
  INVITATION_CODE_LENGTH,
  INVITATION_LIFETIME_DAYS,
} from '@ridebell/domain';
import { and, eq, gt } from 'drizzle-orm';
import { hashToken } from '../access/sessions.js';
import { invitations, memberships, users } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { createFieldError, createIdConflictError, requireResource } from '../http/errors.js';
import { createSinglePage } from '../http/pagination.js';
import { sendEmail } from '../http/sendEmail.js';
import { generateCode } from './codes.js';
import { assertDriverHasNoAccount, connectDriverRecord } from './driverAccounts.js';
import { activateMembership } from './memberships.js';

const ROLE_PHRASES = { admin: 'an admin', dispatcher: 'a dispatcher', driver: 'a driver' };

function serializeInvitation({ codeHash, ...invitation }) {
  return invitation;
}

export async function listInvitations({ database }, orgId) {
  const rows = await database
    .select()
    .from(invitations)
    .where(eq(invitations.orgId, orgId))
    .orderBy(invitations.email);
  return createSinglePage(rows.map(serializeInvitation));
}

async function assertNotMember(database, orgId, { email, role }) {
  const [member] = await database
    .select({ id: memberships.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(users.email, email),
        eq(memberships.orgId, orgId),
        eq(memberships.role, role),
        eq(memberships.status, 'active'),
      ),
    );
  if (member) {
    throw createFieldError(
      409,
      'already_member',
      'email',
      `This person is already ${ROLE_PHRASES[role]} here.`,
    );
  }
}

/** Emails a new code, and only then stores it, so that a failed email leaves an earlier code valid. */
async function sendInvitation(
  context,
  { user, organization },
  { id, email, role, driverId = null },
) {
  // An admin may invite a whole fleet's drivers at once, so only the recipient has a limit.
  await context.rateLimits.invitationEmail.countAccountAttempt(email);
  const invitationCode = generateCode(INVITATION_CODE_LENGTH);
  await sendEmail(context, {
    to: email,
    subject: `Join ${organization.name} on Ridebell`,
    text: [
      `${user.displayName} invited you to ${organization.name} as ${ROLE_PHRASES[role]}.`,
      `Open the Ridebell app, sign in with ${email}, and choose "I have a staff invitation".`,
      `Your invitation code is ${invitationCode}`,
      `It works once, for ${INVITATION_LIFETIME_DAYS} days.`,
    ].join('\n\n'),
  });
  const fields = {
    driverId,
    codeHash: hashToken(invitationCode),
    expiresAt: addMilliseconds(context.clock.now(), INVITATION_LIFETIME_DAYS * DAY_MS),
  };
  const [invitation] = await context.database
    .insert(invitations)
    .values({ id, orgId: organization.id, email, role, ...fields })
    .onConflictDoUpdate({
      target: [invitations.orgId, invitations.email, invitations.role],
      set: fields,
    })
    .returning();
  return { ...serializeInvitation(invitation), invitationCode };
}

async function assertIdIsAvailable(database, orgId, { id, email, role }) {
  const [invitation] = await database.select().from(invitations).where(eq(invitations.id, id));
  if (!invitation) return;
  const isRetry =
    invitation.orgId === orgId && invitation.email === email && invitation.role === role;
  if (!isRetry) throw createIdConflictError();
}

export async function createInvitation(context, actor, input) {
  const orgId = actor.organization.id;
  if (input.id) await assertIdIsAvailable(context.database, orgId, input);
  const driverId = input.role === 'driver' ? input.driverId : null;
  // A driver can be invited again to connect their account to another driver record.
  if (driverId) await assertDriverHasNoAccount(context.database, orgId, driverId);
  else await assertNotMember(context.database, orgId, input);
  return sendInvitation(context, actor, { ...input, driverId });
}

function isInvitationOf(orgId, invitationId) {
  return and(eq(invitations.id, invitationId), eq(invitations.orgId, orgId));
}

export async function resendInvitation(context, actor, invitationId) {
  const [invitation] = await context.database
    .select()
    .from(invitations)
    .where(isInvitationOf(actor.organization.id, invitationId));
  return sendInvitation(context, actor, requireResource(invitation, 'invitation'));
}

export async function revokeInvitation({ database }, orgId, invitationId) {
  const [invitation] = await database
    .delete(invitations)
    .where(isInvitationOf(orgId, invitationId))
    .returning();
  requireResource(invitation, 'invitation');
}

function requireValidInvitation(invitation, user) {
  if (invitation) return invitation;
  const message = `This code is not valid for ${user.email}. It may have expired, or have been sent to another email.`;
  throw createFieldError(404, 'invalid_invitation', 'invitationCode', message);
}

/** Uses an invitation, which needs both its code and an account with the invited email. */
export function acceptInvitation(context, user, invitationCode, ipAddress) {
  const isValid = and(
    eq(invitations.codeHash, hashToken(invitationCode)),
    eq(invitations.email, user.email),
    gt(invitations.expiresAt, context.clock.now()),
  );
  return context.rateLimits.inviteCode.limitFailures({ account: user.id, ipAddress }, async () => {
    const [foundInvitation] = await context.database.select().from(invitations).where(isValid);
    const { orgId } = requireValidInvitation(foundInvitation, user);
    return runWithOrganizationLock(context, orgId, async (transaction) => {
      const [usedInvitation] = await transaction.database
        .delete(invitations)
        .where(isValid)
        .returning();
      const { role, driverId } = requireValidInvitation(usedInvitation, user);
      if (role === 'driver') await connectDriverRecord(transaction.database, orgId, user, driverId);
      return activateMembership(transaction, { userId: user.id, orgId, role });
    });
  });
}
