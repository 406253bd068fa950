const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** A failed request. `message` is text for the user, and `status` is null without a response. */
export class RequestError extends Error {
  constructor({ status = null, code, message, details }) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
    this.isRetryable = status === null || status === 408 || status === 429 || status >= 500;
  }
}

/** Converts an axios error. A response without the API's error body comes from a proxy or a portal. */
export function normalizeRequestError({ response, code }) {
  if (response?.data?.code && response.data.message) {
    return new RequestError({ ...response.data, status: response.status });
  }
  if (TIMEOUT_CODES.includes(code)) {
    return new RequestError({
      code: 'timeout',
      message: 'Ridebell took too long to answer. Try again.',
    });
  }
  return new RequestError({
    code: 'unreachable',
    message: "Can't reach Ridebell. Check your connection and try again.",
  });
}
