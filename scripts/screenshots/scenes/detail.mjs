const openPoliceEvent = (app) => app.pressLabel(/(ago|sedan), .* · /);
const openArticle = (app) => app.pressLabel(/\.example, /);
const openLink = (app) => app.pressLabel(/^(Read on|Läs på)/);

export default [
  { name: 'detail-police', run: openPoliceEvent },
  { name: 'detail-police-no-map', scenario: { hasMap: false }, run: openPoliceEvent },
  { name: 'detail-traffic', run: (app) => app.pressLabel(/\d km, /) },
  { name: 'detail-article', run: openArticle },
  {
    name: 'browser-loading',
    run: async (app) => {
      await openArticle(app);
      await openLink(app);
    },
  },
  {
    name: 'browser-offline',
    run: async (app) => {
      await openArticle(app);
      await app.setControls({ isConnected: false });
      await openLink(app);
      await app.skipMinutes(1);
    },
  },
];
