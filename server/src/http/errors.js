/** A refusal that is sent as `{ code, message, details }`. The app shows `message` to the user. */
export class HttpError extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** A refusal whose message a form shows at `field`. */
export function createFieldError(status, code, field, message) {
  return new HttpError(status, code, message, { fieldErrors: { [field]: message } });
}

export function createNotFoundError(resourceName) {
  return new HttpError(404, 'not_found', `This ${resourceName} is not available.`);
}

export function createForbiddenError() {
  return new HttpError(403, 'forbidden', "Your role doesn't allow this.");
}

export function createIdConflictError() {
  return new HttpError(409, 'id_conflict', 'This id belongs to another resource.');
}

/** Returns `resource`, or throws a 404 if it is missing. */
export function requireResource(resource, resourceName) {
  if (!resource) throw createNotFoundError(resourceName);
  return resource;
}

export function assertCurrentVersion(resource, version, resourceName) {
  if (resource.version === version) return;
  const message = `Someone changed this ${resourceName} while you were editing it.`;
  throw new HttpError(409, 'stale_version', message, { version: resource.version });
}
