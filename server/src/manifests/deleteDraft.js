import { eq, sql } from 'drizzle-orm';
import { schedules } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { HttpError } from '../http/errors.js';
import { commitPlanChanges } from './commitChanges.js';
import { lockSelectedManifests } from './editableManifests.js';
import { markManifestDeleted } from './manifestPlan.js';

// Without the exclusion, the schedule's next edit would create the manifest again.
async function excludeScheduleDate(database, { scheduleId, scheduleDate }) {
  await database
    .update(schedules)
    .set({
      excludedDates: sql`${schedules.excludedDates} || to_jsonb(${scheduleDate}::text)`,
      version: sql`${schedules.version} + 1`,
    })
    .where(eq(schedules.id, scheduleId));
}

export function deleteDraft(context, { organization }, manifestId) {
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const { database, now } = transaction;
    const [manifest] = await lockSelectedManifests(database, organization, [manifestId]);
    if (manifest.isPublished) {
      throw new HttpError(
        409,
        'manifest_published',
        'Only a draft can be deleted. Cancel this trip instead.',
      );
    }
    if (manifest.scheduleId) await excludeScheduleDate(database, manifest);
    await commitPlanChanges(transaction, [
      { before: manifest, after: markManifestDeleted(manifest, now) },
    ]);
  });
}
