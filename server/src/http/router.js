import { idSchema } from '@ridebell/domain';
import { Router } from 'express';
import { createNotFoundError } from './errors.js';

function parseIdParameter(request, _response, next, value, name) {
  const result = idSchema.safeParse(value);
  if (!result.success) throw createNotFoundError('item');
  request.params[name] = result.data;
  next();
}

/** Creates a router on which `:id` and `:orgId` are UUIDs, and any other value is a 404. */
export function createRouter() {
  return Router().param('id', parseIdParameter).param('orgId', parseIdParameter);
}
