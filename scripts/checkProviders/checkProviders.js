import { inspect } from 'node:util';

import { createSources } from '../../src/sources';
import { PROVIDER_CHECKS } from './providerChecks';

const SAMPLE_RECORD_COUNT = 3;
const INSPECT_OPTIONS = { breakLength: 100, depth: 2, maxArrayLength: 2, maxStringLength: 80 };
const HINT_BY_ERROR_CODE = {
  not_configured: 'Set the TRAFIKVERKET_API_KEY environment variable.',
  rate_limited: 'Wait a few minutes before the next run.',
};

const runCheck = async ({ label, minRecordCount, fetchRecords }, sources) => {
  try {
    const records = await fetchRecords(sources);
    const hasPassed = records.length >= minRecordCount;
    const expectation = hasPassed ? '' : `; expected at least ${minRecordCount}`;
    return {
      hasPassed,
      summary: `${label}: ${records.length} parsed${expectation}`,
      details: records
        .slice(0, SAMPLE_RECORD_COUNT)
        .map((record) => inspect(record, INSPECT_OPTIONS)),
    };
  } catch (error) {
    return {
      hasPassed: false,
      summary: `${label}: ${error.code ?? error.name}`,
      details: [error.message, HINT_BY_ERROR_CODE[error.code]].filter(Boolean),
    };
  }
};

/** Runs every check through the real sources, prints the results and resolves to the exit code. */
export const checkProviders = async ({ httpClient, config, printLine }) => {
  const sources = createSources({ httpClient, config });
  const results = await Promise.all(PROVIDER_CHECKS.map((check) => runCheck(check, sources)));

  for (const { hasPassed, summary, details } of results) {
    printLine(`${hasPassed ? 'PASS' : 'FAIL'} ${summary}`);
    details.forEach((detail) => printLine(detail.replace(/^/gm, '     ')));
  }
  const passedCount = results.filter(({ hasPassed }) => hasPassed).length;
  printLine(`${passedCount} of ${results.length} checks passed`);
  return passedCount === results.length ? 0 : 1;
};
