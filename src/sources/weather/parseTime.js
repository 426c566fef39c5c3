const ISO_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

/** Returns the epoch milliseconds of an ISO 8601 timestamp with an offset, or NaN. */
export const parseTimeMs = (value) =>
  typeof value === 'string' && ISO_TIMESTAMP_PATTERN.test(value) ? Date.parse(value) : NaN;
