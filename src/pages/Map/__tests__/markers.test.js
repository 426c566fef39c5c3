import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';

import { buildNewsArticle } from '../../../../test/fixtures/news';
import { buildPoliceEvent } from '../../../../test/fixtures/police';
import { settleApp } from '../../../../test/renderApp';
import { listMarkerLabels, renderMapTab } from '../../../../test/renderMapTab';
import { pressButton, pressTab, selectPlace } from '../../../../test/userActions';
import { getRegionAround, SWEDEN_REGION } from '../../../domain/mapRegion';
import ClusterMap from '../ClusterMap';

const MALMO = { lat: 55.61, lon: 13 };

const createTheft = () => ({ policeEvents: [buildPoliceEvent()] });
const createEventsInTwoCities = () => ({
  policeEvents: [buildPoliceEvent(), buildPoliceEvent({ id: 2, locationName: 'Malmö', ...MALMO })],
});
const panToRegion = async (region) => {
  fireEvent(screen.getByTestId('map-view'), 'regionChange', region);
  await settleApp();
};
const selectPlaceOnNowTab = async (placeName) => {
  await pressTab('Now');
  await pressButton('Göteborg, change place');
  await selectPlace(placeName);
};

describe('viewport', () => {
  it('opens on the active place and mounts only its markers', async () => {
    await renderMapTab(createEventsInTwoCities, { devicePlaceName: 'Malmö' });

    expect(listMarkerLabels()).toEqual(['Theft, Malmö']);
  });

  it('opens on Sweden when there is no place', async () => {
    await renderMapTab(createTheft, { locationMode: 'denied' });

    expect(screen.getByTestId('map-view')).toHaveProp('initialRegion', SWEDEN_REGION);
  });

  it('follows a place chosen on another tab', async () => {
    await renderMapTab(createEventsInTwoCities);
    await selectPlaceOnNowTab('Malmö');

    await pressTab('Map');

    expect(listMarkerLabels()).toEqual(['Theft, Malmö']);
  });

  it('mounts the map on a place chosen on another tab', async () => {
    await renderMapTab(createEventsInTwoCities);
    await selectPlaceOnNowTab('Malmö');

    await pressTab('Map');

    expect(screen.getByTestId('map-view').props.initialRegion.lat).toBeCloseTo(MALMO.lat, 1);
  });

  it('is unchanged after a visit to another tab', async () => {
    await renderMapTab(createEventsInTwoCities);
    await panToRegion(getRegionAround(MALMO, 25_000));

    await pressTab('Now');
    await pressTab('Map');

    expect(listMarkerLabels()).toEqual(['Theft, Malmö']);
  });

  it('returns to the device with "My position"', async () => {
    await renderMapTab(createEventsInTwoCities);
    await panToRegion(getRegionAround(MALMO, 25_000));

    await pressButton('My position');

    expect(listMarkerLabels()).toEqual(['Theft, Göteborg']);
  });

  it('explains "My position" when location is denied', async () => {
    await renderMapTab(createTheft, { locationMode: 'denied' });

    await pressButton('My position');

    expect(screen.getByText('Utkik is not allowed to use your location')).toBeOnTheScreen();
  });

  it.each([
    [false, true],
    [true, false],
  ])('with forceReducedMotion %s, moves with isAnimated %s', async (isForced, isAnimated) => {
    const moveToRegion = jest.fn();
    const MapView = ({ ref }) => useImperativeHandle(ref, () => ({ moveToRegion }));
    await renderMapTab(createTheft, {
      seed: { settings: { forceReducedMotion: isForced } },
      nativeComponents: { MapView },
    });

    await pressButton('My position');

    expect(moveToRegion).toHaveBeenCalledWith(expect.anything(), { isAnimated });
  });

  it('has a parent that is never flattened, which would reattach the native map', async () => {
    await renderMapTab(createTheft);

    expect(screen.UNSAFE_getByType(ClusterMap).parent).toHaveProp('collapsable', false);
  });

  it('follows the theme', async () => {
    await renderMapTab(createTheft, { seed: { settings: { theme: 'dark' } } });

    expect(screen.getByTestId('map-view')).toHaveProp('colorScheme', 'dark');
  });
});

describe('clusters', () => {
  it('zooms in until the pressed cluster splits', async () => {
    await renderMapTab(() => ({
      policeEvents: [
        buildPoliceEvent(),
        buildPoliceEvent({ id: 2, locationName: 'Mölndal', lat: 57.68 }),
      ],
    }));

    await pressButton('2 police events');

    expect(listMarkerLabels()).toEqual(['Theft, Göteborg', 'Theft, Mölndal']);
  });

  it('names each municipality of a listed cluster', async () => {
    await renderMapTab(
      () => ({
        policeEvents: [
          buildPoliceEvent({ locationName: 'Solna', lat: 59.36, lon: 18 }),
          buildPoliceEvent({ id: 2, locationName: 'Sundbyberg', lat: 59.36, lon: 17.97 }),
        ],
      }),
      { devicePlaceName: 'Solna' },
    );

    await pressButton('2 police events');

    expect(screen.getByText(/^(Solna, Sundbyberg|Sundbyberg, Solna)$/)).toBeOnTheScreen();
  });

  it('lists an event before a newer article', async () => {
    await renderMapTab(() => {
      const event = buildPoliceEvent();
      const { lat, lon } = event;
      const article = buildNewsArticle({ lat, lon, seenAt: new Date().toISOString() });
      return { policeEvents: [event], articles: [article] };
    });

    await pressButton(/^2 events/);

    const [firstRow] = screen.getAllByRole('button', { name: /^(Theft|Ny cykelbro invigd), / });
    expect(firstRow).toHaveAccessibleName(/^Theft/);
  });

  it('lists the events of a cluster that cannot split', async () => {
    await renderMapTab(() => ({
      policeEvents: [buildPoliceEvent(), buildPoliceEvent({ id: 2, type: 'Brand' })],
    }));

    await pressButton('2 police events, Göteborg');

    expect(screen.getAllByRole('button', { name: /^(Theft|Fire), 30 min ago/ })).toHaveLength(2);
  });
});
