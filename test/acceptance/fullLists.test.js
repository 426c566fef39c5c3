import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/lib/durations';
import { buildRawPoliceEvent } from '../fixtures/police';
import {
  buildDeviation,
  buildGeometry,
  buildSituation,
  buildSituationResponse,
} from '../fixtures/traffic';
import { advanceTime, renderApp } from '../renderApp';
import { pressButton, pressControl, pressTab, typeSearchText } from '../userActions';

// Every summary and message ends in this text, which identifies the rows of a list.
const ROW_SUFFIX = 'Testrapport.';

const getLabel = (element) => element.props.accessibilityLabel;

const getRowTitles = () =>
  screen
    .queryAllByRole('button', { name: new RegExp(`${ROW_SUFFIX}$`) })
    .map((row) => getLabel(row).split(',')[0]);

const getSectionTitles = () =>
  screen
    .getAllByRole('heading', { name: /^(Today|Yesterday|Elsewhere|Accidents|Long-term)/ })
    .map(({ props }) => props.children);

describe('police list', () => {
  const buildEvent = (id, title) =>
    buildRawPoliceEvent({
      id,
      datetime: '2027-01-11 9:30:00 +01:00',
      name: title,
      type: title.split(', ')[1],
      summary: ROW_SUFFIX,
    });
  const modes = {
    police: {
      body: [
        buildEvent(1, '11 januari 09.00, Brand, Mölndal'),
        buildEvent(2, '10 januari 21.00, Stöld, Göteborg'),
        buildEvent(3, '11 januari 08.00, Misshandel, Skövde'),
        buildEvent(4, '11 januari 07.00, Inbrott, Kiruna'),
      ],
    },
  };
  const openList = async () => {
    const app = await renderApp({ modes });
    await pressButton('Show all, Police');
    return app;
  };

  it('groups nearby events by day, before the rest of the county', async () => {
    await openList();

    expect(getSectionTitles()).toEqual(['Today', 'Yesterday', 'Elsewhere in the county']);
    expect(getRowTitles()).toEqual(['Fire', 'Theft', 'Assault']);
  });

  it('shows the distance from the active place', async () => {
    await openList();

    expect(screen.getByText(`Mölndal · 6 km · ${ROW_SUFFIX}`)).toBeOnTheScreen();
  });

  it.each(['MOLNDAL', 'fire', 'brand'])('finds the fire in Mölndal by "%s"', async (text) => {
    await openList();

    await typeSearchText(text);

    expect(getRowTitles()).toEqual(['Fire']);
  });

  it('filters by a type chip', async () => {
    await openList();

    await pressControl('checkbox', 'Violence 1');

    expect(getRowTitles()).toEqual(['Assault']);
  });

  it('offers to clear a search without matches', async () => {
    await openList();
    await typeSearchText('xyz');

    await pressButton('Clear search and filter');

    expect(getRowTitles()).toHaveLength(3);
  });

  it('opens the detail of an event', async () => {
    await openList();

    await pressButton(/^Assault/);

    expect(screen.getByLabelText('Area, Skövde')).toBeOnTheScreen();
  });

  it('keeps its events and offers Retry when a refresh fails', async () => {
    const app = await openList();
    await app.setControls({ modes: { police: 'error' } });

    await advanceTime(6 * MINUTE_MS);

    expect(getRowTitles()).toHaveLength(3);
    expect(screen.getByRole('button', { name: /^Couldn't load – Retry/ })).toBeOnTheScreen();
  });

  it('opens at the county section from a card with nothing within 25 km', async () => {
    await renderApp({ modes, devicePlaceName: 'Pajala' });

    await pressButton('Nothing reported within 25 km, 1 event elsewhere in the county');

    expect(getSectionTitles()).toEqual(['Elsewhere in the county']);
    expect(getRowTitles()).toEqual(['Burglary']);
  });

  it('searches the whole country from National, also without a place', async () => {
    await renderApp({ modes, locationMode: 'denied' });
    await pressTab('National');
    await pressButton('Show all, Police');

    await typeSearchText('norrbotten');

    expect(getRowTitles()).toEqual(['Burglary']);
  });
});

describe('traffic list', () => {
  const buildIncident = (roadNumber, fields) =>
    buildSituation(
      [
        buildDeviation({
          RoadNumber: roadNumber,
          Message: ROW_SUFFIX,
          LocationDescriptor: undefined,
          StartTime: '2027-01-11T08:00:00Z',
          ...fields,
        }),
      ],
      { Id: roadNumber },
    );
  const situations = [
    buildIncident('E4'),
    buildIncident('E45', { MessageType: 'Olycka', StartTime: '2027-01-10T08:00:00Z' }),
    buildIncident('Väg 848'),
    buildIncident('Väg 84', { StartTime: '2026-10-01T08:00:00Z' }),
  ];
  const openList = async (response = { body: buildSituationResponse(situations) }) => {
    await renderApp({ modes: { traffic: response } });
    await pressButton('Show all, Traffic');
  };

  it('puts accidents first and collapses long-term incidents', async () => {
    await openList();

    expect(getSectionTitles()).toEqual(['Accidents and closures', 'Today', 'Long-term']);
    expect(getRowTitles()).toEqual(['E45 · Accident', 'E4 · Roadworks', 'Väg 848 · Roadworks']);
  });

  it('starts with the long-term incidents expanded when there are no others', async () => {
    await openList({ body: buildSituationResponse(situations.slice(-1)) });

    expect(getRowTitles()).toEqual(['Väg 84 · Roadworks']);
  });

  it('expands the long-term incidents', async () => {
    await openList();

    await pressButton('Long-term, 1 report');

    expect(getRowTitles().at(-1)).toBe('Väg 84 · Roadworks');
  });

  it.each([
    ['E4', 'E4 · Roadworks'],
    ['84', 'Väg 84 · Roadworks'],
  ])('finds only the road "%s"', async (text, expectedTitle) => {
    await openList();

    await typeSearchText(text);

    expect(getRowTitles()).toEqual([expectedTitle]);
  });

  it('says when the provider sent only part of the list', async () => {
    await openList({ status: 206, body: buildSituationResponse(situations) });

    expect(screen.getByText('Trafikverket sent only part of the list.')).toBeOnTheScreen();
  });

  it("measures to an incident's line in its detail, as in its row", async () => {
    const line = [57.3, 58].map((lat) => ({ lat, lon: 11.97 }));
    const situation = buildIncident('E6', { Geometry: buildGeometry(line[0], line) });
    await openList({ body: buildSituationResponse([situation]) });

    await pressButton(/^E6 · Roadworks, 0\.\d km/);

    expect(screen.getByLabelText('From Göteborg, Under 1 km')).toBeOnTheScreen();
  });
});

describe('news cards', () => {
  it.each([
    ['Local', 'Local news', 'Local'],
    ['National', 'National news', 'National'],
    ['World', 'World news', 'International'],
  ])('lead from %s to the matching News tab', async (level, cardTitle, tabName) => {
    await renderApp();
    await pressTab(level);

    await pressButton(`Show all, ${cardTitle}`);

    expect(screen.getByRole('tab', { name: 'News' })).toBeSelected();
    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  });
});
