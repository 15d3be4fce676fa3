// Ajv's `uuid` format also accepts a urn: prefix, which PostgreSQL rejects.
const UUID_PATTERN = /^[\dA-Fa-f]{8}(-[\dA-Fa-f]{4}){3}-[\dA-Fa-f]{12}$/;

export const UUID_SCHEMA = { type: 'string', pattern: UUID_PATTERN.source };

export function isUuid(value) {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}
