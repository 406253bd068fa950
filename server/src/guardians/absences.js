import {
  addDays,
  canRemoveAbsence,
  findNewCapacityError,
  formatDate,
  getLocalDate,
  listDistinct,
  resolveLocalTime,
} from '@ridebell/domain';
import { and, eq, gte, sql } from 'drizzle-orm';
import { loadAudience } from '../access/audience.js';
import { authorizeRider, findRiderDispatcher } from '../access/riderAccess.js';
import { lockAndLoadManifests } from '../db/manifestQueries.js';
import { absences, manifests } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import {
  createFieldError,
  createIdConflictError,
  HttpError,
  requireResource,
} from '../http/errors.js';
import { createSinglePage } from '../http/pagination.js';
import { isDuringAbsence, syncAbsences } from '../manifests/absenceCancellations.js';
import { commitChanges, isEffectiveChange } from '../manifests/commitChanges.js';
import { CAN_STILL_RUN } from '../manifests/manifestConditions.js';
import {
  createAbsenceMessage,
  createAbsenceUndoMessage,
} from '../notifications/messages/noticeMessages.js';
import { listRecipients } from '../notifications/recipients.js';
import { storeAlerts } from '../notifications/storeAlerts.js';

function serializeAbsence({ byUserId, ...absence }) {
  return absence;
}

async function findAbsence(database, absenceId) {
  const [absence] = await database.select().from(absences).where(eq(absences.id, absenceId));
  return absence;
}

function hasStopDuringAbsence({ riderId, startDate, endDate }, timeZone) {
  return sql`${manifests.id} in (
    select manifest_id from stops
    where rider_id = ${riderId} and deleted_at is null
      and scheduled_at >= ${resolveLocalTime(startDate, '00:00', timeZone)}
      and scheduled_at < ${resolveLocalTime(addDays(endDate, 1), '00:00', timeZone)}
  )`;
}

async function listAbsenceChanges(transaction, actor, absence, canCancel) {
  const affectedManifests = await lockAndLoadManifests(
    transaction.database,
    and(hasStopDuringAbsence(absence, actor.organization.timeZone), CAN_STILL_RUN),
  );
  const edits = affectedManifests.map((manifest) => ({ before: manifest, after: manifest }));
  return (await syncAbsences(transaction, actor, edits, canCancel)).filter(isEffectiveChange);
}

/** Lists `{ date, driverId, manifestId }` for each published ride that `changes` cancel or restore. */
function listChangedRides(changes, timeZone) {
  return changes
    .filter(({ after }) => after.isPublished)
    .flatMap(({ before, after }) =>
      after.stops
        .filter((stop, index) => stop.type === 'pickup' && stop.state !== before.stops[index].state)
        .map((stop) => ({
          date: getLocalDate(stop.scheduledAt, timeZone),
          driverId: after.driverId,
          manifestId: after.id,
        })),
    );
}

/** Stores the changes, with one alert for each linked user, dispatcher and affected driver. */
async function commitAbsenceChanges(transaction, actor, { absence, changes, kind, createMessage }) {
  const { rider, organization } = actor;
  await commitChanges(transaction, changes, () => []);
  const rides = listChangedRides(changes, organization.timeZone);
  const rideDates = rides.map((ride) => ride.date);
  const message = createMessage(actor, absence, rideDates);
  const driverIds = listDistinct(rides.map((ride) => ride.driverId));
  const subjects = { riderIds: [rider.id], driverIds };
  const audience = await loadAudience(transaction.database, organization.id, subjects);
  const recipients = listRecipients(audience, { ...subjects, includesDispatch: true });
  const manifestIds = rides.map((ride) => ride.manifestId);
  const alert = { ...message, kind, manifestIds, orgId: organization.id };
  await storeAlerts(
    transaction,
    recipients.map((recipient) => ({ ...alert, recipient })),
  );
}

/** Lists the absences that have not ended. */
export async function listAbsences({ database, clock }, { rider, organization }) {
  const today = getLocalDate(clock.now(), organization.timeZone);
  const rows = await database
    .select()
    .from(absences)
    .where(and(eq(absences.riderId, rider.id), gte(absences.endDate, today)))
    .orderBy(absences.startDate);
  return createSinglePage(rows.map(serializeAbsence));
}

export function createAbsence(context, actor, input) {
  const { rider, organization, user, role } = actor;
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const { database, now } = transaction;
    const existingAbsence = input.id && (await findAbsence(database, input.id));
    if (existingAbsence) {
      if (existingAbsence.riderId !== rider.id) throw createIdConflictError();
      return serializeAbsence(existingAbsence);
    }
    if (input.endDate < getLocalDate(now, organization.timeZone)) {
      throw createFieldError(422, 'dates_in_past', 'endDate', 'These dates have already passed.');
    }
    const [absence] = await database
      .insert(absences)
      .values({ ...input, riderId: rider.id, byUserId: user.id, byRole: role })
      .returning();
    const canCancel = (pickup) =>
      pickup.riderId === rider.id && isDuringAbsence(pickup, absence, organization.timeZone);
    const changes = await listAbsenceChanges(transaction, actor, absence, canCancel);
    await commitAbsenceChanges(transaction, actor, {
      absence,
      changes,
      kind: 'cancel_stop',
      createMessage: createAbsenceMessage,
    });
    return serializeAbsence(absence);
  });
}

function assertSeatsAreFree(changes, rider) {
  for (const { before, after } of changes) {
    const error = after.isPublished && findNewCapacityError(before, after);
    if (!error) continue;
    throw new HttpError(
      422,
      error.code,
      `${rider.name}'s seat on ${formatDate(after.date)} has been taken. ${error.message}.`,
    );
  }
}

/** Removes an absence, and restores the rides that it cancelled on unstarted manifests. */
export async function deleteAbsence(context, user, absenceId) {
  const absence = requireResource(await findAbsence(context.database, absenceId), 'absence');
  // Dispatch may remove more absences than a linked user, so a user who is both acts as dispatch.
  const actor =
    (await findRiderDispatcher(context.database, user, absence.riderId)) ??
    (await authorizeRider(context.database, user, absence.riderId));
  if (!canRemoveAbsence(absence, actor.role)) {
    throw new HttpError(
      403,
      'forbidden',
      'Your provider cancelled these rides. Ask them to restore them.',
    );
  }
  await runWithOrganizationLock(context, actor.organization.id, async (transaction) => {
    const [deletedAbsence] = await transaction.database
      .delete(absences)
      .where(eq(absences.id, absenceId))
      .returning();
    requireResource(deletedAbsence, 'absence');
    const changes = await listAbsenceChanges(transaction, actor, absence, () => false);
    assertSeatsAreFree(changes, actor.rider);
    await commitAbsenceChanges(transaction, actor, {
      absence,
      changes,
      kind: 'undo_event',
      createMessage: createAbsenceUndoMessage,
    });
  });
}
