const openList = async (app, sourceName) =>
  app.pressLabel(
    `${await app.translate('now.showAll')}, ${await app.translate(`common.${sourceName}`)}`,
  );

const searchList = (sourceName, text) => async (app) => {
  await openList(app, sourceName);
  await app.typeText(text);
};

export default [
  { name: 'lists-police', run: (app) => openList(app, 'police') },
  { name: 'lists-police-search', run: searchList('police', 'brand') },
  { name: 'lists-police-no-matches', run: searchList('police', 'xyz') },
  {
    name: 'lists-police-national',
    run: async (app) => {
      await app.pressKey('now.levels.national');
      await openList(app, 'police');
    },
  },
  {
    name: 'lists-police-county',
    scenario: { initialControls: { devicePlaceName: 'Arjeplog' } },
    run: async (app) => app.pressLabel(new RegExp(`^${await app.translate('now.nothingNearby')}`)),
  },
  {
    name: 'lists-police-refresh-failed',
    run: async (app) => {
      await openList(app, 'police');
      await app.setControls({ modes: { police: 'error' } });
      await app.skipMinutes(6);
    },
  },
  { name: 'lists-traffic', run: (app) => openList(app, 'traffic') },
  { name: 'lists-traffic-search', run: searchList('traffic', 'E6') },
];
