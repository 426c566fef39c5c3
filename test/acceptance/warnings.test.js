import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/lib/durations';
import { buildSmhiWarning, buildSmhiWarningArea } from '../fixtures/weather';
import { advanceTime, renderApp } from '../renderApp';
import { pressButton, pressTab } from '../userActions';

const WARNING_LABEL = /^Yellow warning: Snowfall/;
const FAILURE_LABEL = /^Warnings could not be checked/;

/** Renders the app in Åre, with one warning area around it per item of `areaOverrides`. */
const renderWithWarnings = (areaOverrides = [{}], options = {}) => {
  const warningAreas = areaOverrides.map((fields, id) => buildSmhiWarningArea({ id, ...fields }));
  const modes = { warnings: { body: [buildSmhiWarning({ warningAreas })] } };
  return renderApp({ devicePlaceName: 'Åre', modes, ...options });
};

const queryButton = (name) => screen.queryByRole('button', { name });

describe('Now Local', () => {
  it('shows a warning for the active place with its period and area', async () => {
    await renderWithWarnings([{ approximateEnd: '2027-01-12T08:00:00Z' }]);

    expect(
      queryButton('Yellow warning: Snowfall, Now – tomorrow 09:00 · Western Jämtland'),
    ).toBeOnTheScreen();
  });

  it('shows no card for a warning elsewhere', async () => {
    await renderWithWarnings([{}], { devicePlaceName: 'Göteborg' });

    expect(queryButton(/warning/i)).toBeNull();
  });

  it('shows a warning that starts within 48 h, and not a later one', async () => {
    await renderWithWarnings([
      { approximateStart: '2027-01-13T08:00:00Z' },
      { approximateStart: '2027-01-13T09:00:00Z' },
    ]);

    expect(screen.getByRole('button', { name: WARNING_LABEL })).toHaveAccessibleName(
      /13 Jan 09:00/,
    );
  });

  it('removes a warning when it ends, before the next request', async () => {
    await renderWithWarnings([{ approximateEnd: '2027-01-11T08:45:00Z' }]);
    expect(queryButton(WARNING_LABEL)).toBeOnTheScreen();

    await advanceTime(4 * MINUTE_MS);

    expect(queryButton(WARNING_LABEL)).toBeNull();
  });

  it('says that warnings could not be checked, until a retry succeeds', async () => {
    const app = await renderApp({ modes: { warnings: 'error' } });
    await app.setControls({ modes: {} });

    await pressButton(FAILURE_LABEL);

    expect(queryButton(FAILURE_LABEL)).toBeNull();
  });

  it('keeps a cached warning beside a failed refresh', async () => {
    const app = await renderWithWarnings();

    await app.restart({ afterMs: 31 * MINUTE_MS, modes: { warnings: 'error' } });

    expect(queryButton(WARNING_LABEL)).toBeOnTheScreen();
    expect(queryButton(FAILURE_LABEL)).toBeOnTheScreen();
  });

  it('says that warnings could not be checked when offline without a cache', async () => {
    await renderApp({ isConnected: false });

    expect(screen.getByText('Warnings could not be checked')).toBeOnTheScreen();
  });
});

describe('Now National', () => {
  const renderNational = async () => {
    await renderWithWarnings([{}, { warningLevel: { code: 'RED' } }, {}]);
    await pressTab('National');
  };

  it('summarizes the warnings by level, worst first', async () => {
    await renderNational();

    const summaries = screen.getAllByText(/^\d+ \w+ warnings?$/);
    expect(summaries.map(({ props }) => props.children)).toEqual([
      '1 red warning',
      '2 yellow warnings',
    ]);
  });

  it('lists the warnings of a level when its row is pressed', async () => {
    await renderNational();

    await pressButton(/^2 yellow warnings/);

    expect(screen.getAllByRole('button', { name: /^\w+ warning: / })).toHaveLength(2);
  });
});

describe('detail', () => {
  it("shows SMHI's text, the period and the source", async () => {
    await renderWithWarnings();

    await pressButton(WARNING_LABEL);

    expect(screen.getByText('Up to 20 cm of new snow.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expected end, Until further notice')).toBeOnTheScreen();
    expect(queryButton('Read on smhi.se')).toBeOnTheScreen();
  });

  it('shows the Swedish text when there is no English one', async () => {
    await renderWithWarnings([{ descriptions: [{ text: { sv: 'Halt väglag.' } }] }]);

    await pressButton(WARNING_LABEL);

    expect(screen.getByText('Halt väglag.')).toBeOnTheScreen();
  });

  it("shows the text in the app's language", async () => {
    await renderWithWarnings([{}], { seed: { settings: { language: 'sv' } } });

    await pressButton(/^Gul varning: Snöfall/);

    expect(screen.getByText('Upp till 20 cm nysnö.')).toBeOnTheScreen();
  });

  it('draws the area on the map', async () => {
    await renderWithWarnings();

    await pressButton(WARNING_LABEL);

    expect(screen.getByTestId('map-polygon').props.shape.points[0]).toEqual({
      lat: 62.9,
      lon: 12.58,
    });
  });
});
