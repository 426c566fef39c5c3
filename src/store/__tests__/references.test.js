import fc from 'fast-check';

import { buildPlace, buildTripToSave } from '../../../test/fixtures/places';
import { openRecords } from '../../../test/openRecords';
import { MAX_WEATHER_PLACES } from '../../domain/places';

const getId = (records, recordType, index) => records.getState(recordType)[index]?.id;

const EDITS = {
  setHome: ({ actions }, index) => actions.setHomePlace(buildPlace(index)),
  addWeather: ({ actions }, index) => actions.addWeatherPlace(buildPlace(index)),
  moveWeather: (records, index) =>
    records.actions.moveWeatherPlace(getId(records, 'weatherPlaces', index), -1),
  deleteWeather: (records, index) =>
    records.actions.deleteWeatherPlace(getId(records, 'weatherPlaces', index)),
  saveTrip: ({ actions }, index) =>
    actions.saveTrip(buildTripToSave(buildPlace(index), buildPlace(index + 1))),
  deleteTrip: (records, index) =>
    records.actions.deleteSavedTrip(getId(records, 'savedTrips', index)),
};

const editSequence = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(3)), {
  maxLength: 25,
  size: 'max',
});

it('stores exactly the places that are referred to, after any sequence of edits', () =>
  fc.assert(
    fc.asyncProperty(editSequence, async (edits) => {
      const records = await openRecords();
      for (const [editName, index] of edits) {
        await EDITS[editName](records, index);
      }

      const { getState } = await openRecords(records.fileSystem);
      const referencedIds = [
        getState('settings').homePlaceId ?? [],
        getState('weatherPlaces').map(({ placeId }) => placeId),
        getState('savedTrips').flatMap(({ fromPlaceId, toPlaceId }) => [fromPlaceId, toPlaceId]),
      ].flat();
      expect(new Set(getState('places').map(({ id }) => id))).toEqual(new Set(referencedIds));
    }),
    { seed: 20270110, numRuns: 60 },
  ));

describe('after places.json and its backup are lost', () => {
  const openWithoutPlaces = async () => {
    const { actions, fileSystem } = await openRecords();
    for (let index = 0; index < MAX_WEATHER_PLACES; index += 1) {
      await actions.addWeatherPlace(buildPlace(index));
    }
    await actions.saveTrip(buildTripToSave(buildPlace(0), buildPlace(1)));
    await fileSystem.writeText('records/places.json', '');
    await fileSystem.writeText('records/places.backup.json', '');
    return openRecords(fileSystem);
  };

  it('lists no record that refers to a lost place', async () => {
    const records = await openWithoutPlaces();

    expect([records.listWeatherPlaces(), records.listSavedTrips()]).toEqual([[], []]);
  });

  it('does not count those records towards the limit', async () => {
    const records = await openWithoutPlaces();

    await records.actions.addWeatherPlace(buildPlace(0));

    expect(records.listWeatherNames()).toEqual(['Ort 0']);
  });
});
