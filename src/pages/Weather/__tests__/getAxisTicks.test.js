import { getAxisTicks } from '../Compare/getAxisTicks';

it.each([
  [-18.2, 1.4, [10, 0, -10, -20]],
  [12.5, 17.1, [18, 16, 14, 12]],
  [5, 5, [6, 5]],
])('encloses %d° to %d° with round ticks', (minTempC, maxTempC, expectedTicks) => {
  expect(getAxisTicks({ minTempC, maxTempC })).toEqual(expectedTicks);
});
