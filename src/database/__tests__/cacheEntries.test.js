import { createFakeFileSystem } from '../../../dev/fakes/createFakeFileSystem';
import { createCacheEntries, MAX_CACHE_AGE_MS, MAX_CACHE_SIZE } from '../cacheEntries';

const buildEntry = (key, data = [1]) => ({ key, data, fetchedAt: new Date().toISOString() });

const createCache = () => {
  const files = new Map();
  const fileSystem = createFakeFileSystem(files);
  return { files, fileSystem, cache: createCacheEntries(fileSystem) };
};

beforeEach(() => {
  jest.useFakeTimers();
});

it('reads an entry that another instance wrote', async () => {
  const { cache, fileSystem } = createCache();
  const entry = buildEntry('["news","../Åre"]');

  await cache.write(entry);

  expect(await createCacheEntries(fileSystem).read(entry.key)).toEqual(entry);
});

it.each(['{"formatVersion":1,"ent', '{"formatVersion":1}', '{"formatVersion":2}'])(
  'ignores a file that contains %j',
  async (text) => {
    const { cache, files, fileSystem } = createCache();
    await cache.write(buildEntry('police'));

    await fileSystem.writeText([...files.keys()][0], text);

    expect(await cache.read('police')).toBeNull();
  },
);

it('ignores an entry above the maximum age', async () => {
  const { cache } = createCache();
  await cache.write(buildEntry('police'));

  jest.advanceTimersByTime(MAX_CACHE_AGE_MS + 1);

  expect(await cache.read('police')).toBeNull();
});

it('deletes expired files at the next write', async () => {
  const { cache, files, fileSystem } = createCache();
  await cache.write(buildEntry('police'));
  jest.advanceTimersByTime(MAX_CACHE_AGE_MS + 1);

  await createCacheEntries(fileSystem).write(buildEntry('markets'));

  expect(files.size).toBe(1);
});

it('deletes the oldest entries above the maximum size', async () => {
  const { cache } = createCache();
  const keys = ['first', 'second', 'third'];

  await Promise.all(
    keys.map((key) => cache.write(buildEntry(key, 'x'.repeat(MAX_CACHE_SIZE * 0.4)))),
  );

  const entries = await Promise.all(keys.map((key) => cache.read(key)));
  expect(entries.map((entry) => entry?.key)).toEqual([undefined, 'second', 'third']);
});

it('leaves no file when it is cleared during a write', async () => {
  const { cache, files } = createCache();

  await Promise.all([cache.write(buildEntry('police')), cache.clear()]);

  expect(files.size).toBe(0);
});
