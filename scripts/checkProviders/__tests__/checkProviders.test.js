/**
 * The Node environment gives axios its HTTP adapter.
 *
 * @jest-environment node
 */
import { HTTP_SOURCE_NAMES } from '../../../dev/fakes/handleProviderRequest';
import { TEST_CONFIG } from '../../../test/fakes/createTestHttpClient';
import { checkProviders } from '../checkProviders';
import { startLoopbackProviders } from './startLoopbackProviders';

const runProviderCheck = async ({ modeBySourceName, config = TEST_CONFIG } = {}) => {
  const { httpClient, requestedSourceNames, stopServer } =
    await startLoopbackProviders(modeBySourceName);
  const lines = [];
  try {
    const printLine = (line) => lines.push(line);
    const exitCode = await checkProviders({ httpClient, config, printLine });
    return { exitCode, output: lines.join('\n'), requestedSourceNames };
  } finally {
    await stopServer();
  }
};

it('exits with 0 when every provider responds', async () => {
  expect(await runProviderCheck()).toMatchObject({
    exitCode: 0,
    output: expect.stringContaining('8 of 8 checks passed'),
  });
});

it('sends a request to each endpoint', async () => {
  const { requestedSourceNames } = await runProviderCheck();
  expect(new Set(requestedSourceNames)).toEqual(new Set(HTTP_SOURCE_NAMES));
});

it('prints the parsed records', async () => {
  const { output } = await runProviderCheck();
  expect(output).toMatch(/PASS Yahoo Finance quotes: 3 parsed\n[^]*label: 'OMXS30'/);
});

it('does not print the API key', async () => {
  const { output } = await runProviderCheck({ modeBySourceName: { traffic: 'error' } });
  expect(output).not.toContain(TEST_CONFIG.trafikverketApiKey);
});

it.each([
  ['status 500', { police: 'error' }, 'FAIL Police events: http'],
  [
    'an HTML body',
    { weather: { body: '<html>' } },
    'FAIL SMHI forecast for Stockholm: invalid_response',
  ],
  [
    'no records',
    { traffic: { body: { RESPONSE: { RESULT: [{ Situation: [] }] } } } },
    'FAIL Trafikverket incidents near Stockholm: 0 parsed',
  ],
])(
  'fails only the check whose response has %s',
  async (description, modeBySourceName, expectedLine) => {
    const { exitCode, output } = await runProviderCheck({ modeBySourceName });
    expect(exitCode).toBe(1);
    expect(output).toContain(expectedLine);
    expect(output).toContain('7 of 8 checks passed');
  },
);

it('passes when there are no weather warnings', async () => {
  const { exitCode } = await runProviderCheck({ modeBySourceName: { warnings: { body: [] } } });
  expect(exitCode).toBe(0);
});

it('fails and names the environment variable when the API key is missing', async () => {
  const config = { ...TEST_CONFIG, trafikverketApiKey: undefined };
  expect(await runProviderCheck({ config })).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('Set the TRAFIKVERKET_API_KEY'),
  });
});
