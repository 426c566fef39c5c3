import { buildRoutePlan, buildTown, getRoutePoint } from '../../../../test/fixtures/trip';
import { findTownName, selectNewsTowns } from '../routeTowns';

const listNames = (places) => places.map(({ name }) => name);

describe('the towns of a route plan', () => {
  it('are the places within 5 km, in route order', async () => {
    const places = [
      buildTown('Senby', getRoutePoint(70, 4)),
      buildTown('Fjärrby', getRoutePoint(50, 6)),
      buildTown('Förby', getRoutePoint(20, -1)),
    ];

    const { towns } = await buildRoutePlan({ places });

    expect(listNames(towns)).toEqual(['Förby', 'Senby']);
  });
});

describe('findTownName', () => {
  it('prefers a larger town to a nearer village', async () => {
    const places = [
      buildTown('Lillby', getRoutePoint(50), { population: 300 }),
      buildTown('Storby', getRoutePoint(55)),
    ];

    expect(findTownName(await buildRoutePlan({ places }), 50_000)).toBe('Storby');
  });

  it('uses the place nearest to the weather sample when no town is beside the route', async () => {
    expect(findTownName(await buildRoutePlan(), 50_000)).toBe('Mellanby');
  });
});

describe('selectNewsTowns', () => {
  it('takes the endpoints and the largest town of each section', async () => {
    const places = [
      buildTown('Lillby', getRoutePoint(5), { population: 20_000 }),
      buildTown('Storby', getRoutePoint(10), { population: 50_000 }),
      buildTown('Senby', getRoutePoint(70), { population: 900 }),
    ];

    expect(listNames(selectNewsTowns(await buildRoutePlan({ places })))).toEqual([
      'Sörby',
      'Storby',
      'Senby',
      'Norrby',
    ]);
  });

  it('takes one town per municipality', async () => {
    const places = [
      buildTown('Förort', getRoutePoint(5), { municipality: 'Sörby' }),
      buildTown('Storby', getRoutePoint(40)),
      buildTown('Lillby', getRoutePoint(60), { municipality: 'Storby' }),
    ];

    expect(listNames(selectNewsTowns(await buildRoutePlan({ places })))).toEqual([
      'Sörby',
      'Storby',
      'Norrby',
    ]);
  });
});
