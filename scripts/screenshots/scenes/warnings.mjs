const atPlace = (devicePlaceName) => ({ initialControls: { devicePlaceName } });

const pressLabelPrefix = async (app, key, values) =>
  app.pressLabel(new RegExp(`^${await app.translate(key, values)}`));

const expandYellowWarnings = async (app) => {
  await app.pressKey('now.levels.national');
  await pressLabelPrefix(app, 'warnings.counts.yellow', { count: 2 });
};

export default [
  { name: 'warnings-local', scenario: atPlace('Åre') },
  { name: 'warnings-national', run: expandYellowWarnings },
  { name: 'warnings-failed', scenario: { initialControls: { modes: { warnings: 'error' } } } },
  {
    name: 'warnings-detail',
    scenario: atPlace('Åre'),
    run: (app) => pressLabelPrefix(app, 'warnings.levels.orange'),
  },
  {
    name: 'warnings-detail-river',
    run: async (app) => {
      await expandYellowWarnings(app);
      await app.pressLabel(/Emån/);
    },
  },
];
