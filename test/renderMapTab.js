import { screen, within } from '@testing-library/react-native';

import { renderApp, TEST_TIME } from './renderApp';
import { pressTab } from './userActions';

/**
 * Renders the app and opens the Map tab. `createRecords` runs at TEST_TIME and returns any of
 * `{ policeEvents, incidents, articles, isComplete }`. `options` are those of renderApp.
 */
export const renderMapTab = async (createRecords, options) => {
  jest.useFakeTimers({ now: new Date(TEST_TIME) });
  const { policeEvents = [], incidents = [], articles = [], isComplete = true } = createRecords();
  const fetchers = {
    fetchEvents: jest.fn(async () => policeEvents),
    fetchIncidents: jest.fn(async () => ({ incidents, isComplete })),
    fetchArticles: jest.fn(async ({ scope }) =>
      articles.filter((article) => article.scope === scope),
    ),
  };
  const replaceServices = ({ sources }) => ({
    sources: {
      ...sources,
      police: { fetchEvents: fetchers.fetchEvents },
      traffic: { fetchIncidents: fetchers.fetchIncidents },
      news: { fetchArticles: fetchers.fetchArticles },
    },
  });
  const app = await renderApp({ replaceServices, ...options });
  await pressTab('Map');
  return { ...app, ...fetchers };
};

/** Returns the sorted labels of the markers, without the dot at the device position. */
export const listMarkerLabels = () =>
  within(screen.getByTestId('map-view'))
    .queryAllByRole('button')
    .map(({ props }) => props.accessibilityLabel)
    .filter((label) => label !== 'You are here')
    .sort();
