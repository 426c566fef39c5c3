import { screen } from '@testing-library/react-native';

import { buildGdeltBody } from '../fixtures/news';
import { buildRawPoliceEvent } from '../fixtures/police';
import {
  buildDeviation,
  buildGeometry,
  buildSituation,
  buildSituationResponse,
} from '../fixtures/traffic';
import { renderApp } from '../renderApp';
import { pressButton, pressTab } from '../userActions';

const POLICE_EVENT = buildRawPoliceEvent({
  datetime: '2027-01-11 9:20:00 +01:00',
  name: '11 januari 09.05, Brand, Mölndal',
  type: 'Brand',
  summary: 'Brand i container.',
});

const openPoliceEvent = async (options) => {
  const app = await renderApp({ modes: { police: { body: [POLICE_EVENT] } }, ...options });
  await pressButton(/Brand i container/);
  return app;
};

describe('a police event', () => {
  it('shows when it happened and when it was published', async () => {
    await openPoliceEvent();

    expect(screen.getByLabelText('Happened, Today 09:05')).toBeOnTheScreen();
    expect(screen.getByLabelText('Published, Today 09:20')).toBeOnTheScreen();
  });

  it('shows its position as an area on the mini map', async () => {
    await openPoliceEvent();

    expect(screen.getByRole('img', { name: 'Map of Mölndal' })).toBeOnTheScreen();
    expect(screen.getByText('The police give the area, not the exact spot.')).toBeOnTheScreen();
  });

  it('shows the distance to its municipality', async () => {
    await openPoliceEvent();

    expect(screen.getByLabelText('From Göteborg, About 6 km')).toBeOnTheScreen();
  });

  it('shows no distance from the seat of its own municipality', async () => {
    await openPoliceEvent({ devicePlaceName: 'Mölndal' });

    expect(screen.queryByLabelText(/^From Mölndal/)).toBeNull();
  });

  it('opens without a mini map in a build that has no map', async () => {
    await openPoliceEvent({ nativeComponents: { MapView: null } });

    expect(screen.getByLabelText('Area, Mölndal')).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });

  it('shares its link', async () => {
    const app = await openPoliceEvent();

    await pressButton('Share');

    expect(app.linking.shareLink).toHaveBeenCalledWith({
      title: 'Brand i container.',
      url: `https://polisen.se${POLICE_EVENT.url}`,
    });
  });
});

describe('a traffic incident', () => {
  const renderWithIncident = () => {
    const deviation = buildDeviation({
      Message: 'Lastbil i diket.',
      StartTime: '2027-01-11T09:00:00.000+01:00',
      EndTime: undefined,
      Geometry: buildGeometry({ lat: 57.72, lon: 11.98 }),
    });
    return renderApp({
      modes: { traffic: { body: buildSituationResponse([buildSituation([deviation])]) } },
    });
  };

  it('names its location in its row', async () => {
    await renderWithIncident();

    expect(screen.getByText(/^Lastbil i diket\. · E6 vid Göteborg/)).toBeOnTheScreen();
  });

  it('without an end time lasts until further notice', async () => {
    await renderWithIncident();

    await pressButton(/Lastbil i diket/);

    expect(screen.getByLabelText('Expected end, Until further notice')).toBeOnTheScreen();
  });
});

describe('an article', () => {
  it('without a position has no mini map', async () => {
    await renderApp({ modes: { news: { body: buildGdeltBody(['Räntan ligger kvar']) } } });
    await pressTab('National');

    await pressButton(/^Räntan ligger kvar/);

    expect(screen.getByLabelText('Language, Swedish')).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });
});
