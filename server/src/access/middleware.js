import { HttpError } from '../http/errors.js';
import { authorizeOrganization } from './organizationAccess.js';
import { authenticateToken } from './sessions.js';

/** Sets `request.session` and `request.user`. */
export function requireSession(context) {
  return async (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    request.session = await authenticateToken(context, token);
    if (!request.session) throw new HttpError(401, 'unauthenticated', 'Sign in to continue.');
    request.user = request.session.user;
    next();
  };
}

/** Sets `request.actor` for a route under `/organizations/:orgId` that needs one of `roles`. */
export function requireRole({ database }, roles) {
  return async (request, _response, next) => {
    request.actor = await authorizeOrganization(
      database,
      request.user,
      request.params.orgId,
      roles,
    );
    next();
  };
}

/** Sets `request.actor` to the result of `authorizeResource(database, user, id)` for the route's `:id`. */
export function requireResourceAccess({ database }, authorizeResource) {
  return async (request, _response, next) => {
    request.actor = await authorizeResource(database, request.user, request.params.id);
    next();
  };
}
