/**
 * Logger options that list what is logged, not what is removed. Fastify's
 * defaults log the client's address and the URL, which holds search text and
 * donation ids, and a PostgreSQL error's `detail` holds row values.
 */
export function createLoggerOptions(level, stream) {
  return {
    level,
    stream,
    serializers: {
      req: request => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: error => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack,
      }),
    },
  };
}
