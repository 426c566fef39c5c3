import { buildPlace } from '../../../test/fixtures/places';
import { openRecords } from '../../../test/openRecords';
import { createCacheEntries } from '../../database/cacheEntries';
import { createFileSystem } from '../fileSystem';

// jest-expo backs File with an in-memory file system, but not the legacy module.
jest.mock('expo-file-system/legacy', () => {
  const { File } = require('expo-file-system');
  return { writeAsStringAsync: async (uri, text) => new File(uri).write(text) };
});

const buildEntry = () => ({ key: 'police', data: [], fetchedAt: new Date().toISOString() });

it('keeps records for the next instance', async () => {
  const { actions } = await openRecords(createFileSystem('restart'));

  await actions.addWeatherPlace(buildPlace(0));
  await actions.addWeatherPlace(buildPlace(1));

  expect((await openRecords(createFileSystem('restart'))).listWeatherNames()).toEqual([
    'Ort 0',
    'Ort 1',
  ]);
});

it('lists a cache file with its size and time', async () => {
  const fileSystem = createFileSystem('listing');

  await fileSystem.writeText('cache/entry.json', '{}');

  expect(await fileSystem.listFiles('cache')).toEqual([
    { path: 'cache/entry.json', size: 2, modifiedAtMs: expect.any(Number) },
  ]);
});

it('has no files after all data is deleted', async () => {
  const { actions, fileSystem } = await openRecords(createFileSystem('deletion'));
  await actions.addWeatherPlace(buildPlace(0));
  await createCacheEntries(fileSystem).write(buildEntry());

  await actions.deleteAllData();

  expect([await fileSystem.listFiles('records'), await fileSystem.listFiles('cache')]).toEqual([
    [],
    [],
  ]);
});
