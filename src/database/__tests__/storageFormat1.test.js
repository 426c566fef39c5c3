// The fixture is what the first release stored. Every later release must open it unchanged.
import { createFakeFileSystem } from '../../../dev/fakes/createFakeFileSystem';
import places from '../../../test/fixtures/storageFormat1/places.json';
import savedTrips from '../../../test/fixtures/storageFormat1/savedTrips.json';
import settings from '../../../test/fixtures/storageFormat1/settings.json';
import weatherPlaces from '../../../test/fixtures/storageFormat1/weatherPlaces.json';
import { openRecords } from '../../../test/openRecords';

const FILE_CONTENTS = Object.entries({ places, savedTrips, settings, weatherPlaces });

it.each(FILE_CONTENTS)('opens the %s of storage format 1', async (recordType, { data }) => {
  const files = new Map(
    FILE_CONTENTS.map(([name, content]) => [
      `records/${name}.json`,
      { text: JSON.stringify(content) },
    ]),
  );

  const { getState } = await openRecords(createFakeFileSystem(files));

  expect(getState(recordType)).toMatchObject(data);
});
