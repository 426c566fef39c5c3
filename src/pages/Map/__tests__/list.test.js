import { screen } from '@testing-library/react-native';

import { buildPoliceEvent } from '../../../../test/fixtures/police';
import { buildTrafficIncident } from '../../../../test/fixtures/traffic';
import { renderMapTab } from '../../../../test/renderMapTab';
import { pressButton, pressControl, pressTab } from '../../../../test/userActions';

// The incident is nearer to Göteborg, and the event is newer.
const createRecords = () => ({
  policeEvents: [buildPoliceEvent({ locationName: 'Malmö', lat: 55.61, lon: 13 })],
  incidents: [buildTrafficIncident()],
});

const listRowTitles = () =>
  screen
    .getAllByRole('button', { name: / ago, / })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);

const openList = async () => {
  await renderMapTab(createRecords);
  await pressButton('Show as list');
};

describe('list view', () => {
  it('lists the whole country, nearest first', async () => {
    await openList();

    expect(listRowTitles()).toEqual(['E6 · Roadworks', 'Theft']);
  });

  it('states the count, the time window and the origin of the distances', async () => {
    await openList();

    expect(screen.getByText('2 events · Last 24 h · Distances from Göteborg')).toBeOnTheScreen();
  });

  it('sorts newest first', async () => {
    await openList();

    await pressTab('Newest');

    expect(listRowTitles()).toEqual(['Theft', 'E6 · Roadworks']);
  });

  it('follows the layer toggles', async () => {
    await openList();

    await pressControl('checkbox', 'Traffic');

    expect(listRowTitles()).toEqual(['Theft']);
  });

  it('follows the filter', async () => {
    await openList();

    await pressButton('Filter');
    await pressControl('checkbox', 'Police, Theft 1');
    await pressButton('Show 1 event');

    expect(listRowTitles()).toEqual(['E6 · Roadworks']);
  });

  it('opens the detail screen of a row', async () => {
    await openList();

    await pressButton(/^E6/);

    expect(screen.getByRole('heading', { name: 'Traffic incident' })).toBeOnTheScreen();
  });

  it('hides the map from screen readers until the user returns to it', async () => {
    await openList();
    expect(screen.queryByTestId('map-view')).toBeNull();

    await pressButton('Show as map');

    expect(screen.getByTestId('map-view')).toBeOnTheScreen();
  });

  it('is the only view in a build without a map', async () => {
    await renderMapTab(createRecords, { nativeComponents: { MapView: null } });

    expect(listRowTitles()).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Show as map' })).toBeNull();
  });
});
