import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import FakeMapView from '..';
import { getRegionAround } from '../../../../src/domain/mapRegion';

const UPPSALA = { lat: 59.859, lon: 17.639 };
const MALMO = { lat: 55.606, lon: 13.001 };
const REGION = getRegionAround(UPPSALA, 25_000);
const MARKER = { ...UPPSALA, id: 'marker-1', accessibilityLabel: 'Fire', color: '#2450D8' };

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const queryTownLabel = (name) => screen.queryByText(name, { includeHiddenElements: true });

const renderMap = (props) => {
  const onRegionChange = jest.fn();
  render(
    <GestureHandlerRootView>
      <FakeMapView
        initialRegion={REGION}
        colorScheme="light"
        onRegionChange={onRegionChange}
        {...props}
      />
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByTestId('map-view'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 700 } },
  });
  return { getRegion: () => onRegionChange.mock.lastCall[0] };
};

const fireGesture = (testId, events) => {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  advanceTime(1000);
};

beforeEach(() => jest.useFakeTimers());

describe('FakeMapView', () => {
  it('names the town under a marker', () => {
    renderMap({ markers: [MARKER] });

    expect(queryTownLabel('Uppsala')).not.toBeNull();
  });

  it('calls onMarkerPress with the id of a pressed marker', () => {
    const onMarkerPress = jest.fn();
    renderMap({ markers: [MARKER], onMarkerPress });
    fireEvent.press(screen.getByRole('button', { name: 'Fire' }));

    expect(onMarkerPress).toHaveBeenCalledWith('marker-1');
  });

  it('draws a polyline that crosses the view without a point in it', () => {
    const points = [-3, 3].map((lonOffset) => ({ ...UPPSALA, lon: UPPSALA.lon + lonOffset }));
    renderMap({ polylines: [{ id: 'route', points, color: '#0B57D0' }] });

    expect(screen.UNSAFE_getAllByType(Path).at(-1).props.d).toMatch(/^M-[\d. ]+L[\d. ]+$/);
  });

  it('moves west when dragged to the right', () => {
    const { getRegion } = renderMap();
    fireGesture('map-pan', [{ translationX: 0 }, { translationX: 0 }, { translationX: 200 }, {}]);

    expect(getRegion().lon).toBeLessThan(UPPSALA.lon - 0.1);
  });

  it('zooms in when pinched open', () => {
    const { getRegion } = renderMap();
    fireGesture('map-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }, { scale: 2 }]);

    expect(getRegion().lonDelta).toBeCloseTo(REGION.lonDelta / 2);
  });

  it.each([true, false])('moves to a region with isAnimated %s', (isAnimated) => {
    const ref = createRef();
    renderMap({ ref });
    act(() => ref.current.moveToRegion(getRegionAround(MALMO, 25_000), { isAnimated }));
    advanceTime(1000);
    advanceTime(1000);

    expect(queryTownLabel('Malmö')).not.toBeNull();
  });
});
