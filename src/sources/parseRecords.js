import SourceError from './SourceError';

/**
 * Maps provider records to app records. `parseRecord` returns null for a malformed record, which
 * is skipped. Throws when `rawRecords` is not an array or when every record is malformed.
 */
export const parseRecords = (rawRecords, parseRecord, providerName) => {
  if (!Array.isArray(rawRecords)) {
    throw new SourceError('invalid_response', `${providerName} response has no record array`);
  }
  const records = rawRecords.map((rawRecord) => parseRecord(rawRecord)).filter(Boolean);
  if (records.length === 0 && rawRecords.length > 0) {
    throw new SourceError(
      'invalid_response',
      `All ${rawRecords.length} records of the ${providerName} response are malformed`,
    );
  }
  return records;
};
