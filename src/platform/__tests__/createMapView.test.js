import {
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import NativeMapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';

import { MAP_PALETTES } from '../../components/mapAppearance';
import MapMarkerIcon from '../../components/MapMarkerIcon';
import { createMapView } from '../createMapView';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: {},
}));
jest.mock('react-native-maps', () => {
  // react-native-maps checks at import whether the Google Maps pod is installed.
  const { UIManager } = jest.requireActual('react-native');
  UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
  return jest.requireActual('react-native-maps');
});

const REGION = { lat: 59, lon: 18, latDelta: 1, lonDelta: 2 };
const NATIVE_REGION = { latitude: 59, longitude: 18, latitudeDelta: 1, longitudeDelta: 2 };
const NATIVE_CORNERS = [
  { latitude: 58.5, longitude: 17 },
  { latitude: 59.5, longitude: 19 },
];
const POINTS = [
  { lat: 59, lon: 18 },
  { lat: 60, lon: 17 },
];
const MARKER = {
  id: 'marker-1',
  lat: 59,
  lon: 18,
  accessibilityLabel: '3 events',
  color: '#2450D8',
  contentColor: '#FFFFFF',
  count: 3,
};

const getNativeProps = (type) => screen.UNSAFE_getByType(type).props;
const fireMapEvent = (name, nativeEvent) =>
  fireEvent(screen.UNSAFE_getByType(NativeMapView).children[0], name, { nativeEvent });

const renderMap = (props, { hasGoogleMapsKey = true, isReady = true } = {}) => {
  const MapView = createMapView({ hasGoogleMapsKey });
  const createElement = (overrides) => (
    <MapView initialRegion={REGION} colorScheme="light" {...props} {...overrides} />
  );
  render(createElement());
  if (isReady) {
    fireMapEvent('mapReady');
  }
  return { updateProps: (overrides) => screen.rerender(createElement(overrides)) };
};

const layOutMarker = () => fireEvent(screen.UNSAFE_getByType(MapMarkerIcon.type), 'layout');

let animateToRegion;
let fitToCoordinates;
let redrawMarker;

beforeEach(() => {
  animateToRegion = jest.spyOn(NativeMapView.prototype, 'animateToRegion').mockImplementation();
  fitToCoordinates = jest.spyOn(NativeMapView.prototype, 'fitToCoordinates').mockImplementation();
  redrawMarker = jest.spyOn(Marker.prototype, 'redraw').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('provider', () => {
  it('is Google with a key', () => {
    renderMap();

    expect(getNativeProps(NativeMapView).provider).toBe('google');
  });

  it('is absent on Android without a key', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(createMapView({ hasGoogleMapsKey: false })).toBeNull();
  });

  it('is Apple Maps, in the colour scheme, on iOS without a key', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    renderMap({ colorScheme: 'dark' }, { hasGoogleMapsKey: false, isReady: false });

    expect(getNativeProps(NativeMapView)).toMatchObject({
      provider: undefined,
      userInterfaceStyle: 'dark',
    });
  });

  it('restyles Google Maps when colorScheme changes', () => {
    const { updateProps } = renderMap();
    updateProps({ colorScheme: 'dark' });

    expect(getNativeProps(NativeMapView).customMapStyle).toContainEqual(
      expect.objectContaining({ stylers: [{ color: MAP_PALETTES.dark.water }] }),
    );
  });
});

describe('region', () => {
  it('starts at initialRegion', () => {
    renderMap();

    expect(getNativeProps(NativeMapView).initialRegion).toEqual(NATIVE_REGION);
  });

  it('is reported when a movement ends', () => {
    const onRegionChange = jest.fn();
    renderMap({ onRegionChange });
    fireMapEvent('regionChangeComplete', { region: NATIVE_REGION });

    expect(onRegionChange).toHaveBeenCalledWith(REGION);
  });

  it('animates a move with isAnimated', () => {
    const ref = createRef();
    renderMap({ ref });
    ref.current.moveToRegion(REGION, { isAnimated: true });

    expect(animateToRegion).toHaveBeenCalledWith(NATIVE_REGION, 400);
  });

  it('jumps without isAnimated', () => {
    const ref = createRef();
    renderMap({ ref });
    ref.current.moveToRegion(REGION, { isAnimated: false });

    expect(fitToCoordinates).toHaveBeenCalledWith(NATIVE_CORNERS, { animated: false });
  });

  it('defers a move until the map is ready', () => {
    const ref = createRef();
    renderMap({ ref }, { isReady: false });
    ref.current.moveToRegion(REGION, { isAnimated: false });
    expect(fitToCoordinates).not.toHaveBeenCalled();

    fireMapEvent('mapReady');

    expect(fitToCoordinates).toHaveBeenCalledWith(NATIVE_CORNERS, { animated: false });
  });

  it('does not repeat a deferred move when the map is reattached', () => {
    const ref = createRef();
    renderMap({ ref }, { isReady: false });
    ref.current.moveToRegion(REGION, { isAnimated: false });

    fireMapEvent('mapReady');
    fireMapEvent('mapReady');

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('is fixed when isInteractive is false', () => {
    renderMap({ isInteractive: false });

    expect(getNativeProps(NativeMapView)).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
    });
  });
});

describe('markers', () => {
  it('calls the latest onMarkerPress with the id', () => {
    const onMarkerPress = jest.fn();
    const { updateProps } = renderMap({ markers: [MARKER], onMarkerPress: jest.fn() });
    updateProps({ onMarkerPress });
    fireEvent.press(screen.UNSAFE_getByType(Marker));

    expect(onMarkerPress).toHaveBeenCalledWith('marker-1');
  });

  it('does not re-render for a new onMarkerPress', () => {
    const { updateProps } = renderMap({ markers: [MARKER], onMarkerPress: jest.fn() });
    const renderMarker = jest.spyOn(Marker.prototype, 'render');
    updateProps({ onMarkerPress: jest.fn() });

    expect(renderMarker).not.toHaveBeenCalled();
  });

  it('is hidden from screen readers', () => {
    renderMap({ markers: [MARKER] });

    expect(isHiddenFromAccessibility(screen.getByText('3', { includeHiddenElements: true }))).toBe(
      true,
    );
  });

  it.each([
    ['press', 1],
    ['marker-press', 0],
  ])('for the action %s, calls onPress %d times', (action, callCount) => {
    const onPress = jest.fn();
    renderMap({ onPress });
    fireMapEvent('press', { action });

    expect(onPress).toHaveBeenCalledTimes(callCount);
  });

  it('tracks view changes only until the first layout', () => {
    renderMap({ markers: [MARKER] });
    expect(getNativeProps(Marker).tracksViewChanges).toBe(true);

    layOutMarker();

    expect(getNativeProps(Marker).tracksViewChanges).toBe(false);
  });

  it.each([
    [4, 1],
    [3, 0],
  ])('when the count goes from 3 to %d, redraws %d times', (count, redrawCount) => {
    const { updateProps } = renderMap({ markers: [MARKER] });
    layOutMarker();
    redrawMarker.mockClear();
    updateProps({ markers: [{ ...MARKER, count }] });

    expect(redrawMarker).toHaveBeenCalledTimes(redrawCount);
  });
});

describe('shapes', () => {
  const shape = { id: 'shape-1', color: '#2450D8' };

  it('draws a polyline through its points', () => {
    renderMap({ polylines: [{ ...shape, points: POINTS }] });

    expect(getNativeProps(Polyline).coordinates).toEqual([
      { latitude: 59, longitude: 18 },
      { latitude: 60, longitude: 17 },
    ]);
  });

  it('measures dashes in metres for Google Maps on iOS, and in pixels on Android', () => {
    renderMap({ polylines: [{ ...shape, points: POINTS, isDashed: true }] });

    expect(getNativeProps(Polyline).lineDashPattern[0]).toBeCloseTo(
      Platform.select({ ios: 2224, android: 12 }),
      0,
    );
  });

  it('fills a circle with its translucent colour', () => {
    renderMap({ circles: [{ ...shape, ...POINTS[0], radiusM: 5000 }] });

    expect(getNativeProps(Circle)).toMatchObject({ radius: 5000, fillColor: '#2450D826' });
  });

  it('passes the holes of a polygon', () => {
    renderMap({ polygons: [{ ...shape, points: POINTS, holes: [[POINTS[0]]] }] });

    expect(getNativeProps(Polygon).holes).toEqual([[{ latitude: 59, longitude: 18 }]]);
  });
});
