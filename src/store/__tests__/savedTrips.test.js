import { buildPlace, buildTripToSave } from '../../../test/fixtures/places';
import { openRecords } from '../../../test/openRecords';

const buildTrip = (index, overrides) =>
  buildTripToSave(buildPlace(0), buildPlace(index), overrides);

describe('saveTrip', () => {
  it('updates the trip with the same places and departure', async () => {
    const { actions, listSavedTrips } = await openRecords();

    await actions.saveTrip(buildTrip(1));
    await actions.saveTrip(buildTrip(1, { risk: 'high' }));

    expect(listSavedTrips().map(({ risk }) => risk)).toEqual(['high']);
  });

  it('refuses the 51st trip', async () => {
    const { actions } = await openRecords();
    await Promise.all([...Array(50).keys()].map((index) => actions.saveTrip(buildTrip(index + 1))));

    await expect(actions.saveTrip(buildTrip(51))).rejects.toMatchObject({ code: 'savedTripLimit' });
  });

  it('keeps the stored trips when a trip is invalid', async () => {
    const { actions, fileSystem } = await openRecords();
    await actions.saveTrip(buildTrip(1));

    await actions.saveTrip(buildTrip(2, { distanceM: NaN })).catch(() => {});

    expect((await openRecords(fileSystem)).listSavedTrips()).toHaveLength(1);
  });
});

describe('deleteSavedTrip', () => {
  it('keeps the Place that a weather place refers to', async () => {
    const { actions, getState } = await openRecords();
    await actions.addWeatherPlace(buildPlace(1));

    await actions.deleteSavedTrip(await actions.saveTrip(buildTrip(1)));

    expect(getState('places').map(({ name }) => name)).toEqual(['Ort 1']);
  });
});
