import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { BackHandler } from 'react-native';

import { buildNewsArticle } from '../../../../test/fixtures/news';
import { buildPoliceEvent } from '../../../../test/fixtures/police';
import { buildTrafficIncident } from '../../../../test/fixtures/traffic';
import { settleApp } from '../../../../test/renderApp';
import { listMarkerLabels, renderMapTab } from '../../../../test/renderMapTab';
import { pressButton, pressElement, pressTab, selectPlace } from '../../../../test/userActions';
import { AREA_RADIUS_M } from '../../../components';
import { getRegionAround, SWEDEN_REGION } from '../../../domain/mapRegion';

const MALMO = { lat: 55.61, lon: 13 };

const createTheft = () => ({ policeEvents: [buildPoliceEvent()] });
const createEventsInTwoCities = () => ({
  policeEvents: [buildPoliceEvent(), buildPoliceEvent({ id: 2, locationName: 'Malmö', ...MALMO })],
});
const queryDetailButton = () => screen.queryByRole('button', { name: 'Open detail' });
const panToRegion = async (region) => {
  fireEvent(screen.getByTestId('map-view'), 'regionChange', region);
  await settleApp();
};
const selectPlaceOnNowTab = async (placeName) => {
  await pressTab('Now');
  await pressButton('Göteborg, change place');
  await selectPlace(placeName);
};

afterEach(() => jest.restoreAllMocks());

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

describe('marker sheet', () => {
  const openTheftSheet = async (createRecords = createTheft) => {
    await renderMapTab(createRecords);
    await pressButton(/^Theft, /);
  };

  it('shows the title, source, time and summary', async () => {
    await openTheftSheet();

    expect(screen.getByRole('heading', { name: 'Theft' })).toBeOnTheScreen();
    expect(screen.getByText('Polisen · 30 min ago')).toBeOnTheScreen();
    expect(screen.getByText('En cykel har stulits utanför biblioteket.')).toBeOnTheScreen();
  });

  it('opens the detail screen', async () => {
    await openTheftSheet();

    await pressButton('Open detail');

    expect(screen.getByRole('button', { name: 'Read on polisen.se' })).toBeOnTheScreen();
  });

  it.each(['municipality', 'county'])('draws a %s position as an area', async (precision) => {
    await openTheftSheet(() => ({
      policeEvents: [buildPoliceEvent({ locationPrecision: precision })],
    }));

    expect(screen.getByTestId('map-circle').props.shape.radiusM).toBe(AREA_RADIUS_M[precision]);
  });

  it('draws no area around a traffic incident', async () => {
    await renderMapTab(() => ({ incidents: [buildTrafficIncident()] }));

    await pressButton(/^E6/);

    expect(queryDetailButton()).toBeOnTheScreen();
    expect(screen.queryByTestId('map-circle')).toBeNull();
  });

  it.each([
    ['its close button', () => screen.getByRole('button', { name: 'Close' })],
    ['the map', () => screen.getByTestId('map-view')],
    ['a layer toggle', () => screen.getByRole('checkbox', { name: 'Police' })],
  ])('closes on a press on %s', async (_description, getElement) => {
    await openTheftSheet();

    await pressElement(getElement());

    expect(queryDetailButton()).toBeNull();
  });

  it('closes after its opening animation when the request came before that', async () => {
    await openTheftSheet();
    await pressButton('Close');
    const closeSheet = jest.spyOn(BottomSheet.prototype, 'close');

    act(() => screen.UNSAFE_getByType(BottomSheet).props.onChange(0));

    expect(closeSheet).toHaveBeenCalledTimes(1);
  });

  it('consumes the Android back button and closes', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openTheftSheet();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => expect(handleBackPress()).toBe(true));

    expect(queryDetailButton()).toBeNull();
  });
});
