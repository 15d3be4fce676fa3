import { isDatabaseUnavailable } from '../database/pool.js';

/** An error whose code, message and details are sent to the client. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

const CODES_BY_STATUS = {
  413: 'body_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODES_BY_STATUS[error.statusCode] ?? 'invalid_request';
    return new ApiError(error.statusCode, code, error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'database_unavailable', 'Database unavailable');
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

/** Logs `error` if it is a server error, and returns it as an ApiError. */
export function reportError(error, request) {
  const apiError = toApiError(error);
  if (apiError.statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  return apiError;
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, details } = reportError(error, request);
  reply.code(statusCode).send({ code, message, ...details });
}

export function sendNotFound(request, reply) {
  sendError(new ApiError(404, 'not_found', 'Route not found'), request, reply);
}
