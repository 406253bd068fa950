import { addDays, getLocalDate, SCHEDULE_END_NOTICE_DAYS } from '@ridebell/domain';
import { and, between, eq, gt, gte, isNotNull, isNull, or } from 'drizzle-orm';
import { serializeManifestSummary } from '../access/manifestViews.js';
import { selectManifestSummaries } from '../db/manifestQueries.js';
import { manifests, riders, schedules, vehicles } from '../db/schema/index.js';
import { createSinglePage } from '../http/pagination.js';
import { IS_SCHEDULED_OR_RUNNING, isTodayOrLater } from './manifestConditions.js';

const MAX_ITEMS_PER_KIND = 100;

async function listFirstManifests(database, organization, condition) {
  const summaries = await selectManifestSummaries(database)
    .where(and(eq(manifests.orgId, organization.id), condition))
    .orderBy(manifests.date, manifests.firstStopAt)
    .limit(MAX_ITEMS_PER_KIND);
  return summaries.map(serializeManifestSummary);
}

function listEndingSchedules(database, organization, today) {
  const endsSoon = between(schedules.endDate, today, addDays(today, SCHEDULE_END_NOTICE_DAYS));
  return database
    .select({ id: schedules.id, name: schedules.name, endDate: schedules.endDate })
    .from(schedules)
    .where(and(eq(schedules.orgId, organization.id), isNull(schedules.deletedAt), endsSoon))
    .orderBy(schedules.endDate)
    .limit(MAX_ITEMS_PER_KIND);
}

function listMovedRiders(database, organization) {
  return database
    .select({ id: riders.id, name: riders.name })
    .from(riders)
    .where(
      and(
        eq(riders.orgId, organization.id),
        isNull(riders.deletedAt),
        isNotNull(riders.formerPlaces),
      ),
    )
    .orderBy(riders.sortKey)
    .limit(MAX_ITEMS_PER_KIND);
}

/** Lists what dispatch still has to decide, as `{ id, kind }` with a `manifest`, `schedule` or `rider`. */
export async function listAttentionItems({ database, clock }, organization) {
  const now = clock.now();
  const today = getLocalDate(now, organization.timeZone);
  const exceedsVehicle = or(
    gt(manifests.peakPassengerCount, vehicles.capacity),
    gt(manifests.peakWheelchairCount, vehicles.wheelchairSlots),
  );
  const [overloadedManifests, movedRiders, drafts, endingSchedules] = await Promise.all([
    listFirstManifests(
      database,
      organization,
      and(IS_SCHEDULED_OR_RUNNING, isTodayOrLater(organization, now), exceedsVehicle),
    ),
    listMovedRiders(database, organization),
    listFirstManifests(
      database,
      organization,
      and(eq(manifests.status, 'draft'), gte(manifests.date, today)),
    ),
    listEndingSchedules(database, organization, today),
  ]);
  return createSinglePage([
    ...overloadedManifests.map((manifest) => ({
      id: manifest.id,
      kind: 'over_capacity',
      manifest,
    })),
    ...movedRiders.map((rider) => ({ id: rider.id, kind: 'address_changed', rider })),
    ...drafts.map((manifest) => ({ id: manifest.id, kind: 'draft', manifest })),
    ...endingSchedules.map((schedule) => ({ id: schedule.id, kind: 'schedule_ending', schedule })),
  ]);
}
