import { driverSchema, vehicleSchema } from '@ridebell/domain';
import { and, eq, gt, or } from 'drizzle-orm';
import { lockAndLoadManifests } from '../db/manifestQueries.js';
import { drivers, manifests, vehicles } from '../db/schema/index.js';
import { HttpError } from '../http/errors.js';
import { formatManifestList } from '../manifests/checkManifests.js';
import { commitPlanChanges } from '../manifests/commitChanges.js';
import { IS_SCHEDULED_OR_RUNNING, isTodayOrLater } from '../manifests/manifestConditions.js';
import { assignResources } from '../manifests/manifestPlan.js';

const VEHICLE_LIMITS = [
  { field: 'capacity', label: 'capacity', peakColumn: manifests.peakPassengerCount },
  {
    field: 'wheelchairSlots',
    label: 'wheelchair slots',
    peakColumn: manifests.peakWheelchairCount,
  },
];

/** Throws a 409 that names the future manifests matching `condition`, if there are any. */
async function assertNoFutureManifests(
  { database, now },
  organization,
  { condition, field, formatMessage },
) {
  const { id, name, date, firstStopAt } = manifests;
  const futureManifests = await database
    .select({ id, name, date, firstStopAt })
    .from(manifests)
    .where(
      and(
        condition,
        or(IS_SCHEDULED_OR_RUNNING, manifests.isActive),
        isTodayOrLater(organization, now),
      ),
    )
    .orderBy(firstStopAt);
  if (futureManifests.length === 0) return;
  const message = formatMessage(formatManifestList(futureManifests, organization));
  throw new HttpError(409, 'record_in_use', message, {
    manifests: futureManifests,
    fieldErrors: field && { [field]: message },
  });
}

function assertUnassigned(transaction, organization, resourceType, record) {
  return assertNoFutureManifests(transaction, organization, {
    condition: eq(manifests[`${resourceType}Id`], record.id),
    formatMessage: (names) =>
      `${record.name ?? record.label} is assigned to ${names}. Reassign or cancel those trips first.`,
  });
}

async function assertManifestsStillFit(transaction, organization, { before, after }) {
  for (const { field, label, peakColumn } of VEHICLE_LIMITS.filter(
    (limit) => after[limit.field] < before[limit.field],
  )) {
    await assertNoFutureManifests(transaction, organization, {
      condition: and(eq(manifests.vehicleId, before.id), gt(peakColumn, after[field])),
      field,
      formatMessage: (names) => `Exceeds ${label} ${after[field]}: ${names}.`,
    });
  }
}

async function assertDeactivationAllowed(
  transaction,
  organization,
  resourceType,
  { before, after },
) {
  if (before?.active && !after.active) {
    await assertUnassigned(transaction, organization, resourceType, before);
  }
}

async function releaseResource(transaction, organization, resourceType, record) {
  await assertUnassigned(transaction, organization, resourceType, record);
  const drafts = await lockAndLoadManifests(
    transaction.database,
    and(eq(manifests[`${resourceType}Id`], record.id), eq(manifests.status, 'draft')),
  );
  await commitPlanChanges(
    transaction,
    drafts.map((before) => ({ before, after: assignResources(before, { [resourceType]: null }) })),
  );
}

export const vehicleRecordType = {
  name: 'vehicle',
  table: vehicles,
  schema: vehicleSchema,

  async prepareSave(transaction, organization, change) {
    await assertDeactivationAllowed(transaction, organization, 'vehicle', change);
    if (change.before) await assertManifestsStillFit(transaction, organization, change);
  },

  async prepareDeletion(transaction, organization, vehicle) {
    await releaseResource(transaction, organization, 'vehicle', vehicle);
    return { active: false };
  },
};

export const driverRecordType = {
  name: 'driver',
  table: drivers,
  schema: driverSchema,

  async prepareSave(transaction, organization, change) {
    await assertDeactivationAllowed(transaction, organization, 'driver', change);
  },

  async prepareDeletion(transaction, organization, driver) {
    await releaseResource(transaction, organization, 'driver', driver);
    return { active: false, userId: null };
  },
};
