import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { pressElement } from './userActions';

const buttonNamed = (name) => ({ role: 'button', name });
const tabNamed = (name) => ({ role: 'tab', name });

const ARTICLE = buttonNamed(/\.example, /);
const SETTINGS = buttonNamed('Settings');
const SAVED_TRIP = [tabNamed('Trip'), buttonNamed(/^Stockholm → Uppsala/)];
const FIRST_LAUNCH = { seed: null, locationMode: 'denied' };

const SEED = {
  homePlaceName: 'Lund',
  weatherPlaceNames: ['Kiruna', 'Åre'],
  trips: [{ fromName: 'Stockholm', toName: 'Uppsala' }],
};

/** The controls to press after launch to reach each screen, and the renderApp options it needs. */
export const SCREEN_PATHS = {
  Onboarding: { steps: [], options: FIRST_LAUNCH },
  OnboardingPlaceSearch: { steps: [buttonNamed('Continue')], options: FIRST_LAUNCH },
  Now: { steps: [] },
  Map: { steps: [tabNamed('Map')] },
  News: { steps: [tabNamed('News')] },
  Weather: { steps: [tabNamed('Weather')] },
  Trip: { steps: [tabNamed('Trip')] },
  ActivePlaceSearch: { steps: [buttonNamed(/, change place$/)] },
  ArticleDetail: { steps: [ARTICLE] },
  Browser: { steps: [tabNamed('News'), ARTICLE] },
  HomePlaceSearch: { steps: [SETTINGS, buttonNamed(/^Home place/)] },
  PoliceEventDetail: { steps: [buttonNamed(/ ago, .* · /)] },
  PoliceEventList: { steps: [buttonNamed('Show all, Police')] },
  Settings: { steps: [SETTINGS] },
  SourcesAndPrivacy: { steps: [SETTINGS, buttonNamed(/^Sources and privacy/)] },
  TrafficIncidentDetail: { steps: [buttonNamed(/\d km, /)] },
  TrafficIncidentList: { steps: [buttonNamed('Show all, Traffic')] },
  TripMap: { steps: [...SAVED_TRIP, buttonNamed('Open the route on the map')] },
  TripPlaceSearch: { steps: [tabNamed('Trip'), buttonNamed(/^To,/)] },
  TripResult: { steps: SAVED_TRIP },
  WarningDetail: { steps: [buttonNamed(/^Orange warning/)], options: { devicePlaceName: 'Åre' } },
  WeatherPlaceList: { steps: [tabNamed('Weather'), buttonNamed('All places')] },
  WeatherPlaceSearch: { steps: [tabNamed('Weather'), buttonNamed('Add a place')] },
};

/** The same for the states that bring controls of their own: levels, sheets and dialogs. */
export const STATE_PATHS = {
  'Now, National': { steps: [tabNamed('National')] },
  'Now, World': { steps: [tabNamed('World')] },
  'Map, filter sheet': { steps: [tabNamed('Map'), buttonNamed('Filter')] },
  'Map, list': { steps: [tabNamed('Map'), buttonNamed('Show as list')] },
  'Weather, Compare': { steps: [tabNamed('Weather'), { role: 'checkbox', name: 'Compare' }] },
  'Weather, card menu': {
    steps: [
      tabNamed('Weather'),
      buttonNamed('All places'),
      buttonNamed(/^Kiruna/),
      buttonNamed('Options for Kiruna'),
    ],
  },
  'Trip, departure picker': { steps: [tabNamed('Trip'), buttonNamed(/^Departure/)] },
  'Trip, delete dialog': { steps: [tabNamed('Trip'), buttonNamed(/^Delete Stockholm/)] },
  'Settings, language dialog': { steps: [SETTINGS, buttonNamed(/^Language/)] },
  'Settings, tickers dialog': { steps: [SETTINGS, buttonNamed(/^Market tickers/)] },
  'Settings, delete dialog': { steps: [SETTINGS, buttonNamed('Delete all my data')] },
};

export const getStepControl = ({ role, name }) => screen.getAllByRole(role, { name })[0];

const pressSteps = async (steps) => {
  for (const step of steps) {
    await pressElement(getStepControl(step));
  }
};

/** Launches the app with a few saved records and follows a path. */
export const openPath = async ({ steps, options }) => {
  const app = await renderApp({ seed: SEED, ...options });
  await pressSteps(steps);
  return app;
};
