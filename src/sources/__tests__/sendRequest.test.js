import { createTestHttpClient } from '../../../test/fakes/createTestHttpClient';
import { createRequestSender } from '../sendRequest';

const URL = 'https://provider.example/data';

const createSender = (handleRequest) => {
  const { httpClient, requests } = createTestHttpClient(handleRequest);
  const sendRequest = createRequestSender({
    httpClient,
    userAgent: 'Utkik/test',
    providerName: 'Provider',
    maxBodyLength: 100,
  });
  return { sendRequest, requests };
};

describe('createRequestSender', () => {
  it('parses a JSON body', async () => {
    const { sendRequest } = createSender(() => ({ body: { count: 2 } }));

    expect((await sendRequest({ url: URL })).data).toEqual({ count: 2 });
  });

  it('sends the User-Agent header', async () => {
    const { sendRequest, requests } = createSender(() => ({ body: [] }));

    await sendRequest({ url: URL });

    expect(requests[0].headers['User-Agent']).toBe('Utkik/test');
  });

  it.each([
    [{ status: 500 }, 'http'],
    [{ status: 429 }, 'rate_limited'],
    [{ status: 401 }, 'unauthorized'],
    [{ status: 403 }, 'unauthorized'],
    [{ failure: 'timeout' }, 'timeout'],
    [{ failure: 'offline' }, 'offline'],
  ])('rejects %j with the code %s', async (response, code) => {
    const { sendRequest } = createSender(() => response);

    await expect(sendRequest({ url: URL })).rejects.toMatchObject({ name: 'SourceError', code });
  });

  it('quotes the body of an error response in the message', async () => {
    const { sendRequest } = createSender(() => ({ status: 400, body: { error: 'Unknown field' } }));

    await expect(sendRequest({ url: URL })).rejects.toThrow(
      'status 400: {"error":"Unknown field"}',
    );
  });

  it('refuses a body above maxBodyLength', async () => {
    const { sendRequest } = createSender(() => ({ body: ['x'.repeat(100)] }));

    await expect(sendRequest({ url: URL })).rejects.toMatchObject({ code: 'invalid_response' });
  });

  it('rejects with the code cancelled when the signal aborts', async () => {
    const controller = new AbortController();
    const { sendRequest } = createSender(() => new Promise(() => {}));

    const response = sendRequest({ url: URL, signal: controller.signal });
    controller.abort();

    await expect(response).rejects.toMatchObject({ code: 'cancelled' });
  });
});
