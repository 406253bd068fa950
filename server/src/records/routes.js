import {
  addressChangeDecisionSchema,
  DISPATCH_ROLES,
  idSchema,
  listQuerySchema,
} from '@ridebell/domain';
import { requireRole } from '../access/middleware.js';
import { parseInput, parseQueryFlag } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import { decideAddressChange } from './addressChanges.js';
import { clientRecordType } from './clientRecords.js';
import { listPlaces } from './listPlaces.js';
import { getRecord, listRecords } from './recordQueries.js';
import { driverRecordType, vehicleRecordType } from './resourceRecords.js';
import { riderRecordType } from './riderRecords.js';
import { createRecord, deleteRecord, updateRecord } from './saveRecord.js';

export function createRecordRouter(context) {
  const router = createRouter();
  const requireDispatch = requireRole(context, DISPATCH_ROLES);

  for (const recordType of [
    vehicleRecordType,
    driverRecordType,
    clientRecordType,
    riderRecordType,
  ]) {
    const { name, schema, querySchema = listQuerySchema } = recordType;
    const path = `/organizations/:orgId/${name}s`;
    const creationSchema = schema.extend({ id: idSchema.optional() });
    const updateSchema = schema.partial();

    router.get(path, requireDispatch, async ({ params, query }, response) => {
      response.json(
        await listRecords(
          context.database,
          recordType,
          params.orgId,
          parseInput(querySchema, query),
        ),
      );
    });

    router.post(path, requireDispatch, async ({ actor, body }, response) => {
      response
        .status(201)
        .json(
          await createRecord(
            context,
            recordType,
            actor.organization,
            parseInput(creationSchema, body),
          ),
        );
    });

    router.get(`${path}/:id`, requireDispatch, async ({ params }, response) => {
      response.json(await getRecord(context.database, recordType, params.orgId, params.id));
    });

    router.patch(`${path}/:id`, requireDispatch, async ({ actor, params, body }, response) => {
      response.json(
        await updateRecord(
          context,
          recordType,
          actor.organization,
          params.id,
          parseInput(updateSchema, body),
        ),
      );
    });

    router.delete(`${path}/:id`, requireDispatch, async (request, response) => {
      const isConfirmed = parseQueryFlag(request, 'confirm');
      await deleteRecord(context, recordType, request.actor.organization, request.params.id, {
        isConfirmed,
      });
      response.status(204).end();
    });
  }

  router.post(
    '/organizations/:orgId/riders/:id/address-change',
    requireDispatch,
    async ({ actor, params, body }, response) => {
      response.json(
        await decideAddressChange(
          context,
          actor.organization,
          params.id,
          parseInput(addressChangeDecisionSchema, body),
        ),
      );
    },
  );

  router.get(
    '/organizations/:orgId/places',
    requireDispatch,
    async ({ actor, query }, response) => {
      response.json(
        await listPlaces(context, actor.organization, parseInput(listQuerySchema, query)),
      );
    },
  );

  return router;
}
