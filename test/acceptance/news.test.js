import { screen } from '@testing-library/react-native';

import { readQuery } from '../fixtures/news';
import { renderApp } from '../renderApp';
import { pressButton, pressTab, selectPlace } from '../userActions';

it('check 6: changing the location to Malmö reloads the local list, and the chip reads Malmö', async () => {
  const app = await renderApp({ devicePlaceName: 'Göteborg' });
  await pressTab('News');
  expect(screen.getAllByRole('button', { name: /Göteborg.*\.example/ })).not.toHaveLength(0);

  await pressButton('Göteborg, change place');
  await selectPlace('Malmö');

  expect(screen.getByRole('button', { name: 'Malmö, change place' })).toBeOnTheScreen();
  expect(readQuery(app.getRequests('news').at(-1))).toBe('(Malmö OR Malmo) sourcelang:swedish');
  expect(screen.getAllByRole('button', { name: /Malmö.*\.example/ })).not.toHaveLength(0);
  expect(screen.queryByText(/Göteborg/)).toBeNull();
});
