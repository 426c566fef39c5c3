import Supercluster from 'supercluster';

import { buildPoliceEvent } from '../../../../test/fixtures/police';
import { buildTrafficIncident } from '../../../../test/fixtures/traffic';
import { advanceTime } from '../../../../test/renderApp';
import { renderMapTab } from '../../../../test/renderMapTab';
import { pressButton, pressControl, pressTab } from '../../../../test/userActions';
import { REFRESH_INTERVALS_MS } from '../../../hooks/sourceQueries';
import { MINUTE_MS } from '../../../lib/durations';

const renderAndSpyOnClustering = async () => {
  const createRecords = () => ({
    policeEvents: [buildPoliceEvent()],
    incidents: [buildTrafficIncident({ lat: 57.87 })],
  });
  const app = await renderMapTab(createRecords);
  return { ...app, loadIndex: jest.spyOn(Supercluster.prototype, 'load') };
};

afterEach(() => jest.restoreAllMocks());

describe('the cluster index', () => {
  it('is rebuilt once for a layer toggle', async () => {
    const { loadIndex } = await renderAndSpyOnClustering();

    await pressControl('checkbox', 'Police');

    expect(loadIndex).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a clock tick', () => advanceTime(2 * MINUTE_MS)],
    ['a marker press', () => pressButton(/^Theft, /)],
    ['a visit to another tab', () => pressTab('Now').then(() => pressTab('Map'))],
  ])('is kept after %s', async (_description, runAction) => {
    const { loadIndex } = await renderAndSpyOnClustering();

    await runAction();

    expect(loadIndex).not.toHaveBeenCalled();
  });

  it('is kept after a refresh with equal records', async () => {
    const { loadIndex, fetchEvents } = await renderAndSpyOnClustering();
    const [previousEvent] = await fetchEvents();
    fetchEvents.mockClear().mockResolvedValue([{ ...previousEvent }]);

    await advanceTime(REFRESH_INTERVALS_MS.police + MINUTE_MS);

    expect(fetchEvents).toHaveBeenCalled();
    expect(loadIndex).not.toHaveBeenCalled();
  });
});
