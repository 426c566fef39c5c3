import { renderApp } from '../../../test/renderApp';

it('applies the theme setting to system views', async () => {
  const app = await renderApp({ seed: { settings: { theme: 'dark' } } });

  expect(app.appearance.setTheme).toHaveBeenLastCalledWith('dark');
});
