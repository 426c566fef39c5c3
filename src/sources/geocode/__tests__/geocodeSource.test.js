import { createGeocodeSource } from '..';
import { createGazetteer } from '../gazetteer';

const geocode = createGeocodeSource({ gazetteer: createGazetteer() });

it('passes the search options to the gazetteer', async () => {
  await expect(geocode.searchPlaces('Upp', { limit: 1 })).resolves.toMatchObject([
    { name: 'Uppsala' },
  ]);
});

it('resolves to the nearest place', async () => {
  await expect(geocode.findNearestPlace({ lat: 63.83, lon: 20.26 })).resolves.toMatchObject({
    name: 'Umeå',
  });
});

it('rejects an invalid point with a SourceError', async () => {
  await expect(geocode.findNearestPlace({ lat: NaN, lon: 0 })).rejects.toMatchObject({
    name: 'SourceError',
    code: 'invalid_query',
  });
});
