import { DrizzleQueryError } from 'drizzle-orm';
import { pino } from 'pino';

// SQLSTATE class 22 (data exception) quotes the offending value in its message.
const DATA_EXCEPTION_PATTERN = /^22/;

/** Keeps an error's type, code and stack frames, and omits query parameters and row values. */
function serializeError(error) {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return {
    type: cause.constructor.name,
    code: cause.code,
    message: DATA_EXCEPTION_PATTERN.test(cause.code) ? undefined : cause.message,
    stack: error.stack?.replace(error.message, ''),
  };
}

export function createLogger({ level }, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
