import { screen } from '@testing-library/react-native';

import { buildPoliceEvent } from '../../../../test/fixtures/police';
import { buildTrafficIncident } from '../../../../test/fixtures/traffic';
import { advanceTime } from '../../../../test/renderApp';
import { listMarkerLabels, renderMapTab } from '../../../../test/renderMapTab';
import { pressButton, pressControl, pressTab } from '../../../../test/userActions';
import { HOUR_MS, MINUTE_MS } from '../../../lib/durations';

const buildEventAged = (ageMs, overrides) =>
  buildPoliceEvent({ occurredAt: new Date(Date.now() - ageMs).toISOString(), ...overrides });

const createTheftAndOlderFire = () => ({
  policeEvents: [
    buildPoliceEvent(),
    buildEventAged(3 * HOUR_MS, { id: 2, type: 'Brand', locationName: 'Kungälv', lat: 57.87 }),
  ],
});

describe('layers', () => {
  const seed = { settings: { mapLayers: { police: true, news: true, traffic: false } } };
  const createIncident = () => ({ incidents: [buildTrafficIncident()] });

  it('start from the Settings defaults', async () => {
    await renderMapTab(createIncident, { seed });

    expect(screen.getByRole('checkbox', { name: 'Traffic' })).not.toBeChecked();
    expect(listMarkerLabels()).toEqual([]);
  });

  it('request no nationwide traffic while that layer is off', async () => {
    const app = await renderMapTab(createIncident, { seed });

    expect(app.fetchIncidents.mock.calls.filter(([{ circles }]) => !circles)).toEqual([]);
  });

  it('leave the Settings defaults unchanged', async () => {
    const app = await renderMapTab(createIncident);
    await pressControl('checkbox', 'Traffic');

    await app.restart();
    await pressTab('Map');

    expect(screen.getByRole('checkbox', { name: 'Traffic' })).toBeChecked();
  });

  it('follow a change in Settings', async () => {
    await renderMapTab(createIncident);
    await pressTab('Now');
    await pressButton('Settings');
    await pressButton(/^Default map layers/);
    await pressControl('checkbox', 'Traffic');
    await pressButton('Done');
    await pressButton('Back');

    await pressTab('Map');

    expect(screen.getByRole('checkbox', { name: 'Traffic' })).not.toBeChecked();
  });

  it('can be turned on from the notice when all are off', async () => {
    const mapLayers = { police: false, news: false, traffic: false };
    await renderMapTab(createIncident, { seed: { settings: { mapLayers } } });

    await pressButton('All layers are off – Turn on');

    expect(listMarkerLabels()).toHaveLength(1);
  });
});

describe('filter sheet', () => {
  const openFilter = async (createRecords = createTheftAndOlderFire) => {
    const app = await renderMapTab(createRecords);
    await pressButton('Filter');
    return app;
  };

  it('hides an unchecked type', async () => {
    await openFilter();

    await pressControl('checkbox', 'Police, Theft 1');
    await pressButton('Show 1 event');

    expect(listMarkerLabels()).toEqual(['Fire, Kungälv']);
  });

  it('hides events before the time window', async () => {
    await openFilter();

    await pressTab('1 h');
    await pressButton('Show 1 event');

    expect(listMarkerLabels()).toEqual(['Theft, Göteborg']);
  });

  it('counts the events in the time window', async () => {
    await openFilter();

    await pressTab('1 h');

    expect(screen.getByRole('checkbox', { name: 'Police, Fire 0' })).toBeOnTheScreen();
  });

  it('keeps the time window after a restart', async () => {
    const app = await openFilter();
    await pressTab('1 h');

    await app.restart();
    await pressTab('Map');

    expect(listMarkerLabels()).toEqual(['Theft, Göteborg']);
  });

  it('offers long-term incidents unchecked', async () => {
    await openFilter(() => ({ incidents: [buildTrafficIncident({ isLongTerm: true })] }));

    expect(screen.getByRole('checkbox', { name: 'Traffic, Long-term 1' })).not.toBeChecked();
  });

  it('resets the types and the time window', async () => {
    await openFilter();
    await pressControl('checkbox', 'Police, Theft 1');
    await pressTab('1 h');

    await pressButton('Reset');

    expect(screen.getByRole('button', { name: 'Show 2 events' })).toBeOnTheScreen();
  });
});

describe('time window', () => {
  it('drops an event as it ages, and says that nothing matches', async () => {
    await renderMapTab(() => ({ policeEvents: [buildEventAged(59 * MINUTE_MS)] }), {
      seed: { settings: { mapWindowH: 1 } },
    });
    expect(listMarkerLabels()).toHaveLength(1);

    await advanceTime(3 * MINUTE_MS);

    expect(listMarkerLabels()).toEqual([]);
    expect(screen.getByText('Nothing matches the filters – Change')).toBeOnTheScreen();
  });
});
