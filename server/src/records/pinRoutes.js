import {
  addressPinSchema,
  DISPATCH_ROLES,
  listQuerySchema,
  sharedPickupSchema,
} from '@ridebell/domain';
import { requireRole } from '../access/middleware.js';
import { parseInput } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import { listUnpinnedAddresses, setAddressPin, setSharedPickup } from './pins.js';

export function createPinRouter(context) {
  const router = createRouter();
  const requireDispatch = requireRole(context, DISPATCH_ROLES);
  const path = '/organizations/:orgId';

  router.get(`${path}/unpinned-addresses`, requireDispatch, async ({ actor, query }, response) => {
    const input = parseInput(listQuerySchema, query);
    response.json(await listUnpinnedAddresses(context, actor.organization, input));
  });

  router.post(`${path}/address-pins`, requireDispatch, async ({ actor, body }, response) => {
    const input = parseInput(addressPinSchema, body);
    response.json(await setAddressPin(context, actor.organization, input));
  });

  router.post(`${path}/shared-pickups`, requireDispatch, async ({ actor, body }, response) => {
    const input = parseInput(sharedPickupSchema, body);
    response.json(await setSharedPickup(context, actor.organization, input));
  });

  return router;
}
