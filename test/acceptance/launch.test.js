import { STACK_SCREENS, TAB_SCREENS } from '../../src/navigation/screens';
import { renderApp } from '../renderApp';

const LAZY_MODULE_PATHS = [
  ...[...TAB_SCREENS, ...STACK_SCREENS].map(({ name }) => `../../src/pages/${name}`),
  '../../src/assets/roadGraph.json',
];

it('loads neither the road graph nor any screen but Now', async () => {
  const loadedPaths = [];
  LAZY_MODULE_PATHS.forEach((modulePath) =>
    jest.doMock(modulePath, () => {
      loadedPaths.push(modulePath);
      return jest.requireActual(modulePath);
    }),
  );

  await renderApp();

  expect(loadedPaths).toEqual(['../../src/pages/Now']);
});
