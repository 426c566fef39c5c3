import { screen } from '@testing-library/react-native';

import { buildRawPoliceEvent } from './fixtures/police';
import {
  buildDeviation,
  buildGeometry,
  buildSituation,
  buildSituationResponse,
} from './fixtures/traffic';
import { buildSmhiForecast } from './fixtures/weather';
import { renderApp, settleApp } from './renderApp';
import { pressButton, pressTab, selectPlace } from './userActions';

/** Märsta, which the route from Stockholm to Uppsala passes about halfway. */
export const ON_ROUTE_POINT = { lat: 59.62, lon: 17.88 };

export const buildWeatherMode = (data, hourCount) => ({
  body: buildSmhiForecast('2027-01-11T09:00:00Z', data, hourCount),
});

/** Returns the traffic mode with one situation on the route per item of `deviationOverrides`. */
export const buildTrafficMode = (...deviationOverrides) => ({
  body: buildSituationResponse(
    deviationOverrides.map((overrides, index) =>
      buildSituation(
        [
          buildDeviation({
            RoadNumber: 'E4',
            StartTime: '2027-01-11T08:00:00.000Z',
            Geometry: buildGeometry(ON_ROUTE_POINT),
            ...overrides,
          }),
        ],
        { Id: `situation-${index}` },
      ),
    ),
  ),
});

export const SEVERE_ACCIDENT = {
  MessageType: 'Olycka',
  MessageCode: 'Olycka',
  MessageCodeValue: 'accident',
  Message: 'Två lastbilar har kolliderat.',
  SeverityCode: 5,
};

/** The modes in which every source answers and nothing affects a trip from Stockholm. */
export const CALM_MODES = {
  traffic: buildTrafficMode(),
  police: {
    body: [
      buildRawPoliceEvent({
        datetime: '2027-01-11 8:05:09 +01:00',
        name: '11 januari 07.17, Stöld, Göteborg',
      }),
    ],
  },
  weather: buildWeatherMode(),
  warnings: { body: [] },
};

/** Renders the app in Stockholm with CALM_MODES, changed by `modes`, and opens the Trip tab. */
export const openTripTab = async ({ modes, ...options } = {}) => {
  const app = await renderApp({
    devicePlaceName: 'Stockholm',
    modes: { ...CALM_MODES, ...modes },
    ...options,
  });
  await pressTab('Trip');
  return app;
};

export const selectEndpoint = async (fieldLabel, placeName) => {
  await pressButton(new RegExp(`^${fieldLabel},`));
  await selectPlace(placeName);
};

export const pressPlan = async () => {
  await pressButton('Plan');
  await settleApp();
};

/** Opens the Trip tab and plans a trip from the device position to `toName`. */
export const planTrip = async ({ toName = 'Uppsala', ...options } = {}) => {
  const app = await openTripTab(options);
  await selectEndpoint('To', toName);
  await pressPlan();
  return app;
};

export const getTemperatureBars = () => screen.getAllByRole('img', { name: /, \d\d:\d\d, / });
