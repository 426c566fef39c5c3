import { screen } from '@testing-library/react-native';

import { buildPoliceEvent } from '../../../../test/fixtures/police';
import { renderApp } from '../../../../test/renderApp';
import { listMarkerLabels, renderMapTab } from '../../../../test/renderMapTab';
import { pressButton, pressTab } from '../../../../test/userActions';

const TRAFFIC_RETRY_LABEL = "Traffic, Couldn't load – Retry";

const renderOverFakeProviders = async (options) => {
  const app = await renderApp(options);
  await pressTab('Map');
  return app;
};

describe('a failed layer', () => {
  it('shows Retry while the other layers keep their markers', async () => {
    await renderOverFakeProviders({ modes: { traffic: 'error' } });

    expect(screen.getAllByText("Couldn't load – Retry")).toHaveLength(1);
    expect(listMarkerLabels()).not.toEqual([]);
  });

  it('loads on Retry', async () => {
    const app = await renderOverFakeProviders({ modes: { traffic: 'error' } });
    await app.setControls({ modes: {} });

    await pressButton(TRAFFIC_RETRY_LABEL);
    await pressButton('Filter');

    expect(screen.getByRole('checkbox', { name: /^Traffic, Long-term [1-9]/ })).toBeOnTheScreen();
  });

  it('is not reported as an empty result', async () => {
    await renderOverFakeProviders({ modes: { police: 'error', news: 'error', traffic: 'error' } });

    expect(screen.getAllByText("Couldn't load – Retry")).toHaveLength(3);
    expect(screen.queryByText(/^Nothing/)).toBeNull();
  });
});

describe('notices', () => {
  it('name a layer that is loading', async () => {
    await renderOverFakeProviders({ modes: { news: 'hang' } });

    expect(screen.getByText('Loading news…')).toBeOnTheScreen();
  });

  it('offer no Retry when traffic has no API key', async () => {
    await renderOverFakeProviders({ config: { trafikverketApiKey: '' } });

    expect(screen.getByText("Traffic isn't set up in this build")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: TRAFFIC_RETRY_LABEL })).toBeNull();
  });

  it('report a partial traffic response', async () => {
    await renderMapTab(() => ({ isComplete: false }));

    expect(screen.getByText('Trafikverket sent only part of the list.')).toBeOnTheScreen();
  });

  it('offer all of Sweden when the viewport is empty', async () => {
    await renderMapTab(() => ({ policeEvents: [buildPoliceEvent()] }), { devicePlaceName: 'Oslo' });

    await pressButton('Nothing reported here – Show Sweden');

    expect(listMarkerLabels()).toEqual(['Theft, Göteborg']);
  });
});

describe('offline', () => {
  it('explains an empty list when nothing is cached', async () => {
    await renderOverFakeProviders({ isConnected: false });

    await pressButton('Show as list');

    expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  });

  it('shows the cached markers and the banner after a restart', async () => {
    const app = await renderOverFakeProviders();
    const onlineLabels = listMarkerLabels();

    await app.restart({ isConnected: false });
    await pressTab('Map');

    expect(listMarkerLabels()).toEqual(onlineLabels);
    expect(screen.getByText('Offline – showing data from 09:42')).toBeOnTheScreen();
  });
});
