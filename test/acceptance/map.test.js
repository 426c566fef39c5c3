import { screen } from '@testing-library/react-native';

import { buildNewsArticle } from '../fixtures/news';
import { buildPoliceEvent } from '../fixtures/police';
import { buildTrafficIncident } from '../fixtures/traffic';
import { listMarkerLabels, renderMapTab } from '../renderMapTab';
import { pressControl } from '../userActions';

it('check 5: switching Police off removes its markers, and the news and traffic markers remain', async () => {
  await renderMapTab(() => ({
    policeEvents: [buildPoliceEvent()],
    incidents: [buildTrafficIncident({ lat: 57.87, locationDescription: 'Kungälv' })],
    articles: [
      buildNewsArticle({
        lat: 57.49,
        lon: 12.08,
        placeName: 'Kungsbacka',
        seenAt: new Date().toISOString(),
      }),
    ],
  }));
  const otherLabels = ['E6 · Roadworks, Kungälv', 'Ny cykelbro invigd, Kungsbacka'];
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  expect(listMarkerLabels()).toEqual([...otherLabels, 'Theft, Göteborg']);

  await pressControl('checkbox', 'Police');

  expect(listMarkerLabels()).toEqual(otherLabels);
});
