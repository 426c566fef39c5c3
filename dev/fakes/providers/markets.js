import { MINUTE_MS, SECOND_MS } from '../../../src/lib/durations';
import { createRandom } from '../createRandom';

const BAR_MS = 5 * MINUTE_MS;
const BAR_COUNT = 78;
const WAVE_PERIODS_IN_BARS = [410, 130, 47, 17, 7];

const INSTRUMENTS = {
  '^OMX': { currency: 'SEK', basePrice: 2740, volatility: 0.007 },
  '^GSPC': { currency: 'USD', basePrice: 6890, volatility: 0.008 },
  'BTC-USD': { currency: 'USD', basePrice: 96_400, volatility: 0.022 },
};

/** The price is a function of the bar index, so the series shifts as the clock advances. */
const createPriceFunction = (symbol) => {
  const { basePrice, volatility } = INSTRUMENTS[symbol];
  const random = createRandom(symbol);
  const waves = WAVE_PERIODS_IN_BARS.map((period, index) => ({
    frequency: (2 * Math.PI) / (period * random.getNumber(0.8, 1.2)),
    phase: random.getNumber(0, 2 * Math.PI),
    amplitude: volatility / 1.9 ** index,
  }));
  return (barIndex) => {
    const deviation = waves.reduce(
      (sum, { frequency, phase, amplitude }) =>
        sum + amplitude * Math.sin(barIndex * frequency + phase),
      0,
    );
    return Number((basePrice * (1 + deviation)).toFixed(2));
  };
};

const buildResult = (symbol) => {
  const getPrice = createPriceFunction(symbol);
  const firstBarIndex = Math.floor(Date.now() / BAR_MS) - BAR_COUNT + 1;
  const barIndexes = Array.from({ length: BAR_COUNT }, (bar, index) => firstBarIndex + index);
  const timestamp = barIndexes.map((barIndex) => (barIndex * BAR_MS) / SECOND_MS);
  const close = barIndexes.map(getPrice);
  const previousClose = getPrice(firstBarIndex - 1);
  const meta = {
    symbol,
    currency: INSTRUMENTS[symbol].currency,
    regularMarketPrice: close.at(-1),
    regularMarketTime: timestamp.at(-1),
    previousClose,
    chartPreviousClose: previousClose,
  };
  return { symbol, response: [{ meta, timestamp, indicators: { quote: [{ close }] } }] };
};

/** Answers a Yahoo Finance v7 spark request. Like Yahoo, it omits unknown symbols. */
export const handleMarketsRequest = (request) => {
  const symbols = new URL(request.url).searchParams.get('symbols').split(',');
  const result = symbols.filter((symbol) => symbol in INSTRUMENTS).map(buildResult);
  return result.length > 0
    ? { body: { spark: { result, error: null } } }
    : { status: 404, body: { spark: { result: null, error: { code: 'Not Found' } } } };
};
