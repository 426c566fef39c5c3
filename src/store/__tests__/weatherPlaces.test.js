import { buildPlace } from '../../../test/fixtures/places';
import { openRecords } from '../../../test/openRecords';

const openWithPlaces = async (placeCount) => {
  const records = await openRecords();
  const ids = await Promise.all(
    [...Array(placeCount).keys()].map((index) =>
      records.actions.addWeatherPlace(buildPlace(index)),
    ),
  );
  return { ...records, ids };
};

describe('addWeatherPlace', () => {
  it('returns the existing id for a place that is added twice', async () => {
    const { actions, ids } = await openWithPlaces(1);

    expect(await actions.addWeatherPlace(buildPlace(0))).toBe(ids[0]);
  });

  it('stores one record when two calls overlap', async () => {
    const { actions, listWeatherNames } = await openRecords();

    await Promise.all([
      actions.addWeatherPlace(buildPlace(0)),
      actions.addWeatherPlace(buildPlace(0)),
    ]);

    expect(listWeatherNames()).toEqual(['Ort 0']);
  });

  it('refuses the 21st place', async () => {
    const { actions } = await openWithPlaces(20);

    await expect(actions.addWeatherPlace(buildPlace(20))).rejects.toMatchObject({
      code: 'weatherPlaceLimit',
    });
  });
});

describe('renameWeatherPlace', () => {
  it.each([
    ['  Stugan   i  fjällen ', 'Stugan i fjällen'],
    ['A\u030are', 'Åre'],
    [` ${'x'.repeat(60)} `, 'x'.repeat(60)],
    ['🏔'.repeat(60), '🏔'.repeat(60)],
  ])('stores %j as %j', async (typedName, expectedName) => {
    const { actions, ids, fileSystem } = await openWithPlaces(1);

    await actions.renameWeatherPlace(ids[0], typedName);

    expect((await openRecords(fileSystem)).listWeatherNames()).toEqual([expectedName]);
  });

  it.each(['', '   ', 'x'.repeat(61)])('refuses %j', async (name) => {
    const { actions, ids } = await openWithPlaces(1);

    await expect(actions.renameWeatherPlace(ids[0], name)).rejects.toMatchObject({
      code: 'placeNameLength',
    });
  });
});

describe('moveWeatherPlace', () => {
  it.each([
    [2, -1, ['Ort 0', 'Ort 2', 'Ort 1']],
    [0, 1, ['Ort 1', 'Ort 0', 'Ort 2']],
    [0, -1, ['Ort 0', 'Ort 1', 'Ort 2']],
    [2, 1, ['Ort 0', 'Ort 1', 'Ort 2']],
  ])('moves index %i by %i', async (index, offset, expectedNames) => {
    const { actions, ids, listWeatherNames } = await openWithPlaces(3);

    await actions.moveWeatherPlace(ids[index], offset);

    expect(listWeatherNames()).toEqual(expectedNames);
  });
});

describe('deleteWeatherPlace', () => {
  it('deletes the Place that nothing else refers to', async () => {
    const { actions, ids, getState } = await openWithPlaces(1);

    await actions.deleteWeatherPlace(ids[0]);

    expect(getState('places')).toEqual([]);
  });
});
