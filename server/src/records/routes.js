import {
  addressChangeDecisionSchema,
  DISPATCH_ROLES,
  generatedIdSchema,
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

const PATH = '/organizations/:orgId';
const RECORD_TYPES = [vehicleRecordType, driverRecordType, clientRecordType, riderRecordType];

export function createRecordRouter(context) {
  const router = createRouter();
  const requireDispatch = requireRole(context, DISPATCH_ROLES);

  for (const recordType of RECORD_TYPES) {
    const { name, schema, querySchema = listQuerySchema } = recordType;
    const listPath = `${PATH}/${name}s`;
    const creationSchema = schema.extend({ id: generatedIdSchema });
    const updateSchema = schema.partial();

    router.get(listPath, requireDispatch, async ({ params, query }, response) => {
      const pageQuery = parseInput(querySchema, query);
      response.json(await listRecords(context.database, recordType, params.orgId, pageQuery));
    });

    router.post(listPath, requireDispatch, async ({ actor, body }, response) => {
      const input = parseInput(creationSchema, body);
      response.status(201).json(await createRecord(context, recordType, actor.organization, input));
    });

    router.get(`${listPath}/:id`, requireDispatch, async ({ params }, response) => {
      response.json(await getRecord(context.database, recordType, params.orgId, params.id));
    });

    router.patch(`${listPath}/:id`, requireDispatch, async ({ actor, params, body }, response) => {
      const update = parseInput(updateSchema, body);
      response.json(await updateRecord(context, recordType, actor.organization, params.id, update));
    });

    router.delete(`${listPath}/:id`, requireDispatch, async (request, response) => {
      const { actor, params } = request;
      const isConfirmed = parseQueryFlag(request, 'confirm');
      await deleteRecord(context, recordType, actor.organization, params.id, { isConfirmed });
      response.status(204).end();
    });
  }

  router.post(`${PATH}/riders/:id/address-change`, requireDispatch, async (request, response) => {
    const { actor, params, body } = request;
    const decision = parseInput(addressChangeDecisionSchema, body);
    response.json(await decideAddressChange(context, actor.organization, params.id, decision));
  });

  router.get(`${PATH}/places`, requireDispatch, async ({ actor, query }, response) => {
    const pageQuery = parseInput(listQuerySchema, query);
    response.json(await listPlaces(context, actor.organization, pageQuery));
  });

  return router;
}
