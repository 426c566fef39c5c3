import { createHash } from 'node:crypto';

const POLICE_QUERY_KEY = '["police"]';
const TIME = '2027-01-11T08:42:00.000Z';

// No source returns a null event, so only a cache file can make the police card throw.
const INVALID_POLICE_CACHE = {
  [`cache/${createHash('sha256').update(POLICE_QUERY_KEY).digest('hex')}.json`]: JSON.stringify({
    formatVersion: 1,
    entry: { key: POLICE_QUERY_KEY, data: [null], fetchedAt: TIME },
  }),
};

export default [
  { name: 'recovery-restored', scenario: { files: { 'records/settings.json': '{' } } },
  {
    name: 'recovery-newer-format',
    scenario: { files: { 'records/places.json': '{"formatVersion":2}' } },
  },
  {
    name: 'recovery-render-failure',
    time: TIME,
    scenario: { files: INVALID_POLICE_CACHE },
    allowsConsoleErrors: true,
  },
];
