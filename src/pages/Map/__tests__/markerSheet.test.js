import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildPoliceEvent } from '../../../../test/fixtures/police';
import { buildTrafficIncident } from '../../../../test/fixtures/traffic';
import { renderMapTab } from '../../../../test/renderMapTab';
import { pressButton, pressElement } from '../../../../test/userActions';
import { AREA_RADIUS_M } from '../../../components';

const createTheft = () => ({ policeEvents: [buildPoliceEvent()] });
const queryDetailButton = () => screen.queryByRole('button', { name: 'Open detail' });

afterEach(() => jest.restoreAllMocks());

describe('marker sheet', () => {
  const openTheftSheet = async (createRecords = createTheft) => {
    await renderMapTab(createRecords);
    await pressButton(/^Theft, /);
  };

  it('shows the title, source, time and summary', async () => {
    await openTheftSheet();

    expect(screen.getByRole('heading', { name: 'Theft' })).toBeOnTheScreen();
    expect(screen.getByText('Polisen · 30 min ago')).toBeOnTheScreen();
    expect(screen.getByText('En cykel har stulits utanför biblioteket.')).toBeOnTheScreen();
  });

  it('opens the detail screen', async () => {
    await openTheftSheet();

    await pressButton('Open detail');

    expect(screen.getByRole('button', { name: 'Read on polisen.se' })).toBeOnTheScreen();
  });

  it.each(['municipality', 'county'])('draws a %s position as an area', async (precision) => {
    await openTheftSheet(() => ({
      policeEvents: [buildPoliceEvent({ locationPrecision: precision })],
    }));

    expect(screen.getByTestId('map-circle').props.shape.radiusM).toBe(AREA_RADIUS_M[precision]);
  });

  it('draws no area around a traffic incident', async () => {
    await renderMapTab(() => ({ incidents: [buildTrafficIncident()] }));

    await pressButton(/^E6/);

    expect(queryDetailButton()).toBeOnTheScreen();
    expect(screen.queryByTestId('map-circle')).toBeNull();
  });

  it.each([
    ['its close button', () => screen.getByRole('button', { name: 'Close' })],
    ['the map', () => screen.getByTestId('map-view')],
    ['a layer toggle', () => screen.getByRole('checkbox', { name: 'Police' })],
  ])('closes on a press on %s', async (_description, getElement) => {
    await openTheftSheet();

    await pressElement(getElement());

    expect(queryDetailButton()).toBeNull();
  });

  it('closes after its opening animation when the request came before that', async () => {
    await openTheftSheet();
    await pressButton('Close');
    const closeSheet = jest.spyOn(BottomSheet.prototype, 'close');

    act(() => screen.UNSAFE_getByType(BottomSheet).props.onChange(0));

    expect(closeSheet).toHaveBeenCalledTimes(1);
  });

  it('consumes the Android back button and closes', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openTheftSheet();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => expect(handleBackPress()).toBe(true));

    expect(queryDetailButton()).toBeNull();
  });
});
