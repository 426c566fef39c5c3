import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { getSourceName, handleProviderRequest } from '../../../dev/fakes/handleProviderRequest';
import { createHttpClient } from '../../../src/lib/httpClient';
import { createGazetteer } from '../../../src/sources/geocode/gazetteer';

/**
 * Serves the fake providers on 127.0.0.1 and returns an HTTP client that sends every request
 * there: https://polisen.se/api/events becomes http://127.0.0.1:<port>/polisen.se/api/events.
 */
export const startLoopbackProviders = async (modeBySourceName = {}) => {
  const gazetteer = createGazetteer();
  const requestedSourceNames = [];

  const server = createServer(async (incomingMessage, response) => {
    const { method, url, headers } = incomingMessage;
    const request = { method, url: `https:/${url}`, headers, body: await text(incomingMessage) };
    const sourceName = getSourceName(request);
    requestedSourceNames.push(sourceName);
    const mode = modeBySourceName[sourceName];
    const { status = 200, body } = await handleProviderRequest(request, { mode, gazetteer });
    response.writeHead(status, { Connection: 'close' });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const origin = `http://127.0.0.1:${server.address().port}`;
  const httpClient = createHttpClient({ adapter: 'http' });
  httpClient.interceptors.request.use((config) => ({
    ...config,
    url: `${origin}/${config.url.replace('https://', '')}`,
    proxy: false,
  }));

  return { httpClient, requestedSourceNames, stopServer: () => once(server.close(), 'close') };
};
