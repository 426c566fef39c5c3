import { createHttpClient } from '../httpClient';

const captureRequestConfig = async () => {
  const adapter = async (config) => ({ status: 200, config });
  return (await createHttpClient({ adapter }).get('https://provider.example/data')).config;
};

it('disables cookies', async () => {
  expect((await captureRequestConfig()).withCredentials).toBe(false);
});

it('keeps responses out of the native HTTP cache', async () => {
  expect((await captureRequestConfig()).headers.get('Cache-Control')).toBe('no-store');
});
