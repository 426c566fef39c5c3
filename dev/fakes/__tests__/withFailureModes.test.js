import { SIMULATED_TIMEOUT_MS, withFailureModes } from '../withFailureModes';

const source = { addNumbers: async (first, second) => first + second };

afterEach(() => jest.useRealTimers());

it('passes the arguments to the source in mode ok', async () => {
  await expect(withFailureModes(source, () => 'ok').addNumbers(1, 2)).resolves.toBe(3);
});

it.each([
  ['error', { code: 'http', status: 500 }],
  ['offline', { code: 'offline' }],
])('rejects with a SourceError in mode %s', async (mode, expectedError) => {
  await expect(withFailureModes(source, () => mode).addNumbers(1, 2)).rejects.toMatchObject({
    name: 'SourceError',
    ...expectedError,
  });
});

it('rejects only after the timeout in mode timeout', async () => {
  jest.useFakeTimers();
  const handleError = jest.fn();
  withFailureModes(source, () => 'timeout')
    .addNumbers(1, 2)
    .catch(handleError);

  await jest.advanceTimersByTimeAsync(SIMULATED_TIMEOUT_MS - 1);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

it('reads the mode on every call', async () => {
  const getMode = jest.fn().mockReturnValueOnce('offline').mockReturnValue('ok');
  const { addNumbers } = withFailureModes(source, getMode);

  await expect(addNumbers(1, 2)).rejects.toMatchObject({ code: 'offline' });
  await expect(addNumbers(1, 2)).resolves.toBe(3);
});
