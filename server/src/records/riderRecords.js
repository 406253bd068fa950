import {
  idSchema,
  listCapacityErrors,
  listQuerySchema,
  RIDER_FILTERS,
  riderSchema,
} from '@ridebell/domain';
import { and, eq, getTableColumns, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { serializeManifestSummary } from '../access/manifestViews.js';
import { clients, riders } from '../db/schema/index.js';
import { createFieldError } from '../http/errors.js';
import { commitChanges } from '../manifests/commitChanges.js';
import { findFormerPlaces } from './addressChanges.js';
import { prepareRiderDeletion } from './deleteRider.js';
import { isRecordOf } from './recordQueries.js';
import { lockFutureManifests } from './riderPlans.js';

const { importedPlaces, ...LISTED_COLUMNS } = getTableColumns(riders);
const GUARDIAN_COUNT = sql`(select count(*)::int from guardian_links where rider_id = riders.id and status = 'approved')`;

export function lacksPin(placeColumn) {
  return sql`(${placeColumn} is not null and ${placeColumn} ->> 'lat' is null)`;
}

const FILTER_CONDITIONS = {
  needs_pin: or(lacksPin(riders.defaultPickup), lacksPin(riders.defaultDropoff)),
  no_guardian: and(isNull(riders.riderUserId), eq(GUARDIAN_COUNT, 0)),
  address_changed: isNotNull(riders.formerPlaces),
};

async function assertClientExists(database, orgId, clientId) {
  const clientCount = await database.$count(
    clients,
    and(eq(clients.id, clientId), isRecordOf(clients, orgId)),
  );
  if (clientCount === 0) {
    throw createFieldError(404, 'not_found', 'clientId', 'This client is not in your records.');
  }
}

async function assertExternalIdIsFree(database, orgId, externalId) {
  const [rider] = await database
    .select({ name: riders.name })
    .from(riders)
    .where(and(eq(riders.externalId, externalId), isRecordOf(riders, orgId)));
  if (rider) {
    throw createFieldError(
      409,
      'external_id_taken',
      'externalId',
      `${rider.name} already has this ID.`,
    );
  }
}

/** Recalculates the occupancy of a rider's manifests, and lists those that no longer fit their vehicle. */
async function listOverloadedManifests(transaction, organization, riderId) {
  const futureManifests = await lockFutureManifests(transaction, organization, riderId);
  const changes = futureManifests.map((manifest) => ({ before: manifest, after: manifest }));
  const storedManifests = await commitChanges(transaction, changes, () => []);
  return storedManifests
    .filter((manifest) => manifest.isPublished && listCapacityErrors(manifest).length > 0)
    .map(serializeManifestSummary);
}

export const riderRecordType = {
  name: 'rider',
  table: riders,
  schema: riderSchema,
  columns: {
    ...LISTED_COLUMNS,
    clientName: sql`(select name from clients where clients.id = riders.client_id)`,
    guardianCount: GUARDIAN_COUNT,
  },
  querySchema: listQuerySchema.extend({
    clientId: idSchema.optional(),
    filter: z.enum(RIDER_FILTERS).optional(),
  }),

  createFilter({ clientId, filter }) {
    return and(clientId && eq(riders.clientId, clientId), FILTER_CONDITIONS[filter]);
  },

  async prepareSave(transaction, organization, change) {
    const { before, after } = change;
    const isNewValue = (field) => after[field] && after[field] !== before?.[field];
    if (isNewValue('clientId')) {
      await assertClientExists(transaction.database, organization.id, after.clientId);
    }
    if (isNewValue('externalId')) {
      await assertExternalIdIsFree(transaction.database, organization.id, after.externalId);
    }
    if (!before) return {};
    const [formerPlaces] = await findFormerPlaces(transaction, [change]);
    return { formerPlaces };
  },

  async finishUpdate(transaction, organization, { before, after }) {
    if (before.usesWheelchair === after.usesWheelchair) return { overloadedManifests: [] };
    return {
      overloadedManifests: await listOverloadedManifests(transaction, organization, after.id),
    };
  },

  prepareDeletion: prepareRiderDeletion,
};
