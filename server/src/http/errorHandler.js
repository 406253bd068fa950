import { HttpError } from './errors.js';

const EXCLUSION_VIOLATION = '23P01';
const UNIQUE_VIOLATION = '23505';

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.type === 'entity.too.large') {
    return new HttpError(413, 'body_too_large', 'A request can be at most 1 MB.');
  }
  // Express and its body parser set a 4xx `status` on errors that the request caused.
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(
      400,
      'malformed_request',
      'The request has invalid JSON or an invalid URL.',
    );
  }
  if (error.cause?.code === EXCLUSION_VIOLATION) {
    return new HttpError(409, 'overlap', 'The driver or vehicle is on another trip at that time.');
  }
  if (error.cause?.code === UNIQUE_VIOLATION) {
    return new HttpError(409, 'already_exists', 'This already exists. Refresh and try again.');
  }
  return null;
}

export function createErrorHandler(logger) {
  return (error, _request, response, _next) => {
    const httpError = toHttpError(error);
    if (!httpError) logger.error({ error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, code, message, details } =
      httpError ??
      new HttpError(500, 'server_error', 'Something went wrong on our side. Try again.');
    response.status(status).json({ code, message, details });
  };
}

export function handleUnknownRoute() {
  throw new HttpError(404, 'unknown_route', 'No route matches this method and path.');
}
