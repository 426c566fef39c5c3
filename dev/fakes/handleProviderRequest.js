import { handleMarketsRequest } from './providers/markets';
import { handleNewsRequest } from './providers/news';
import { handlePoliceRequest } from './providers/police';
import { handleTrafficRequest } from './providers/traffic';
import { handleWeatherRequest } from './providers/weather';

const PROVIDERS = [
  { sourceName: 'police', host: 'polisen.se', handleRequest: handlePoliceRequest },
  {
    sourceName: 'traffic',
    host: 'api.trafikinfo.trafikverket.se',
    handleRequest: handleTrafficRequest,
  },
  {
    sourceName: 'weather',
    host: 'opendata-download-metfcst.smhi.se',
    handleRequest: handleWeatherRequest,
  },
  {
    sourceName: 'warnings',
    host: 'opendata-download-warnings.smhi.se',
    handleRequest: handleWeatherRequest,
  },
  { sourceName: 'news', host: 'api.gdeltproject.org', handleRequest: handleNewsRequest },
  { sourceName: 'markets', host: 'query1.finance.yahoo.com', handleRequest: handleMarketsRequest },
];

const RESPONSE_BY_MODE = {
  error: { status: 500, body: 'Internal Server Error' },
  timeout: { failure: 'timeout' },
  offline: { failure: 'offline' },
  throttled: { status: 429, body: 'Too Many Requests' },
};

export const HTTP_SOURCE_NAMES = PROVIDERS.map(({ sourceName }) => sourceName);
export const HTTP_SOURCE_MODES = ['ok', ...Object.keys(RESPONSE_BY_MODE), 'hang'];

const findProvider = ({ url }) => PROVIDERS.find(({ host }) => url.startsWith(`https://${host}/`));

export const getSourceName = (request) => findProvider(request).sourceName;

/** Returns the FakeResponse for `mode`: one of HTTP_SOURCE_MODES, or a FakeResponse to send. */
export const handleProviderRequest = (request, { mode = 'ok', gazetteer }) => {
  if (mode === 'ok') {
    return findProvider(request).handleRequest(request, { gazetteer });
  }
  return mode === 'hang' ? new Promise(() => {}) : (RESPONSE_BY_MODE[mode] ?? mode);
};
