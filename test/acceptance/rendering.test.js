import { ArticleRow, ItemRow, WeatherMetrics } from '../../src/components';
import { MINUTE_MS } from '../../src/lib/durations';
import { buildRawPoliceEvent } from '../fixtures/police';
import { buildDeviation, buildSituation, buildSituationResponse } from '../fixtures/traffic';
import { listRenderedComponents } from '../listRenderedComponents';
import { advanceTime, renderApp } from '../renderApp';
import { pressButton } from '../userActions';

// Records from the day before, whose time labels do not change with the minute.
const MODES = {
  police: {
    body: [
      buildRawPoliceEvent({
        datetime: '2027-01-09 8:05:09 +01:00',
        name: '9 januari 07.17, Stöld, Göteborg',
      }),
    ],
  },
  traffic: {
    body: buildSituationResponse([
      buildSituation([buildDeviation({ StartTime: '2027-01-09T08:00:00.000Z' })]),
    ]),
  },
};
const CONTENT_TYPES = [ItemRow, ArticleRow.type, WeatherMetrics];

const listRenderedContent = async (runAction) =>
  (await listRenderedComponents(runAction)).filter(({ type }) => CONTENT_TYPES.includes(type));

it('renders no row and no weather figure of Now at a minute tick', async () => {
  await renderApp({ modes: MODES });

  expect(await listRenderedContent(() => advanceTime(MINUTE_MS))).toHaveLength(0);
});

it('renders only the rows of the source that was refreshed', async () => {
  const app = await renderApp({ modes: { ...MODES, police: 'error' } });
  await app.setControls({ modes: MODES });

  const content = await listRenderedContent(() => pressButton(/^Couldn't load – Retry/));

  expect(content.map(({ props }) => props.title)).toEqual(['Theft']);
});
