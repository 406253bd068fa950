import { positionBatchSchema } from '@ridebell/domain';
import { parseInput } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import { recordPositions } from './recordPositions.js';

export function createPositionRouter(context) {
  return createRouter().post(
    '/manifests/:id/positions',
    async ({ user, params, body }, response) => {
      await recordPositions(
        context,
        user.id,
        params.id,
        parseInput(positionBatchSchema, body).positions,
      );
      response.status(204).end();
    },
  );
}
