/** Logs each finished request. Headers, query strings and bodies hold personal data and are omitted. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const { method, path } = request;
    const startMs = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request finished');
    });
    next();
  };
}
