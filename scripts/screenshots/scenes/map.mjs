const ANIMATION_DURATION_MS = 900;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;

const createScene = (name, run, scenario) => ({
  name: `map-${name}`,
  scenario,
  run: async (app) => {
    await app.pressKey('tabs.Map');
    await app.waitFor(ANIMATION_DURATION_MS);
    await run?.(app);
    await app.waitFor(ANIMATION_DURATION_MS);
  },
});

const withControls = (initialControls) => ({ initialControls });
const withModes = (mode) => withControls({ modes: { police: mode, news: mode, traffic: mode } });

const hideLayers = async (app, layers) => {
  for (const layer of layers) {
    const label = await app.translate(`common.${layer}`);
    await app.page.getByRole('checkbox', { name: label, exact: true }).click();
  }
  await app.waitFor();
};

/** A negative `levelCount` zooms out. */
const zoomBy = async (app, levelCount) => {
  await app.scrollDown(-levelCount * WHEEL_DELTA_PER_ZOOM_LEVEL);
  await app.waitFor(ANIMATION_DURATION_MS);
};

/** Presses the marker nearest to the centre of the map among those whose label matches `pattern`. */
const pressMarker = (app, pattern) =>
  app.page.locator('[data-testid=map-view] [role=button]').evaluateAll(
    (markers, { source, width, height }) => {
      const getDistance = (marker) => {
        const { x, y } = marker.getBoundingClientRect();
        return Math.hypot(x - width / 2, y - height / 2);
      };
      markers
        .filter((marker) => new RegExp(source).test(marker.ariaLabel))
        .sort((first, second) => getDistance(first) - getDistance(second))[0]
        .click();
    },
    { source: pattern.source, ...app.page.viewportSize() },
  );

const SINGLE_ITEM_LABEL = /^\D.*, /;

const openItemSheet = (hiddenLayers, levelCount) => async (app) => {
  await hideLayers(app, hiddenLayers);
  await zoomBy(app, levelCount);
  await pressMarker(app, SINGLE_ITEM_LABEL);
};

export default [
  createScene('town'),
  createScene('region', (app) => zoomBy(app, -2.3), withControls({ devicePlaceName: 'Strängnäs' })),
  createScene('country', undefined, withControls({ locationMode: 'denied' })),
  createScene('sheet-police', openItemSheet(['news', 'traffic'], -0.5)),
  createScene('sheet-traffic', openItemSheet(['news', 'police'], -0.5)),
  createScene('sheet-news', openItemSheet(['police', 'traffic'], -4)),
  createScene('sheet-cluster', async (app) => {
    await hideLayers(app, ['traffic']);
    await zoomBy(app, 1.3);
    // On a narrow screen, the first press only splits the cluster.
    await pressMarker(app, /^\d+ /);
    await app.waitFor(ANIMATION_DURATION_MS);
    await pressMarker(app, /^\d+ /);
  }),
  createScene('sheet-filter', (app) => app.pressKey('map.filter')),
  createScene('list', (app) => app.pressKey('map.showList')),
  createScene('list-only', undefined, { hasMap: false, config: { trafikverketApiKey: '' } }),
  createScene('list-loading', undefined, { hasMap: false, ...withModes('hang') }),
  createScene('list-failed', undefined, { hasMap: false, ...withModes('error') }),
  createScene('list-offline', undefined, {
    hasMap: false,
    ...withControls({ isConnected: false }),
  }),
  createScene('loading', undefined, withModes('hang')),
  createScene('failed', undefined, withControls({ modes: { traffic: 'error' } })),
  createScene('no-layers', (app) => hideLayers(app, ['police', 'news', 'traffic'])),
  createScene(
    'abroad',
    (app) => hideLayers(app, ['news']),
    withControls({ devicePlaceName: 'Oslo' }),
  ),
  createScene('offline', (app) => app.setControls({ isConnected: false })),
];
