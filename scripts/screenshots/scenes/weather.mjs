import { LONG_PLACE_NAME } from '../longPlaceName.mjs';

const PLACE_NAMES = ['Kiruna', 'Åre', 'Stockholm', 'Malmö'];
const TWENTY_PLACE_NAMES = [
  ...PLACE_NAMES,
  ...'Oslo Umeå Luleå Visby Lund Falun Gävle Kalmar'.split(' '),
  ...'Borås Örebro Uppsala Karlstad Mora Ystad Växjö Piteå'.split(' '),
];
const RESORT_NAMES = ['Åre', 'Riksgränsen', 'Sälen', 'Vemdalen', 'Hemavan'];

const openCard = async (app, name) => {
  await app.pressKey('weather.allPlaces');
  await app.pressLabel(new RegExp(`^${name},`));
  // Waits until the pager has scrolled to the card, so that the next mouse event reaches it.
  await app.page.getByRole('heading', { name }).hover();
};

const openMenu = async (app) => {
  await openCard(app, 'Kiruna');
  await app.pressKey('weather.menu', { name: 'Kiruna' });
};

const typeName = async (app, name) => {
  await openMenu(app);
  await app.pressKey('weather.rename');
  await app.typeText(name);
};

const renameCard = async (app) => {
  await typeName(app, LONG_PLACE_NAME);
  await app.pressKey('common.save');
};

const openCompare = (app) => app.pressKey('weather.compare');

const defineScene = (name, { run, time, seed, controls } = {}) => ({
  name: `weather-${name}`,
  time,
  scenario: { seed: { weatherPlaceNames: PLACE_NAMES, ...seed }, initialControls: controls },
  run: async (app) => {
    await app.pressKey('tabs.Weather');
    await run?.(app);
  },
});

const FAILING_MODES = { weather: 'error', warnings: 'error' };

export default [
  defineScene('position'),
  defineScene('night', {
    time: '2027-01-11T17:42:00+01:00',
    run: (app) => openCard(app, 'Stockholm'),
  }),
  defineScene('summer', { time: '2027-06-21T12:10:00+02:00' }),
  defineScene('polar-night', {
    time: '2026-12-20T12:10:00+01:00',
    run: async (app) => {
      await openCard(app, 'Kiruna');
      await app.scrollDown(3000);
    },
  }),
  defineScene('swiped', {
    run: async (app) => {
      await app.page.mouse.move(200, 200);
      await app.page.mouse.wheel(app.page.viewportSize().width, 0);
      await app.waitFor(800);
    },
  }),
  defineScene('long-press', {
    run: async (app) => {
      await openCard(app, 'Kiruna');
      await app.page.mouse.down();
      await app.page.getByRole('dialog').waitFor();
      await app.page.mouse.up();
      await app.waitFor();
    },
  }),
  defineScene('end', { run: (app) => app.scrollDown(3000) }),
  defineScene('warning', { run: (app) => openCard(app, 'Åre') }),
  defineScene('long-name', { run: renameCard }),
  defineScene('rename-too-long', { run: (app) => typeName(app, `${LONG_PLACE_NAME}!`) }),
  defineScene('deleted', {
    run: async (app) => {
      await openMenu(app);
      await app.pressKey('common.delete');
    },
  }),
  defineScene('limit', {
    seed: { weatherPlaceNames: TWENTY_PLACE_NAMES },
    run: (app) => app.pressKey('weather.addPlace'),
  }),
  defineScene('reduced-motion', {
    seed: { settings: { forceReducedMotion: true } },
    run: (app) => openCard(app, 'Malmö'),
  }),
  defineScene('loading', { controls: { modes: { weather: 'hang' } } }),
  defineScene('failed', { controls: { modes: FAILING_MODES } }),
  defineScene('refresh-failed', {
    run: async (app) => {
      await app.setControls({ modes: FAILING_MODES });
      await app.skipMinutes(31);
      // An overdue poll starts after one second.
      await app.waitFor(1500);
    },
  }),
  defineScene('offline', {
    run: async (app) => {
      await app.setControls({ isConnected: false });
      await app.skipMinutes(47);
    },
  }),
  defineScene('no-place', { controls: { locationMode: 'denied' } }),
  defineScene('abroad', { controls: { devicePlaceName: 'Tokyo' } }),
  defineScene('list', {
    run: async (app) => {
      await renameCard(app);
      await app.pressKey('weather.allPlaces');
    },
  }),
  defineScene('list-resorts', {
    seed: { weatherPlaceNames: RESORT_NAMES },
    run: (app) => app.pressKey('weather.allPlaces'),
  }),
  defineScene('reorder', {
    run: async (app) => {
      await openMenu(app);
      await app.pressKey('weather.reorder');
    },
  }),
  defineScene('compare', { run: openCompare }),
  defineScene('compare-resorts', {
    seed: { weatherPlaceNames: RESORT_NAMES },
    run: async (app) => {
      await openCard(app, 'Åre');
      await openCompare(app);
    },
  }),
  defineScene('compare-long-name', {
    run: async (app) => {
      await renameCard(app);
      await openCompare(app);
    },
  }),
  defineScene('compare-picker', {
    run: async (app) => {
      await openCompare(app);
      await app.pressKey('location.changePlace', { place: 'Kiruna' });
    },
  }),
  defineScene('compare-one-place', { seed: { weatherPlaceNames: [] }, run: openCompare }),
  defineScene('compare-abroad', { controls: { devicePlaceName: 'Tokyo' }, run: openCompare }),
];
